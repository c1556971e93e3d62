import type { Equipment } from "@samebar/core/catalogue/exercise";
import type { LucideIcon, LucideProps } from "lucide-react-native";
import Dumbbell from "lucide-react-native/icons/dumbbell";
import PersonStanding from "lucide-react-native/icons/person-standing";
import { forwardRef } from "react";
import Svg, { Path } from "react-native-svg";

/** An icon that lucide lacks, drawn on its 24-point grid. */
const drawn = (outline: string): LucideIcon =>
  forwardRef<Svg, LucideProps>(({ size, color, strokeWidth = 2 }, ref) => (
    <Svg ref={ref} width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={outline}
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  ));

export const EQUIPMENT_ICONS: Record<Equipment, LucideIcon> = {
  barbell: drawn("M1 12h22M7 5v14M17 5v14M3.5 8v8M20.5 8v8"),
  dumbbell: Dumbbell,
  kettlebell: drawn(
    "M8.4 21a7 7 0 1 1 7.2 0zM7.5 9.5 6.6 6A2.4 2.4 0 0 1 9 3h6a2.4 2.4 0 0 1 2.4 3l-.9 3.5",
  ),
  machine: drawn("M12 2v6M5 8h14v13H5zM5 12.3h14M5 16.7h14"),
  cable: drawn("M7 5.5a3.5 3.5 0 1 0 7 0 3.5 3.5 0 1 0-7 0V13M14 5.5V15l-4.5 6h9L14 15"),
  bodyweight: PersonStanding,
};
