import { View } from "react-native";
import Svg, { G, Rect, Text } from "react-native-svg";
import { FONTS } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

const HALF_BAR = 170;
const COLLAR_AT = 100;
const BAR_KG = 20;
const PLATE_SIZES = {
  20: { width: 13, height: 72 },
  10: { width: 11, height: 54 },
  5: { width: 9, height: 38 },
};
const PLATE_PITCH = 15;

interface BarProps {
  y: number;
  perSide: (keyof typeof PLATE_SIZES)[];
  isMine?: boolean;
}

/** The idea in one picture: the same bar, loaded for three lifters. */
export function CrewBars() {
  return (
    <View aria-hidden className="max-h-80 min-h-32 grow">
      <View className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox={`${-HALF_BAR} 0 ${2 * HALF_BAR} 236`}>
          <LifterBar y={36} perSide={[10, 5]} />
          <LifterBar y={114} perSide={[20, 20, 5]} isMine />
          <LifterBar y={200} perSide={[20, 20, 20, 10]} />
        </Svg>
      </View>
    </View>
  );
}

function LifterBar({ y, perSide, isMine }: BarProps) {
  const { colors } = useTheme();
  const steel = isMine ? colors.ink : colors.outline;
  const plate = isMine ? { fill: colors.accent } : { fill: colors.inset, stroke: colors.outline };
  const totalKg = perSide.reduce<number>((total, kg) => total + 2 * kg, BAR_KG);
  return (
    <G transform={`translate(0 ${y}) scale(${isMine ? 1 : 0.84})`}>
      {[1, -1].map((side) => (
        <G key={side} transform={`scale(${side} 1)`}>
          <Rect y={-2} width={COLLAR_AT} height={4} fill={steel} />
          <Rect x={COLLAR_AT} y={-4} width={HALF_BAR - COLLAR_AT} height={8} rx={2} fill={steel} />
          <Rect x={COLLAR_AT - 5} y={-9} width={6} height={18} rx={2} fill={steel} />
          {perSide.map((kg, place) => (
            <Rect
              key={place}
              x={COLLAR_AT + 3 + place * PLATE_PITCH}
              y={-PLATE_SIZES[kg].height / 2}
              rx={4}
              {...PLATE_SIZES[kg]}
              {...plate}
            />
          ))}
        </G>
      ))}
      <Rect x={-44} y={-17} width={88} height={34} rx={17} {...plate} />
      <Text
        y={6}
        textAnchor="middle"
        fontFamily={FONTS.extrabold}
        fontSize={17}
        fill={isMine ? colors["on-accent"] : colors.muted}
      >
        {`${totalKg} kg`}
      </Text>
    </G>
  );
}
