import type { ReactNode } from "react";
import { View } from "react-native";
import { useSpokenAlert } from "@/hooks/use-spoken-alert";
import { cn } from "@/lib/cn";
import { Text } from "./text";

export interface FieldProps {
  label: string;
  /** The label is then only spoken. */
  hideLabel?: boolean;
  hint?: string;
  /** Shown in place of the hint. */
  error?: string;
  className?: string;
}

export interface Option<Value> {
  value: Value;
  label: string;
  disabled?: boolean;
}

/** A control with its label above and its hint or error below. The control names itself. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  className,
  children,
}: FieldProps & { children: ReactNode }) {
  useSpokenAlert(error);
  return (
    <View className={cn("gap-2", className)}>
      {!hideLabel && (
        <Text aria-hidden variant="label">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text key="error" role="alert" aria-live="polite" variant="caption" tone="danger">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
