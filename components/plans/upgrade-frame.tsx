import { FAIR_USE_PER_DAY } from "@samebar/core/plans/limits";
import type { ReactNode } from "react";
import { Screen } from "@/components/ui/screen";
import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useStanding } from "@/data/plans";
import { PlanComparison } from "./plan-comparison";
import { UpgradeIntro } from "./upgrade-intro";

interface UpgradeFrameProps {
  children: ReactNode;
  /** After the small print. */
  last?: ReactNode;
  footer?: ReactNode;
}

/** What the upgrade screen says whether or not there is a store to buy from. */
export function UpgradeFrame({ children, last, footer }: UpgradeFrameProps) {
  const { data: standing, isPending } = useStanding();
  return (
    <Screen title="Samebar Pro" footer={footer}>
      {isPending && <Skeleton className="h-36 rounded-2xl bg-ink/5" />}
      {standing && <UpgradeIntro standing={standing} />}
      {children}
      <PlanComparison />
      <Text variant="caption" tone="muted" className="text-center">
        {`Pro renews until you cancel it in your app store, and nothing you log is deleted when it ends. Fair use is ${FAIR_USE_PER_DAY.generations} AI workouts and ${FAIR_USE_PER_DAY.swaps} swaps a day.`}
      </Text>
      {last}
    </Screen>
  );
}
