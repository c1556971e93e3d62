import type { LucideIcon } from "lucide-react-native";
import { useState, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { useTheme } from "@/hooks/use-theme";
import { cn } from "@/lib/cn";
import { Icon } from "./icon";
import { mostGrowth, Text } from "./text";

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: LucideIcon;
  /** A unit, or a small control, at the end of the box. */
  suffix?: ReactNode;
  invalid?: boolean;
  inputClassName?: string;
}

/** The outlined box of a text or search field. */
export function Input({
  icon,
  suffix,
  invalid,
  className,
  inputClassName,
  onFocus,
  onBlur,
  ...props
}: InputProps) {
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View
      className={cn(
        "flex-row items-center rounded-xl border bg-inset",
        invalid ? "border-danger" : focused ? "border-accent" : "border-outline",
        icon && "pl-3.5",
        className,
      )}
    >
      {icon && <Icon as={icon} size={18} tone="muted" />}
      <TextInput
        aria-invalid={invalid}
        maxFontSizeMultiplier={mostGrowth("lead")}
        keyboardAppearance={scheme}
        // iOS's number pads have no key to put them away, and get one from this.
        enterKeyHint={props.multiline ? undefined : "done"}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        className={cn(
          // A size without a line height, which would push the text off centre on iOS.
          "min-h-12 w-0 grow px-3.5 py-2.5 font-medium text-[17px] text-ink web:text-lead web:scroll-my-10 web:outline-none",
          icon && "pl-2.5",
          suffix ? "pr-1.5" : null,
          props.multiline && "min-h-24 align-top",
          inputClassName,
        )}
        {...props}
      />
      {typeof suffix === "string" ? (
        <Text tone="muted" className="pr-3.5">
          {suffix}
        </Text>
      ) : (
        suffix
      )}
    </View>
  );
}
