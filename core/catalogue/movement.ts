import type { Exercise, Muscle } from "./exercise";

const GEAR = {
  bar: { equipment: "barbell", loading: "bar" },
  /** An EZ bar, trap bar or landmine, to which the member's bar weight and plate hints don't apply. */
  otherBar: { equipment: "barbell", loading: "single" },
  dumbbells: { equipment: "dumbbell", loading: "each" },
  dumbbell: { equipment: "dumbbell", loading: "single" },
  kettlebells: { equipment: "kettlebell", loading: "each" },
  kettlebell: { equipment: "kettlebell", loading: "single" },
  cables: { equipment: "cable", loading: "each" },
  cable: { equipment: "cable", loading: "single" },
  machine: { equipment: "machine", loading: "single" },
  body: { equipment: "bodyweight", loading: "bodyweight" },
  assistable: { equipment: "bodyweight", loading: "bodyweight", assistable: true },
} satisfies Record<string, Pick<Exercise, "equipment" | "loading" | "assistable">>;

interface CatalogueEntry {
  exercise: Exercise;
  cues: string[];
}

/** A movement says which muscles work. Calling it names one way of loading that movement. */
function movement(traits: Pick<Exercise, "primaryMuscle" | "secondaryMuscles" | "isCompound">) {
  return (id: string, name: string, gear: keyof typeof GEAR, cues: string[]): CatalogueEntry => ({
    exercise: { id, name, ...traits, ...GEAR[gear] },
    cues,
  });
}

export const compound = (primaryMuscle: Muscle, secondaryMuscles: Muscle[]) =>
  movement({ primaryMuscle, secondaryMuscles, isCompound: true });

export const isolation = (primaryMuscle: Muscle, secondaryMuscles: Muscle[]) =>
  movement({ primaryMuscle, secondaryMuscles, isCompound: false });
