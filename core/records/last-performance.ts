import type { Loading } from "../catalogue/exercise";
import { epleyFactor, estimateKg, MAX_REPS_FOR_ESTIMATE } from "../weights/estimate";
import { loadKg } from "../weights/load";
import { stepKg } from "../weights/steps";
import type { Lifter } from "../weights/units";
import { DUST_KG } from "./bests";
import type { Effort, Performance, WorkingSet } from "./lift";

export function performanceAfter(
  soFar: Performance | null,
  set: WorkingSet & { sessionId: string },
): Performance {
  const { sessionId, doneAt, actualKg, reps } = set;
  if (!soFar || actualKg > soFar.actualKg) {
    return { sessionId, at: soFar?.at ?? doneAt, actualKg, reps: [reps] };
  }
  return actualKg === soFar.actualKg ? { ...soFar, reps: [...soFar.reps, reps] } : soFar;
}

/**
 * The lightest loadable set of today's `reps` with a better estimate than `last`. Where there is
 * no estimate to compare, or no weight was used, it is one more rep.
 */
export function setToBeat(last: Effort, reps: number, loading: Loading, lifter: Lifter): Effort {
  const lastLoadKg = loadKg(last.actualKg, loading, lifter.bodyweightKg);
  const estimate = estimateKg(lastLoadKg, last.reps);
  if (estimate === null || reps > MAX_REPS_FOR_ESTIMATE || last.actualKg === 0) {
    return { actualKg: last.actualKg, reps: last.reps + 1 };
  }
  const equalLoadKg = reps === 1 ? estimate : estimate / epleyFactor(reps);
  const equalKg = last.actualKg + equalLoadKg - lastLoadKg;
  return { actualKg: stepKg(equalKg + DUST_KG, 1, loading, lifter), reps };
}
