import { createContext, use, type ReactNode } from "react";
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from "react-native";
import { TYPE } from "@/constants/theme";
import { cn } from "@/lib/cn";
import { TEXT_TONES, type Tone } from "./tone";

const VARIANTS = {
  hero: { ...TYPE.hero, look: "text-hero font-extrabold tracking-[-1px]" },
  display: { ...TYPE.display, look: "text-display font-extrabold tracking-[-0.6px]" },
  title: { ...TYPE.title, look: "text-title font-extrabold tracking-[-0.5px]" },
  heading: { ...TYPE.heading, look: "text-heading font-bold tracking-[-0.3px]" },
  subheading: { ...TYPE.subheading, look: "text-subheading font-bold tracking-[-0.2px]" },
  lead: { ...TYPE.lead, look: "text-lead font-semibold" },
  label: { ...TYPE.body, look: "text-body font-semibold" },
  body: { ...TYPE.body, look: "text-body font-normal" },
  caption: { ...TYPE.caption, look: "text-caption font-medium" },
  overline: { ...TYPE.caption, look: "text-caption font-semibold uppercase tracking-[0.6px]" },
};

export type TextVariant = keyof typeof VARIANTS;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** Digits of equal width, for numbers that change or line up. */
  tabular?: boolean;
  /** Follows the system's text size only a little, where it would crowd out the rest. */
  growsLess?: boolean;
  /** Makes it a heading of this level. */
  level?: 1 | 2 | 3;
}

const LESSER_GROWTH = { onPhone: 1.25, inBrowser: "web:[--most-growth:1.25]" };

export function mostGrowth(variant: TextVariant, growsLess = false): number {
  const { size, largest } = VARIANTS[variant];
  return Math.min(largest / size, growsLess ? LESSER_GROWTH.onPhone : Infinity);
}

const InsideText = createContext(false);
const GrowsLess = createContext(false);
const styles = StyleSheet.create({
  tabular: { fontVariant: ["tabular-nums"] },
  // Android gives a whole line the height of its last part, which would clip a figure before its unit.
  inner: { lineHeight: undefined },
});

/** Every Text inside it `growsLess`. */
export function CompactText({ children }: { children: ReactNode }) {
  return <GrowsLess value>{children}</GrowsLess>;
}

/** Body text in ink by default. Inside another Text it inherits whatever it does not set. */
export function Text({
  variant: ownVariant,
  tone: ownTone,
  tabular,
  growsLess: ownGrowsLess,
  level,
  className,
  style,
  children,
  ...props
}: TextProps) {
  const inherits = use(InsideText);
  const variant = ownVariant ?? (inherits ? undefined : "body");
  const tone = ownTone ?? (inherits ? undefined : "ink");
  const growsLess = ownGrowsLess ?? use(GrowsLess);
  return (
    <NativeText
      maxFontSizeMultiplier={variant && mostGrowth(variant, growsLess)}
      className={cn(
        variant && VARIANTS[variant].look,
        growsLess && LESSER_GROWTH.inBrowser,
        tone && TEXT_TONES[tone],
        className,
      )}
      style={[tabular && styles.tabular, inherits && styles.inner, style]}
      {...(level && { role: "heading", "aria-level": level })}
      {...props}
    >
      {typeof children === "object" ? <InsideText value>{children}</InsideText> : children}
    </NativeText>
  );
}
