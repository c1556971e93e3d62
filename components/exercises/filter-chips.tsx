import { ScrollView } from "react-native";
import { Chip } from "@/components/ui/chip";
import type { Option } from "@/components/ui/field";

interface FilterChipsProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** One scrolling line of chips. Tapping the chosen one lifts the filter. */
export function FilterChips<Value extends string>({
  label,
  options,
  value: chosen,
  onChange,
}: FilterChipsProps<Value>) {
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-2 px-5"
    >
      {options.map(({ value, ...chip }) => (
        <Chip
          key={value}
          {...chip}
          role="checkbox"
          selected={value === chosen}
          onPress={() => onChange(value === chosen ? undefined : value)}
        />
      ))}
    </ScrollView>
  );
}
