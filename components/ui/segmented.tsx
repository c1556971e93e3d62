import { Pressable, View } from "react-native";
import { cn } from "@/lib/cn";
import { Field, type FieldProps, type Option } from "./field";
import { Text } from "./text";

interface SegmentedProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

/** Two to four short choices on one track. */
export function Segmented<Value extends string | number>({
  options,
  value: chosen,
  onChange,
  ...field
}: SegmentedProps<Value>) {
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
                "grow justify-center rounded-[9px] border px-2 py-1",
                value === chosen ? "border-accent bg-accent/15" : "border-accent/0 bg-accent/0",
              )}
            >
              <Text
                variant="label"
                tone={value === chosen ? "ink" : "muted"}
                className="text-center"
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
