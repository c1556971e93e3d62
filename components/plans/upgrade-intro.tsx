import type { PlanStanding } from "@samebar/core/plans/contract";
import { isSubscribed } from "@samebar/core/plans/entitlement";
import { usedUpMessage } from "@samebar/core/plans/limits";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { useNow } from "@/hooks/use-now";
import { formatShortDate } from "@/lib/dates";
import { describePlan } from "./describe-plan";
import { FullBar } from "./full-bar";

/** The limit that the member has run into, or else where they stand. */
function situation(standing: PlanStanding, now: number): string {
  const { left } = standing;
  const usedUp = (["generations", "sessions"] as const).filter((kind) => left?.[kind] === 0);
  if (left && usedUp.length > 0)
    return `${usedUpMessage(...usedUp)} More come on ${formatShortDate(left.resetsAt)}.`;
  const { title, detail } = describePlan(standing, now);
  return `${title}. ${detail}.`;
}

export function UpgradeIntro({ standing }: { standing: PlanStanding }) {
  const now = useNow();
  return (
    <View className="gap-1.5 pb-1">
      <FullBar />
      <Text level={2} variant="heading" className="mt-2 text-center">
        {isSubscribed(standing.entitlement) ? "The bar is fully loaded" : "Lift without limits"}
      </Text>
      <Text tone="muted" className="text-center">
        {situation(standing, now)}
      </Text>
    </View>
  );
}
