import { muscle } from "@samebar/core/catalogue/exercise";
import type { MuscleWork } from "@samebar/core/history/muscles";
import { View } from "react-native";
import Svg, { G, Path } from "react-native-svg";
import { useTheme } from "@/hooks/use-theme";
import { BACK, BODY, FRONT, HEAD, OUTLINE } from "./body-shapes";

export const opacityFor = (share: number) => 0.3 + 0.7 * share;

interface BodyMapProps {
  worked: Pick<MuscleWork, "muscle" | "share">[];
  height?: number;
}

/** The body from the front and the back, with each muscle as bright as it was worked. */
export function BodyMap({ worked, height = 280 }: BodyMapProps) {
  const { colors } = useTheme();
  const shares = new Map(worked.map((work) => [work.muscle, work.share]));

  const drawHalf = (shapes: typeof FRONT, mirror: number) => (
    <G key={mirror} transform={`scale(${mirror} 1)`}>
      <Path d={OUTLINE} fill={colors.inset} stroke={colors.inset} />
      {muscle.options.map((name) => {
        const share = shares.get(name);
        return shapes[name] ? (
          <Path
            key={name}
            d={shapes[name]}
            fill={share ? colors.accent : colors.ink}
            fillOpacity={share ? opacityFor(share) : 0.12}
          />
        ) : null;
      })}
    </G>
  );

  return (
    <View aria-hidden>
      <Svg width="100%" height={height} viewBox={`0 0 ${2 * BODY.width} ${BODY.height}`}>
        {[FRONT, BACK].map((shapes, place) => (
          <G key={place} transform={`translate(${(place + 0.5) * BODY.width} 0)`}>
            {[1, -1].map((mirror) => drawHalf(shapes, mirror))}
            <Path d={HEAD} fill={colors.ink} fillOpacity={0.07} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
