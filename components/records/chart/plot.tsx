import type { TrendPoint } from "@samebar/core/records/trend";
import { formatNumber } from "@samebar/core/weights/format";
import { fromKg, type Unit } from "@samebar/core/weights/units";
import { Fragment, useState } from "react";
import { View, type GestureResponderEvent } from "react-native";
import Svg, { Circle, Line, Polygon, Polyline, Text } from "react-native-svg";
import { FONTS } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { scale, timeTicks, valueTicks } from "./axes";

const HEIGHT = 180;
const MARGIN = { top: 8, right: 20, bottom: 24, left: 38 };
const FLOOR = HEIGHT - MARGIN.bottom;
const WIDTH_PER_TIME_TICK = 62;
const MOST_DOTS = 30;

interface PlotProps {
  points: TrendPoint[];
  period: [start: number, end: number];
  unit: Unit;
  chosen: TrendPoint;
  onChoose: (point: TrendPoint) => void;
}

export function Plot({ points, period, unit, chosen, onChoose }: PlotProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const right = width - MARGIN.right;
  const values = points.map(({ valueKg }) => fromKg(valueKg, unit));
  const levels = valueTicks(Math.min(...values), Math.max(...values));
  const x = scale(period, [MARGIN.left + 6, right]);
  const y = scale([Math.min(...levels), Math.max(...levels)], [FLOOR, MARGIN.top]);
  const centre = ({ at, valueKg }: TrendPoint) => ({ cx: x(at), cy: y(fromKg(valueKg, unit)) });
  const centres = points.map(centre);
  const line = centres.map(({ cx, cy }) => `${cx},${cy}`).join(" ");
  const area = `${centres[0]?.cx},${FLOOR} ${line} ${centres.at(-1)?.cx},${FLOOR}`;
  const mark = centre(chosen);
  const label = { fill: colors.muted, fontFamily: FONTS.medium, fontSize: 12 };

  const chooseNearest = ({ nativeEvent }: GestureResponderEvent) => {
    const distance = (point: TrendPoint) => Math.abs(x(point.at) - nativeEvent.locationX);
    onChoose(points.reduce((a, b) => (distance(b) < distance(a) ? b : a)));
  };

  return (
    <View
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={chooseNearest}
      onResponderMove={chooseNearest}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT} style={{ pointerEvents: "none" }}>
          {levels.map((level) => (
            <Fragment key={level}>
              <Line
                {...{ x1: MARGIN.left, x2: width, y1: y(level), y2: y(level) }}
                stroke={colors.ink}
                strokeOpacity={0.08}
              />
              <Text {...label} x={MARGIN.left - 6} y={y(level) + 4} textAnchor="end">
                {formatNumber(level)}
              </Text>
            </Fragment>
          ))}
          {timeTicks(...period, Math.floor(right / WIDTH_PER_TIME_TICK)).map((tick) => (
            <Text key={tick.at} {...label} x={x(tick.at)} y={HEIGHT - 4} textAnchor="middle">
              {tick.label}
            </Text>
          ))}
          <Polygon points={area} fill={colors.accent} fillOpacity={0.1} />
          <Polyline
            points={line}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          {points.length <= MOST_DOTS &&
            centres.map((dot, index) => <Circle key={index} {...dot} r={3} fill={colors.accent} />)}
          <Line
            {...{ x1: mark.cx, x2: mark.cx, y1: MARGIN.top, y2: FLOOR }}
            stroke={colors.outline}
            strokeDasharray="2 4"
          />
          <Circle {...mark} r={5} fill={colors.card} stroke={colors.accent} strokeWidth={3} />
        </Svg>
      )}
    </View>
  );
}
