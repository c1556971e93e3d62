import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { LOGO, LOGO_SIZE } from "@/constants/logo";
import { useTheme } from "@/hooks/use-theme";

export function Logo({ size = 64 }: { size?: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${LOGO_SIZE} ${LOGO_SIZE}`}>
        {LOGO.map(({ color, ...block }, index) => (
          <Rect key={index} {...block} fill={colors[color]} />
        ))}
      </Svg>
    </View>
  );
}
