import { ChipGroup } from "@/components/ui/chip";

const OPTIONS = [6, 7, 7.5, 8, 8.5, 9, 9.5, 10].map((value) => ({ value, label: String(value) }));

interface RpeChoiceProps {
  value: number | null;
  onChange: (rpe: number | null) => void;
}

/** A second tap on the chosen value clears it. */
export function RpeChoice({ value, onChange }: RpeChoiceProps) {
  return (
    <ChipGroup
      label="RPE (optional)"
      hint="How hard it was: 10 is nothing left, 8 is two more reps."
      options={OPTIONS}
      value={value}
      onChange={(rpe) => onChange(rpe === value ? null : rpe)}
    />
  );
}
