import { View } from "react-native";
import { Chip } from "@/components/ui/chip";
import { Field } from "@/components/ui/field";

const CHOICES = [6, 7, 7.5, 8, 8.5, 9, 9.5, 10];

interface RpeChoiceProps {
  value: number | null;
  onChange: (rpe: number | null) => void;
}

/** A second tap on the chosen value clears it. */
export function RpeChoice({ value, onChange }: RpeChoiceProps) {
  return (
    <Field label="RPE (optional)" hint="How hard it was: 10 is nothing left, 8 is two more reps.">
      <View role="radiogroup" aria-label="RPE" className="flex-row flex-wrap gap-2">
        {CHOICES.map((rpe) => (
          <Chip
            key={rpe}
            role="radio"
            label={String(rpe)}
            selected={rpe === value}
            onPress={() => onChange(rpe === value ? null : rpe)}
            className="grow basis-1/5 px-0"
          />
        ))}
      </View>
    </Field>
  );
}
