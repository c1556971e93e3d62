import { createContext, use } from "react";
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from "react-native";
import { cn } from "@/lib/cn";
import { TEXT_TONES, type Tone } from "./tone";

const VARIANTS = {
  hero: "text-hero font-extrabold tracking-[-1px]",
  display: "text-display font-extrabold tracking-[-0.6px]",
  title: "text-title font-extrabold tracking-[-0.5px]",
  heading: "text-heading font-bold tracking-[-0.3px]",
  subheading: "text-subheading font-bold tracking-[-0.2px]",
  lead: "text-lead font-semibold",
  label: "text-body font-semibold",
  body: "text-body font-normal",
  caption: "text-caption font-medium",
  overline: "text-caption font-semibold uppercase tracking-[0.6px]",
};

export type TextVariant = keyof typeof VARIANTS;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** Digits of equal width, for numbers that change or line up. */
  tabular?: boolean;
  /** Large text grows less with the system's text size, where it would crowd out the rest. */
  growsLess?: boolean;
  /** Makes it a heading of this level. */
  level?: 1 | 2 | 3;
}

export const MAX_FONT_SCALE = 2;
const LESSER_FONT_SCALE = 1.25;

/** The same limit for a browser, which ignores `maxFontSizeMultiplier`. */
const LESSER_SIZES: Partial<Record<TextVariant, string>> = {
  display: "web:text-[length:min(2rem,40px)]",
  title: "web:text-[length:min(1.75rem,35px)]",
  heading: "web:text-[length:min(1.375rem,27px)]",
  subheading: "web:text-[length:min(1.25rem,25px)]",
};

const InsideText = createContext(false);
const styles = StyleSheet.create({ tabular: { fontVariant: ["tabular-nums"] } });

/** Body text in ink by default. Inside another Text it inherits whatever it does not set. */
export function Text({
  variant,
  tone,
  tabular,
  growsLess,
  level,
  className,
  style,
  children,
  ...props
}: TextProps) {
  const inherits = use(InsideText);
  return (
    <NativeText
      maxFontSizeMultiplier={growsLess ? LESSER_FONT_SCALE : MAX_FONT_SCALE}
      className={cn(
        !inherits && [VARIANTS.body, TEXT_TONES.ink],
        variant && VARIANTS[variant],
        variant && growsLess && [LESSER_SIZES[variant], "web:leading-tight"],
        tone && TEXT_TONES[tone],
        className,
      )}
      style={tabular ? [styles.tabular, style] : style}
      {...(level && { role: "heading", "aria-level": level })}
      {...props}
    >
      {typeof children === "object" ? <InsideText value>{children}</InsideText> : children}
    </NativeText>
  );
}
