import { createContext, useRef } from "react";
import {
  ScrollView,
  type FocusEvent,
  type LayoutChangeEvent,
  type ScrollViewProps,
} from "react-native";
import { useAnimatedRef, type AnimatedRef } from "react-native-reanimated";

/** Under a field, for its error. */
const ROOM_BELOW = 40;

/** For what scrolls the page by itself, such as a row dragged to its edge. */
export const PageScroller = createContext<AnimatedRef<ScrollView> | undefined>(undefined);

/** The scrolling part of a screen or sheet. It keeps the focused field above the keyboard. */
export function PageScroll({ children, ...props }: ScrollViewProps) {
  const scroller = useAnimatedRef<ScrollView>();
  const focus = useRef<Pick<FocusEvent, "target" | "currentTarget">>(null);
  const offset = useRef(0);
  const height = useRef(0);

  function revealFocused({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const heightBefore = height.current;
    height.current = layout.height;
    if (!focus.current || layout.height >= heightBefore) return;
    const { target: field, currentTarget: frame } = focus.current;
    frame.measureInWindow((_x, frameTop) =>
      field.measureInWindow((_x, fieldTop, _width, fieldHeight) => {
        const top = fieldTop - frameTop;
        const covered = Math.min(top, top + fieldHeight + ROOM_BELOW - layout.height);
        const wasInView = top < heightBefore;
        if (wasInView && covered > 0) scroller.current?.scrollTo({ y: offset.current + covered });
      }),
    );
  }

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      onFocus={({ target, currentTarget }) => (focus.current = { target, currentTarget })}
      onBlur={() => (focus.current = null)}
      onLayout={revealFocused}
      {...props}
    >
      <PageScroller value={scroller}>{children}</PageScroller>
    </ScrollView>
  );
}
