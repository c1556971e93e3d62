import { useEffect } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { create } from "zustand";
import { PALETTES } from "@/constants/theme";

const PIECES = 36;
const FLIGHT_MS = 1800;
const GOLDEN_ANGLE = 2.39996;
/** From the dark palette in both themes: the light one is dimmed for the sake of text. */
const COLOURS = ["accent", "warning", "accent", "success", "info"] as const;

const useConfetti = create(() => ({ isFlying: false }));

export const throwConfetti = () => useConfetti.setState({ isFlying: true });

/** Lives above every screen, since the set that makes a record may also end the session. */
export function Confetti() {
  const { isFlying } = useConfetti();
  const reducedMotion = useReducedMotion();
  return isFlying && !reducedMotion ? <Burst /> : null;
}

function Burst() {
  const flight = useSharedValue(0);
  useEffect(() => {
    flight.set(withTiming(1, { duration: FLIGHT_MS, easing: Easing.linear }));
    const landing = setTimeout(() => useConfetti.setState({ isFlying: false }), FLIGHT_MS);
    return () => clearTimeout(landing);
  }, [flight]);
  return (
    <View aria-hidden testID="confetti" style={styles.sky}>
      {Array.from({ length: PIECES }, (_, index) => (
        <Piece key={index} index={index} flight={flight} />
      ))}
    </View>
  );
}

function Piece({ index, flight }: { index: number; flight: SharedValue<number> }) {
  const { width, height } = useWindowDimensions();
  // Spread like a sunflower's seeds: even, with no pattern to see.
  const angle = index * GOLDEN_ANGLE;
  const reach = (width / 2) * Math.sqrt((index + 1) / PIECES);
  const motion = useAnimatedStyle(() => {
    const time = flight.get();
    const distance = reach * (1 - (1 - time) ** 5);
    return {
      opacity: Math.min(1, 4 * (1 - time)),
      transform: [
        { translateX: distance * Math.cos(angle) },
        { translateY: distance * Math.sin(angle) + (height / 4) * time ** 2 },
        { rotate: `${angle + time * (6 + (index % 7))}rad` },
        { scaleY: Math.cos(angle + time * 14) },
      ],
    };
  });
  const backgroundColor = PALETTES.dark[COLOURS[index % COLOURS.length] ?? "accent"];
  return <Animated.View style={[styles.piece, { backgroundColor }, motion]} />;
}

const styles = StyleSheet.create({
  sky: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
  piece: { position: "absolute", left: "50%", top: "25%", width: 8, height: 14, borderRadius: 2 },
});
