import { plansApi, type PlanStanding } from "@samebar/core/plans/contract";
import { graceEnd } from "@samebar/core/plans/timeline";
import { HOUR, SECOND } from "@samebar/core/time/durations";
import { useQuery } from "@tanstack/react-query";
import { useAccount } from "./provider";

function timeToNextChange({ asOf, left, entitlement }: PlanStanding): number {
  const periodEnd = entitlement.periodEnd ?? 0;
  const changes = [periodEnd, graceEnd(periodEnd), left?.resetsAt ?? 0];
  return Math.min(HOUR, ...changes.filter((at) => at > asOf).map((at) => at - asOf + SECOND));
}

/** My plan and what is left of it. Nothing announces that a period has run out, so it looks again. */
export function useStanding() {
  return useQuery({
    ...useAccount().cache.read(plansApi.standing),
    refetchInterval: ({ state }) => state.data && timeToNextChange(state.data),
  });
}
