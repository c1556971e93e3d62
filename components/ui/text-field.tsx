import { useState } from "react";
import { Field, type FieldProps } from "./field";
import { Input, type InputProps } from "./input";
import { useUnsavedText } from "./unsaved-text";

export type TextFieldProps = FieldProps & Omit<InputProps, "invalid">;

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  className,
  onChangeText,
  ...input
}: TextFieldProps) {
  const [wasTypedIn, setWasTypedIn] = useState(false);
  useUnsavedText(wasTypedIn && input.value !== "");
  return (
    <Field {...{ label, hideLabel, hint, error, className }}>
      <Input
        aria-label={label}
        accessibilityHint={error ?? hint}
        invalid={Boolean(error)}
        onChangeText={(text) => {
          setWasTypedIn(true);
          onChangeText?.(text);
        }}
        {...input}
      />
    </Field>
  );
}
