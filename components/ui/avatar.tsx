import { Text, View } from "react-native";
import { cn } from "@/lib/cn";

const TINTS = [
  "bg-accent/25",
  "bg-info/25",
  "bg-success/25",
  "bg-violet-500/25",
  "bg-pink-500/25",
  "bg-cyan-500/25",
];

function initialsOf(name: string): string {
  const [first = "", ...others] = name.trim().split(/\s+/);
  // Spread by code point, so that an emoji is not cut in half.
  return [first, others.at(-1) ?? ""]
    .map((word) => [...word][0] ?? "")
    .join("")
    .toUpperCase();
}

function tintOf(name: string) {
  const hash = [...name].reduce((total, letter) => (total * 31 + letter.charCodeAt(0)) % 997, 0);
  return TINTS[hash % TINTS.length];
}

interface AvatarProps {
  name: string;
  size?: number;
  /** Solid orange, for the one member who stands out. */
  highlighted?: boolean;
  className?: string;
}

/** Initials on a disc. It is a picture: write the name beside it. */
export function Avatar({ name, size = 36, highlighted, className }: AvatarProps) {
  return (
    <View
      aria-hidden
      className={cn(
        "items-center justify-center rounded-full",
        highlighted ? "bg-accent" : tintOf(name),
        className,
      )}
      style={{ width: size, height: size }}
    >
      <Text
        allowFontScaling={false}
        className={cn("font-bold", highlighted ? "text-on-accent" : "text-ink")}
        style={{ fontSize: Math.round(size * 0.38) }}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}
