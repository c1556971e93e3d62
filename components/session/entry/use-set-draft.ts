import type { Loading } from "@samebar/core/catalogue/exercise";
import { assistanceLimit, MAX_REPS, setWeightLimit, typedReps } from "@samebar/core/weights/limits";
import { weightAsTyped } from "@samebar/core/weights/format";
import { stepKg } from "@samebar/core/weights/steps";
import type { Rack } from "@samebar/core/weights/units";
import { useMemo, useState } from "react";

export interface SetResult {
  actualKg: number;
  reps: number;
}

interface Start {
  /** Edits belong to one set. A new key drops them without remounting the fields. */
  key: string;
  weightKg: number | null;
  reps: number;
  rack: Rack;
  loading: Loading;
}

interface Edits {
  key: string;
  weightText?: string;
  repsText?: string;
  assisted?: boolean;
  submitted?: boolean;
}

const signed = (kg: number, assisted: boolean) => (assisted && kg > 0 ? -kg : kg);

export type SetDraft = ReturnType<typeof useSetDraft>;

/** A set's weight and reps while they are typed or stepped. `onWeight` hears each settled weight. */
export function useSetDraft(start: Start, onWeight?: (kg: number) => void) {
  const { key, rack, loading } = start;
  const [stored, setStored] = useState<Edits>({ key });
  const edits = stored.key === key ? stored : { key };
  const edit = (change: Partial<Edits>) => setStored({ ...edits, ...change });

  const startText = start.weightKg === null ? "" : weightAsTyped(start.weightKg, rack.unit);
  const {
    weightText = startText,
    repsText = String(start.reps),
    assisted = (start.weightKg ?? 0) < 0,
    submitted,
  } = edits;
  const limit = assisted ? assistanceLimit : setWeightLimit;
  const typedWeight = useMemo(() => limit.typed(rack.unit), [limit, rack.unit]);
  const weight = typedWeight.safeParse(weightText);
  const reps = typedReps.safeParse(repsText);
  // A weight from the other unit is shown rounded, and must not change by being read back.
  const sizeKg = weightText === startText ? Math.abs(start.weightKg ?? 0) : (weight.data ?? 0);
  const weightKg = weight.success ? signed(sizeKg, assisted) : null;

  function chooseWeight(kg: number) {
    edit({ weightText: weightAsTyped(kg, rack.unit), assisted });
    onWeight?.(signed(kg, assisted));
  }

  /** − and + act on the number as it is shown, also when that is assistance. */
  function stepWeight(direction: 1 | -1) {
    const from = weightKg ?? start.weightKg;
    const stepped = stepKg(Math.abs(from ?? 0), direction, loading, rack);
    chooseWeight(from === null && loading === "bar" ? rack.barKg : limit.clamp(stepped));
  }

  // A field that was just emptied is about to be typed in, so it is not yet wrong.
  const whenMissing = (request: string) => (submitted ? request : undefined);

  return {
    unit: rack.unit,
    loading,
    weightText,
    repsText,
    assisted,
    weightKg,
    isChanged: weightKg !== start.weightKg || reps.data !== start.reps,
    weightError: weightText
      ? weight.error?.issues[0]?.message
      : whenMissing("Enter the weight you lifted."),
    repsError: repsText ? reps.error?.issues[0]?.message : whenMissing("Enter your reps."),

    typeWeight: (text: string) => edit({ weightText: text, assisted }),
    typeReps: (text: string) => edit({ repsText: text }),
    settleWeight: () => weightKg !== null && weightKg !== start.weightKg && onWeight?.(weightKg),
    setAssisted: (isAssisted: boolean) => edit({ assisted: isAssisted }),
    chooseWeight,
    stepWeight,
    stepReps: (direction: 1 | -1) => {
      const next = (reps.data ?? start.reps) + direction;
      edit({ repsText: String(Math.min(Math.max(next, 1), MAX_REPS)) });
    },
    /** Null if something is wrong, which then shows beside its field. */
    submit: (): SetResult | null => {
      if (weightKg !== null && reps.success) return { actualKg: weightKg, reps: reps.data };
      edit({ submitted: true });
      return null;
    },
  };
}
