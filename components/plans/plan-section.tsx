import type { PlanStanding } from "@samebar/core/plans/contract";
import { isSubscribed } from "@samebar/core/plans/entitlement";
import { DAYS_PER_REFERRAL } from "@samebar/core/referrals/contract";
import { countOf } from "@samebar/core/text/count";
import { router } from "expo-router";
import CreditCard from "lucide-react-native/icons/credit-card";
import Gift from "lucide-react-native/icons/gift";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Sparkles from "lucide-react-native/icons/sparkles";
import { Card } from "@/components/ui/card";
import { List, ListRow } from "@/components/ui/list-row";
import { Loaded } from "@/components/ui/loaded";
import { Skeleton } from "@/components/ui/skeleton";
import { Spinner } from "@/components/ui/spinner";
import { useStanding } from "@/data/plans";
import { useServices } from "@/hooks/use-services";
import type { Billing } from "@/platform/billing";
import { AllowanceMeters } from "./allowance-meters";
import { PlanRow } from "./plan-row";
import { openUpgrade } from "./show-failure";
import { useRestore } from "./use-billing";

/** The subscription card in Settings. */
export function PlanSection() {
  const standing = useStanding();
  if (standing.data?.plansApply === false) return null;
  return (
    <Card title="Subscription" icon={CreditCard} className="gap-1 pb-1">
      <Loaded query={standing} skeleton={<Skeleton className="my-3 h-48" />}>
        {(data) => <PlanRows standing={data} />}
      </Loaded>
    </Card>
  );
}

function PlanRows({ standing }: { standing: PlanStanding }) {
  const { billing } = useServices();
  const { entitlement, left } = standing;
  const banked = entitlement.freeProDaysBanked;
  const subscribed = isSubscribed(entitlement);
  return (
    <List>
      <PlanRow standing={standing} onPress={subscribed ? openUpgrade : undefined} />
      {left && <AllowanceMeters left={left} />}
      {!subscribed && (
        <ListRow
          icon={Sparkles}
          title={entitlement.gifted ? "Subscribe to Pro" : "Upgrade to Pro"}
          subtitle="Lift without limits"
          onPress={openUpgrade}
        />
      )}
      <ListRow
        icon={Gift}
        title="Refer a friend"
        subtitle={
          banked > 0
            ? `${countOf(banked, "free Pro day")} banked`
            : `Your referral code earns ${DAYS_PER_REFERRAL} days of Pro`
        }
        onPress={() => router.navigate("/settings/referrals")}
      />
      {billing && <RestoreRow billing={billing} />}
    </List>
  );
}

function RestoreRow({ billing }: { billing: Billing }) {
  const restore = useRestore(billing);
  return (
    <ListRow
      icon={RotateCcw}
      title="Restore purchases"
      chevron={false}
      disabled={restore.isPending}
      trailing={restore.isPending && <Spinner label="Restoring" />}
      onPress={() => restore.mutate()}
    />
  );
}
