import { SPLIT_LABELS } from "@samebar/core/workouts/splits";
import type { Suggestion } from "@samebar/core/workouts/suggestion";
import { split, type Split } from "@samebar/core/workouts/workout";
import BatteryFull from "lucide-react-native/icons/battery-full";
import { Pressable, View } from "react-native";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { cn } from "@/lib/cn";
import { formatAgo } from "@/lib/dates";

const GISTS: Record<Split, string> = {
  push: "Chest, shoulders, triceps",
  pull: "Back, biceps, traps",
  legs: "Quads, hamstrings, glutes",
  upper: "Chest, back, arms",
  lower: "Hips, legs, core",
  full: "A bit of everything",
  custom: "Choose the muscle groups",
};

interface SplitPickerProps {
  value: Split;
  onChange: (split: Split) => void;
  suggestion: Suggestion | null;
  now: number;
}

export function SplitPicker({ value, onChange, suggestion, now }: SplitPickerProps) {
  return (
    <>
      {suggestion && (
        <Notice
          icon={BatteryFull}
          title={`Suggested today: ${SPLIT_LABELS[suggestion.split]}`}
          message={
            suggestion.lastTrainedAt === null
              ? "Rested longest: not trained lately."
              : `Rested longest: last trained ${formatAgo(suggestion.lastTrainedAt, now)}.`
          }
        />
      )}
      <View role="radiogroup" aria-label="Split" className="flex-row flex-wrap gap-2">
        {split.options.map((option) => (
          <Pressable
            key={option}
            role="radio"
            aria-checked={option === value}
            aria-label={SPLIT_LABELS[option]}
            accessibilityHint={GISTS[option]}
            onPress={() => onChange(option)}
            className={cn(
              "grow basis-[30%] items-center gap-1.5 rounded-2xl border p-3 active:opacity-70",
              option === value ? "border-accent bg-accent/15" : "border-line bg-card",
            )}
          >
            <Text variant="label">{SPLIT_LABELS[option]}</Text>
          </Pressable>
        ))}
      </View>
    </>
  );
}
