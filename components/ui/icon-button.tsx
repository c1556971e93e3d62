import type { LucideIcon } from "lucide-react-native";
import { Pressable } from "react-native";
import { cn } from "@/lib/cn";
import { BUTTON_TONES, buttonSurface, type ButtonProps } from "./button";
import { Icon } from "./icon";
import { Spinner } from "./spinner";

const SIZES = { sm: "h-11 w-11", md: "h-12 w-12", lg: "h-14 w-14" };

/** A round button. Its label is only spoken. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = "ghost",
  size = "sm",
  tone = BUTTON_TONES[variant],
  loading = false,
  disabled,
  className,
  ...props
}: ButtonProps & { icon: LucideIcon }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={loading}
      disabled={loading || disabled}
      onPress={() => void onPress()}
      className={cn(buttonSurface({ variant, disabled }), "rounded-full", SIZES[size], className)}
      {...props}
    >
      {loading ? (
        <Spinner tone={tone} />
      ) : (
        <Icon as={icon} size={size === "sm" ? 20 : 24} tone={tone} />
      )}
    </Pressable>
  );
}
