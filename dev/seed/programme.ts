import type { Split } from "@samebar/core/workouts/workout";

export interface Slot {
  exerciseId: string;
  sets: number;
  reps: number;
  pct1rm: number;
  /** That of a lifter who benches 100 kg. */
  oneRepMaxKg: number;
}

const slot =
  (sets: number, reps: number, pct1rm: number) =>
  (exerciseId: string, oneRepMaxKg: number): Slot => ({
    exerciseId,
    sets,
    reps,
    pct1rm,
    oneRepMaxKg,
  });

const heavy = slot(4, 5, 0.84);
const medium = slot(3, 8, 0.76);
const light = slot(3, 12, 0.68);

/** One week. `weekday` counts from Monday, which is 0. */
export const PROGRAMME: { split: Split; weekday: number; hour: number; slots: Slot[] }[] = [
  {
    ...{ split: "push", weekday: 0, hour: 7 },
    slots: [
      heavy("barbell-bench-press", 100),
      medium("barbell-overhead-press", 62),
      medium("dumbbell-incline-bench-press", 38),
      light("dumbbell-lateral-raise", 16),
      light("cable-triceps-pushdown", 45),
    ],
  },
  {
    ...{ split: "pull", weekday: 1, hour: 18 },
    slots: [
      heavy("barbell-deadlift", 165),
      medium("barbell-row", 90),
      medium("cable-lat-pulldown", 85),
      light("cable-face-pull", 38),
      light("dumbbell-curl", 21),
    ],
  },
  {
    ...{ split: "legs", weekday: 3, hour: 18 },
    slots: [
      heavy("barbell-back-squat", 135),
      medium("barbell-romanian-deadlift", 120),
      light("leg-press", 220),
      light("seated-leg-curl", 65),
      light("machine-standing-calf-raise", 100),
    ],
  },
  {
    ...{ split: "upper", weekday: 5, hour: 10 },
    slots: [
      heavy("barbell-incline-bench-press", 85),
      medium("pull-up", 108),
      medium("seated-cable-row", 85),
      light("dumbbell-hammer-curl", 23),
    ],
  },
];
