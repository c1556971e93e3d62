import type { PlateChange } from "@samebar/core/one-bar/change";
import { plateHint } from "@samebar/core/weights/plates";
import type { Rack, Unit } from "@samebar/core/weights/units";
import { memo } from "react";
import { View } from "react-native";
import Svg, { G, Path, Rect } from "react-native-svg";
import { useTheme } from "@/hooks/use-theme";

const [RED, BLUE, YELLOW, GREEN, WHITE, STEEL] = [
  "#E5383B",
  "#2F6FED",
  "#F7C520",
  "#22A559",
  "#F2F2F4",
  "#A9ADB6",
];

/** Competition colours, and each plate's thickness and diameter in the drawing. */
const LOOKS: Record<Unit, Record<number, [colour: string, width: number, height: number]>> = {
  kg: {
    25: [RED, 13, 42],
    20: [BLUE, 12, 42],
    15: [YELLOW, 10, 42],
    10: [GREEN, 8, 42],
    5: [WHITE, 7, 28],
    2.5: [RED, 6, 22],
    1.25: [STEEL, 5, 17],
  },
  lb: {
    45: [BLUE, 12, 42],
    35: [YELLOW, 10, 42],
    25: [GREEN, 8, 42],
    10: [WHITE, 7, 30],
    5: [BLUE, 6, 24],
    2.5: [GREEN, 5, 20],
    1.25: [WHITE, 5, 16],
  },
};

const HEIGHT = 44;
const MIDDLE = HEIGHT / 2;
const GAP = 1.5;
const ARROW_WIDTH = 24;

function layOut(stack: number[], unit: Unit, shaft: number, sleeve: number) {
  let x = shaft + 6;
  const plates = stack.map((plate) => {
    const [fill, width, height] = LOOKS[unit][plate] ?? [STEEL, 5, 17];
    const look = { fill, width, height, x, y: MIDDLE - height / 2 };
    x += width + GAP;
    return look;
  });
  return { plates, shaft, width: Math.max(x + 6, shaft + sleeve) };
}

interface BarEndProps {
  bar: ReturnType<typeof layOut>;
  /** Plates from this one outwards are drawn as coming off. */
  offFrom?: number;
}

function BarEnd({ bar: { plates, shaft, width }, offFrom = Infinity }: BarEndProps) {
  const { colors } = useTheme();
  return (
    <>
      <Rect x={0} y={MIDDLE - 2} width={shaft + 1} height={4} rx={1} fill={colors.outline} />
      <Rect
        x={shaft}
        y={MIDDLE - 3.5}
        width={width - shaft}
        height={7}
        rx={2}
        fill={colors.outline}
      />
      <Rect x={shaft} y={MIDDLE - 7} width={4.5} height={14} rx={1.5} fill={colors.muted} />
      {plates.map((plate, index) =>
        index < offFrom ? (
          <Rect key={index} {...plate} rx={2.5} stroke="#000" strokeOpacity={0.25} />
        ) : (
          <Rect
            key={index}
            {...plate}
            rx={2.5}
            fillOpacity={0.25}
            stroke={colors.muted}
            strokeDasharray="2 2"
          />
        ),
      )}
    </>
  );
}

/** One end of a bar, loaded. The line beside it says the same in words. */
export const LoadedBar = memo(function LoadedBar({ kg, rack }: { kg: number; rack: Rack }) {
  const hint = plateHint(kg, rack);
  if (!hint) return null;
  const bar = layOut(hint.perSide, rack.unit, 26, 84);
  return (
    <View aria-hidden>
      <Svg width={110} height={HEIGHT} viewBox={`0 0 ${bar.width} ${HEIGHT}`}>
        <BarEnd bar={bar} />
      </Svg>
    </View>
  );
});

/** The bar before and after a change of plates. */
export function BarChange({ change, unit }: { change: PlateChange; unit: Unit }) {
  const before = layOut([...change.keep, ...change.takeOff.toReversed()], unit, 6, 34);
  const after = layOut([...change.keep, ...change.add], unit, 6, 34);
  const width = before.width + ARROW_WIDTH + after.width;
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={Math.min(width, 132)} height={HEIGHT} viewBox={`0 0 ${width} ${HEIGHT}`}>
        <BarEnd bar={before} offFrom={change.keep.length} />
        <Path
          d={`M${before.width + 10} ${MIDDLE - 5} l5 5 l-5 5`}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <G transform={`translate(${before.width + ARROW_WIDTH} 0)`}>
          <BarEnd bar={after} />
        </G>
      </Svg>
    </View>
  );
}
