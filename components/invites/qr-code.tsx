import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { encode } from "uqr";

const SIDE = 184;

/** Black on white in both themes, since not every camera reads it inverted. */
export function QrCode({ text, label }: { text: string; label: string }) {
  const { data, size } = encode(text, { border: 3, ecc: "M" });
  const squares = data.flatMap((row, y) =>
    row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : "")),
  );
  return (
    <View
      role="img"
      accessible
      aria-label={label}
      className="rounded-2xl"
      style={{ backgroundColor: "white" }}
    >
      <Svg width={SIDE} height={SIDE} viewBox={`0 0 ${size} ${size}`}>
        <Path d={squares.join("")} fill="black" />
      </Svg>
    </View>
  );
}
