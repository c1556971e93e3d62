import type { Loading } from "../catalogue/exercise";
import { assistanceLimit, setWeightLimit } from "./limits";
import { fromThousandths, toThousandths, type Rack } from "./units";

/** Dumbbells and stacks rise by the gym's steps, whatever plates the member has. */
const FIXED_STEP = { kg: 2500, lb: 5000 };
/** Light dumbbells hang closer together: from 10 kg, the usual step would take off a quarter. */
const LIGHT_DUMBBELLS = { kg: { upTo: 10_000, step: 1000 }, lb: { upTo: 25_000, step: 2500 } };
/** Below the first usual step hang the smallest of all. */
const SMALL_STEP = { kg: 500, lb: 1000 };

/** In thousandths of the member's unit. Loadable weights are counted from `bar`, or from zero below it. */
function ladder(loading: Loading, { unit, barKg, minPlateKg }: Rack) {
  const onBar = loading === "bar";
  const bar = onBar ? toThousandths(barKg, unit) : 0;
  const step = onBar ? 2 * toThousandths(minPlateKg, unit) : FIXED_STEP[unit];
  const light = LIGHT_DUMBBELLS[unit];
  const stepAt = (weight: number) =>
    loading === "each" && weight < light.upTo ? light.step : step;
  const atOrBelow = (weight: number) => {
    const start = weight < bar ? 0 : bar;
    return start + Math.floor((weight - start) / stepAt(weight)) * stepAt(weight);
  };
  const above = (weight: number) => {
    const next = atOrBelow(weight) + stepAt(weight);
    return weight < bar ? Math.min(next, bar) : next;
  };
  return { atOrBelow, above };
}

/** The heaviest weight, up to `kg`, that the member can load. */
export function loadableKg(kg: number, loading: Loading, rack: Rack): number {
  return fromThousandths(ladder(loading, rack).atOrBelow(toThousandths(kg, rack.unit)), rack.unit);
}

export function isUnderFirstStep(kg: number, { unit }: Rack): boolean {
  return toThousandths(kg, unit) < FIXED_STEP[unit];
}

/** As `loadableKg`, for a dumbbell or stack that the usual step would round down to nothing. */
export function smallWeightKg(kg: number, { unit }: Rack): number {
  const weight = toThousandths(kg, unit);
  return fromThousandths(weight - (weight % SMALL_STEP[unit]), unit);
}

/** The next loadable weight up or down. At a limit, the weight stays. */
export function stepKg(kg: number, direction: 1 | -1, loading: Loading, rack: Rack): number {
  const { atOrBelow, above } = ladder(loading, rack);
  const weight = toThousandths(kg, rack.unit);
  const nextKg = fromThousandths(direction > 0 ? above(weight) : atOrBelow(weight - 1), rack.unit);
  const lowestKg = loading === "bodyweight" ? -assistanceLimit.maxKg : setWeightLimit.minKg;
  return nextKg < lowestKg || nextKg > setWeightLimit.maxKg ? kg : nextKg;
}
