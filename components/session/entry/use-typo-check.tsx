import type { Exercise } from "@samebar/core/catalogue/exercise";
import type { LifterRow } from "@samebar/core/session/view";
import { formatWeight } from "@samebar/core/weights/format";
import { loadKg, needsConfirmation } from "@samebar/core/weights/load";
import type { WorkoutItem } from "@samebar/core/workouts/workout";
import { useState } from "react";
import { useMe } from "@/data/provider";
import { useLift } from "@/data/records/lifts";
import { TypoQuestion } from "./typo-question";
import type { SetResult } from "./use-set-draft";

/** `save` passes a result on to `onSave`, after asking `question` if its weight looks like a slip. */
export function useTypoCheck(
  { item, row, exercise }: { item: WorkoutItem; row: LifterRow; exercise: Exercise },
  onSave: (result: SetResult) => void,
) {
  const me = useMe();
  const myOneRepMaxKg = useLift(exercise.id)?.oneRepMax?.valueKg;
  // The answer goes to the set that was asked about, even if the screen has moved on meanwhile.
  const [doubted, setDoubted] = useState<{ weight: string; save: () => void } | null>(null);

  function looksWrong(kg: number): boolean {
    if (row.sets.some((set) => set.actualKg === kg)) return false;
    if (row.userId === me.id && myOneRepMaxKg) {
      return needsConfirmation(loadKg(kg, exercise.loading, me.bodyweightKg), myOneRepMaxKg);
    }
    // A crewmate's 1RM is private, but their target tells roughly what it is.
    const hasTarget = exercise.id === item.exercise.id && exercise.loading !== "bodyweight";
    return hasTarget && needsConfirmation(kg, row.targetKg ? row.targetKg / item.pct1rm : null);
  }

  function save(result: SetResult): void {
    if (!looksWrong(result.actualKg)) return onSave(result);
    const weight = formatWeight(result.actualKg, row.rack.unit, exercise.loading);
    setDoubted({ weight, save: () => onSave(result) });
  }

  return {
    save,
    question: doubted && (
      <TypoQuestion
        weight={doubted.weight}
        whose={row.userId === me.id ? "your" : `${row.name}'s`}
        onClose={() => setDoubted(null)}
        onConfirm={() => {
          setDoubted(null);
          doubted.save();
        }}
      />
    ),
  };
}
