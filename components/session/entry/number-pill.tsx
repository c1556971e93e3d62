import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { memo, useEffect, useRef, useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useTheme } from "@/hooks/use-theme";
import { cn } from "@/lib/cn";

const LARGEST_FONT = 32;
/** Of a digit in Inter ExtraBold, as a share of the font size. */
const DIGIT_WIDTH = 0.68;

interface NumberPillProps {
  label: string;
  /** Written under the number. */
  unit: string;
  text: string;
  error?: string;
  inputMode: "decimal" | "numeric";
  onChangeText: (text: string) => void;
  onStep: (direction: 1 | -1) => void;
  onBlur?: () => void;
  className?: string;
}

/** A large number to type in, between − and +. */
export const NumberPill = memo(function NumberPill({
  label,
  unit,
  text,
  error,
  onStep,
  onBlur,
  className,
  ...input
}: NumberPillProps) {
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  const [room, setRoom] = useState(Infinity);
  const fontSize = Math.max(Math.min(room / (DIGIT_WIDTH * text.length), LARGEST_FONT), 16);

  const field = useRef<TextInput>(null);
  const isAskedFor = Boolean(error) && text === "";
  useEffect(() => {
    if (isAskedFor) field.current?.focus();
  }, [isAskedFor]);

  const step = (direction: 1 | -1) => (
    <IconButton
      icon={direction > 0 ? Plus : Minus}
      label={`${direction > 0 ? "Increase" : "Decrease"} ${label.toLowerCase()}`}
      className="z-10 h-auto self-stretch rounded-2xl active:bg-ink/10"
      onPress={() => onStep(direction)}
    />
  );

  return (
    <View
      className={cn(
        "flex-row rounded-2xl border bg-inset",
        error ? "border-danger" : focused ? "border-accent" : "border-outline",
        className,
      )}
    >
      {step(-1)}
      <View
        // The digits may reach into the blank edges of − and +.
        className="-mx-2 flex-1 pb-1"
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width || Infinity)}
      >
        <TextInput
          ref={field}
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? unit}
          value={text}
          placeholder="–"
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          keyboardAppearance={scheme}
          enterKeyHint="done"
          autoComplete="off"
          selectTextOnFocus
          // It is already twice the size of body text, and larger would no longer fit.
          allowFontScaling={false}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          className="h-11 w-full p-0 font-extrabold text-ink web:outline-none web:placeholder:text-muted"
          style={[styles.number, { fontSize }]}
          {...input}
        />
        <Text
          aria-hidden
          variant="caption"
          tone="muted"
          className="-mx-6 -mt-1 text-center"
          style={styles.unit}
        >
          {unit}
        </Text>
      </View>
      {step(1)}
    </View>
  );
});

const styles = StyleSheet.create({
  number: { fontVariant: ["tabular-nums"], textAlign: "center" },
  unit: { pointerEvents: "none" },
});
