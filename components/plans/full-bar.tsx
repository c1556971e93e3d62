import { View } from "react-native";
import Svg, { G, Rect } from "react-native-svg";
import { useTheme } from "@/hooks/use-theme";

const PLATE_HEIGHTS = [76, 76, 60, 44, 28];

/** Pro's picture: a bar with every plate on it. */
export function FullBar() {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width="100%" height={76} viewBox="-140 -38 280 76">
        <Rect x={-140} y={-3} width={280} height={6} rx={3} fill={colors.outline} />
        {[-1, 1].map((side) => (
          <G key={side} transform={`scale(${side} 1)`}>
            <Rect x={52} y={-9} width={6} height={18} rx={2} fill={colors.muted} />
            {PLATE_HEIGHTS.map((height, index) => (
              <Rect
                key={index}
                x={60 + index * 14}
                y={-height / 2}
                width={12}
                height={height}
                rx={4}
                fill={colors.accent}
              />
            ))}
          </G>
        ))}
      </Svg>
    </View>
  );
}
