import { SPLIT_LABELS, SPLIT_MUSCLES, type FixedSplit } from "@samebar/core/workouts/splits";
import { split, type Split } from "@samebar/core/workouts/workout";
import { memo } from "react";
import { Pressable, View } from "react-native";
import { BodyMap } from "@/components/exercises/body-map";
import { Badge } from "@/components/ui/badge";
import { Text } from "@/components/ui/text";
import { cn } from "@/lib/cn";

const SplitPicture = memo(function SplitPicture({ of }: { of: FixedSplit }) {
  return <BodyMap worked={SPLIT_MUSCLES[of].map((muscle) => ({ muscle, share: 1 }))} height={76} />;
});

interface SplitPickerProps {
  value: Split;
  suggested?: Split;
  onChange: (split: Split) => void;
}

export function SplitPicker({ value, suggested, onChange }: SplitPickerProps) {
  return (
    <View role="radiogroup" aria-label="Split" className="mt-1 flex-row flex-wrap gap-x-2 gap-y-3">
      {split.options.map((option) => (
        <Pressable
          key={option}
          role="radio"
          aria-checked={option === value}
          aria-label={SPLIT_LABELS[option]}
          onPress={() => onChange(option)}
          className={cn(
            "min-h-12 min-w-[4.5rem] grow basis-[30%] justify-center gap-1 rounded-2xl border px-2 py-2.5 active:opacity-70",
            option === value ? "border-accent bg-accent/15" : "border-line bg-card",
            option !== "custom" && "pt-3.5",
          )}
        >
          {option !== "custom" && <SplitPicture of={option} />}
          <Text variant="label" className="text-center">
            {SPLIT_LABELS[option]}
            {option === "custom" && <Text className="font-normal"> · choose muscle groups</Text>}
          </Text>
          {option === suggested && (
            <Badge
              label="Suggested"
              tone="accent"
              className="absolute -top-2.5 left-0 right-0 max-w-none justify-center"
            />
          )}
        </Pressable>
      ))}
    </View>
  );
}
