import { EMAIL_CODE } from "@samebar/core/auth/contract";
import { useState } from "react";
import { TextInput, View } from "react-native";
import { Field } from "@/components/ui/field";
import { Text } from "@/components/ui/text";
import { useTheme } from "@/hooks/use-theme";
import { cn } from "@/lib/cn";

const LABEL = "Code";
const PLACES = Array.from({ length: EMAIL_CODE.digits }, (_, place) => place);

/** What no longer fits behind the earlier digits, such as a pasted code, replaces them. */
function digitsAfter(earlier: string, typed: string): string {
  const digits = typed.replace(/\D/g, "");
  const kept = digits.length > EMAIL_CODE.digits ? digits.replace(earlier, "") : digits;
  return kept.slice(0, EMAIL_CODE.digits);
}

interface CodeBoxesProps {
  value: string;
  error?: string;
  onChange: (digits: string) => void;
}

/** A box for each digit, under one unseen field, so that pasting and autofill work. */
export function CodeBoxes({ value, error, onChange }: CodeBoxesProps) {
  const { scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  const cursorAt = focused ? Math.min(value.length, EMAIL_CODE.digits - 1) : null;

  return (
    <Field label={LABEL} error={error} hint={`It works for ${EMAIL_CODE.minutes} minutes.`}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {PLACES.map((place) => (
            <View
              key={place}
              className={cn(
                "min-h-16 flex-1 items-center justify-center rounded-xl border border-outline bg-inset",
                place === cursorAt && "border-2 border-accent",
                error && "border-danger",
              )}
            >
              <Text variant="title" tabular>
                {value[place] ?? " "}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={LABEL}
          aria-invalid={Boolean(error)}
          accessibilityHint={error}
          value={value}
          onChangeText={(typed) => onChange(digitsAfter(value, typed))}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance={scheme}
          // iOS sends no touches to a view that is fully transparent.
          className="absolute inset-0 text-transparent opacity-[0.02]"
        />
      </View>
    </Field>
  );
}
