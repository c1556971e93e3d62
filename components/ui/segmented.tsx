import { Pressable, useWindowDimensions, View } from "react-native";
import { cn } from "@/lib/cn";
import { Field, type FieldProps, type Option } from "./field";
import { Text } from "./text";

interface SegmentedProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

/** Past this many letters in all, the labels need a smaller size to share a narrow phone's track. */
const NARROW = { width: 360, letters: 24 };

/** Two to four short choices on one track. */
export function Segmented<Value extends string | number>({
  options,
  value: chosen,
  onChange,
  ...field
}: SegmentedProps<Value>) {
  const letters = options.reduce((sum, { label }) => sum + label.length, 0);
  const isTight = useWindowDimensions().width <= NARROW.width && letters > NARROW.letters;
  return (
    <Field {...field}>
      <View
        role="radiogroup"
        aria-label={field.label}
        className="flex-row flex-wrap rounded-xl border border-line bg-inset"
      >
        {options.map(({ value, label, disabled }) => (
          <Pressable
            key={value}
            role="radio"
            aria-checked={value === chosen}
            disabled={disabled}
            onPress={() => onChange(value)}
            className={cn(
              "min-h-11 min-w-11 max-w-full grow p-[3px] active:opacity-70",
              disabled && "opacity-40",
            )}
          >
            <View
              className={cn(
                "grow justify-center rounded-[9px] border py-1",
                isTight ? "px-1" : "px-2",
                value === chosen ? "border-accent bg-accent/15" : "border-accent/0 bg-accent/0",
              )}
            >
              <Text
                variant={isTight ? "caption" : "label"}
                tone={value === chosen ? "ink" : "muted"}
                className="text-center font-semibold"
              >
                {label}
              </Text>
            </View>
          </Pressable>
        ))}
      </View>
    </Field>
  );
}
