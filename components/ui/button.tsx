import { cva } from "class-variance-authority";
import type { LucideIcon } from "lucide-react-native";
import { Pressable, type PressableProps } from "react-native";
import { cn } from "@/lib/cn";
import { Icon } from "./icon";
import { Spinner } from "./spinner";
import { Text } from "./text";
import type { Tone } from "./tone";

export const BUTTON_TONES = {
  primary: "on-accent",
  secondary: "ink",
  ghost: "ink",
  link: "accent",
  danger: "page",
} satisfies Record<string, Tone>;

export const buttonSurface = cva(
  "items-center justify-center border border-ink/0 active:opacity-70",
  {
    variants: {
      variant: {
        primary: "bg-accent",
        secondary: "border-line bg-inset",
        ghost: "bg-inset/0",
        link: "bg-inset/0",
        danger: "bg-danger",
      },
      disabled: { true: "opacity-40" },
    },
  },
);

const SIZES = { sm: "min-h-11 px-3.5", md: "min-h-12 px-4", lg: "min-h-14 px-5" };

export interface ButtonProps extends Omit<PressableProps, "children" | "onPress"> {
  label: string;
  /** A returned promise is not awaited: the handler reports its own failures. */
  onPress: () => unknown;
  variant?: keyof typeof BUTTON_TONES;
  size?: keyof typeof SIZES;
  /** Replaces the variant's colour of label and icon. */
  tone?: Tone;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "md",
  tone = BUTTON_TONES[variant],
  icon,
  loading = false,
  disabled,
  className,
  ...props
}: ButtonProps) {
  return (
    <Pressable
      role="button"
      aria-busy={loading}
      disabled={loading || disabled}
      onPress={() => void onPress()}
      className={cn(
        buttonSurface({ variant, disabled }),
        "min-w-11 max-w-full flex-row gap-2 rounded-xl py-2",
        SIZES[size],
        className,
      )}
      {...props}
    >
      {loading ? (
        <Spinner tone={tone} />
      ) : (
        icon && <Icon as={icon} size={size === "sm" ? 18 : 20} tone={tone} />
      )}
      <Text variant={size === "lg" ? "lead" : "label"} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
