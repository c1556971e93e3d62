import { useEffect, type ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPRING } from "@/constants/theme";

const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;
const SETTLE = { ...SPRING, overshootClamping: true };

interface SheetFrameProps {
  /** The part that can be dragged. */
  header: ReactNode;
  tall: boolean;
  /** A tap outside or a drag down. The sheet stays until its owner removes it. */
  onDismiss: () => void;
  children: ReactNode;
}

/** The scrim, and the panel that slides up over it and stays above the keyboard. */
export function SheetFrame({ header, tall, onDismiss, children }: SheetFrameProps) {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const offset = useSharedValue(height);
  useEffect(() => offset.set(withSpring(0, SETTLE)), [offset]);

  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / height }));
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  const tapOutside = Gesture.Tap().runOnJS(true).onStart(onDismiss);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) onDismiss();
      offset.set(withSpring(0, SETTLE));
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.frame, { paddingTop: insets.top + 24 }]}
    >
      <GestureDetector gesture={tapOutside}>
        <Animated.View
          testID="sheet-scrim"
          style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}
        />
      </GestureDetector>
      <Animated.View style={[styles.panel, tall && styles.tall, panelStyle]}>
        <View
          onAccessibilityEscape={onDismiss}
          className="w-full max-w-page shrink grow self-center rounded-t-3xl border border-b-0 border-line bg-card"
          style={{ paddingBottom: insets.bottom }}
        >
          <GestureDetector gesture={drag}>
            <View collapsable={false}>
              <View className="mt-2 h-1 w-9 self-center rounded-full bg-ink/20" />
              {header}
            </View>
          </GestureDetector>
          {children}
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: "flex-end" },
  scrim: { backgroundColor: "rgba(0, 0, 0, 0.6)" },
  panel: { flexShrink: 1, pointerEvents: "box-none" },
  tall: { flexGrow: 1 },
});
