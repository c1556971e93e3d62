import { countOf } from "@samebar/core/text/count";
import { Card } from "@/components/ui/card";
import { Skeleton } from "@/components/ui/skeleton";
import { useStanding } from "@/data/plans";
import { PlanRow } from "./plan-row";
import { openUpgrade } from "./show-failure";

/** Home's line about the plan. */
export function PlanStatus() {
  const { data: standing, isPending } = useStanding();
  if (isPending) return <Skeleton className="h-[66px] rounded-2xl bg-ink/5" />;
  if (!standing?.plansApply) return null;

  const { left } = standing;
  const allowance = left
    ? `${countOf(left.generations, "workout")}, ${countOf(left.sessions, "session")} left this month`
    : undefined;
  return (
    <Card className="py-1">
      <PlanRow standing={standing} subtitle={allowance} onPress={openUpgrade} />
    </Card>
  );
}
