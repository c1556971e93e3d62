import type { Loading } from "../catalogue/exercise";
import { loadableKg } from "./steps";
import type { Rack } from "./units";

export interface WarmUpSet {
  kg: number;
  reps: number;
}

const SHORT_RAMP = [
  { share: 0.5, reps: 8 },
  { share: 0.75, reps: 4 },
];

/** Shares of the working weight. Zero is the empty bar, or bodyweight alone. */
const RAMPS: Record<Loading, { share: number; reps: number }[]> = {
  bar: [
    { share: 0, reps: 10 },
    { share: 0.5, reps: 5 },
    { share: 0.7, reps: 3 },
    { share: 0.85, reps: 2 },
  ],
  each: SHORT_RAMP,
  single: SHORT_RAMP,
  bodyweight: [
    { share: 0, reps: 5 },
    { share: 0.5, reps: 3 },
  ],
};

/** Rising, loadable sets below `workingKg`. A light weight gets fewer, or none. */
export function warmUpRamp(workingKg: number, loading: Loading, rack: Rack): WarmUpSet[] {
  const lightestKg = loading === "bar" ? rack.barKg : 0;
  return RAMPS[loading]
    .map(({ share, reps }) => ({
      kg: Math.max(loadableKg(share * workingKg, loading, rack), lightestKg),
      reps,
    }))
    .filter(({ kg }, index, ramp) => kg < workingKg && kg !== ramp[index - 1]?.kg)
    .filter(({ kg }) => kg > 0 || loading === "bodyweight");
}
