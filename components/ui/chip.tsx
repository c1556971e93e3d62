import type { LucideIcon } from "lucide-react-native";
import { Pressable, View } from "react-native";
import { cn } from "@/lib/cn";
import { Field, type FieldProps, type Option } from "./field";
import { Icon } from "./icon";
import { Text } from "./text";

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: LucideIcon;
  disabled?: boolean;
  role?: "button" | "radio" | "checkbox";
  className?: string;
}

export function Chip({
  label,
  onPress,
  selected = false,
  icon,
  disabled,
  role = "button",
  className,
}: ChipProps) {
  return (
    <Pressable
      role={role}
      aria-checked={role === "button" ? undefined : selected}
      disabled={disabled}
      onPress={onPress}
      className={cn(
        "min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-3xl border px-3.5 py-1.5 active:opacity-70",
        selected ? "border-accent bg-accent/15" : "border-line bg-inset",
        disabled && "opacity-40",
        className,
      )}
    >
      {icon && <Icon as={icon} size={16} tone={selected ? "accent" : "muted"} />}
      <Text variant="label" tone={selected ? "ink" : "muted"} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}

interface ChipGroupProps<Value, Chosen> extends FieldProps {
  options: readonly (Option<Value> & { icon?: LucideIcon })[];
  onChange: (value: Chosen) => void;
}

/** Choose one. */
export function ChipGroup<Value extends string | number>({
  options,
  value: chosen,
  onChange,
  ...field
}: ChipGroupProps<Value, NoInfer<Value>> & { value: Value | null | undefined }) {
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} className="flex-row flex-wrap gap-2">
        {options.map(({ value, ...chip }) => (
          <Chip
            key={value}
            {...chip}
            role="radio"
            selected={value === chosen}
            onPress={() => onChange(value)}
          />
        ))}
      </View>
    </Field>
  );
}

/** Choose any number. */
export function MultiChipGroup<Value extends string | number>({
  options,
  value: chosen,
  onChange,
  ...field
}: ChipGroupProps<Value, NoInfer<Value>[]> & { value: readonly Value[] }) {
  const toggle = (value: Value) =>
    onChange(
      chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value],
    );
  return (
    <Field {...field}>
      <View role="group" aria-label={field.label} className="flex-row flex-wrap gap-2">
        {options.map(({ value, ...chip }) => (
          <Chip
            key={value}
            {...chip}
            role="checkbox"
            selected={chosen.includes(value)}
            onPress={() => toggle(value)}
          />
        ))}
      </View>
    </Field>
  );
}
