import { isSubscribed, type PaidPlan } from "@samebar/core/plans/entitlement";
import Crown from "lucide-react-native/icons/crown";
import { useState } from "react";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Loaded } from "@/components/ui/loaded";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { Skeleton } from "@/components/ui/skeleton";
import { useStanding } from "@/data/plans";
import { useServices } from "@/hooks/use-services";
import { goBack } from "@/lib/go-back";
import type { Billing, Prices } from "@/platform/billing";
import { PlanPicker, priceOf } from "./plan-picker";
import { UpgradeFrame } from "./upgrade-frame";
import { isPaying, usePrices, usePurchase, useRestore } from "./use-billing";

export function UpgradeScreen() {
  const { billing } = useServices();
  if (useStanding().data?.plansApply === false) {
    return (
      <Screen title="Samebar Pro">
        <EmptyState
          icon={Crown}
          title="Everything is included"
          message="Your club's server has no limits, so there is nothing to buy."
        />
      </Screen>
    );
  }
  if (billing) return <Store billing={billing} />;
  return (
    <UpgradeFrame>
      <Notice
        title="Purchases are not available"
        message="This version of Samebar has no store. Whoever runs your server can give you Pro."
      />
    </UpgradeFrame>
  );
}

function Store({ billing }: { billing: Billing }) {
  const prices = usePrices(billing);
  const [plan, setPlan] = useState<PaidPlan>("pro_yearly");
  return (
    <UpgradeFrame
      last={<Restore billing={billing} />}
      footer={prices.data && <Checkout billing={billing} plan={plan} prices={prices.data} />}
    >
      <Loaded query={prices} skeleton={<Skeleton className="h-32 rounded-2xl" />}>
        {(data) => <PlanPicker prices={data} value={plan} onChange={setPlan} />}
      </Loaded>
    </UpgradeFrame>
  );
}

function Checkout({ billing, plan, prices }: { billing: Billing; plan: PaidPlan; prices: Prices }) {
  const current = useStanding().data?.entitlement;
  const { mutate, isPending } = usePurchase(billing);
  const paidFor = current && isSubscribed(current) ? current.plan : null;
  // A month bought inside a paid year would add nothing.
  if (paidFor === plan || paidFor === "pro_yearly")
    return <Button label="Done" variant="secondary" size="lg" onPress={() => goBack()} />;
  return (
    <Button
      label={`${paidFor ? "Switch" : "Upgrade"} for ${priceOf(plan, prices)}`}
      size="lg"
      loading={isPending}
      onPress={() => mutate(plan, { onSuccess: (bought) => isPaying(bought, plan) && goBack() })}
    />
  );
}

function Restore({ billing }: { billing: Billing }) {
  const { mutate, isPending } = useRestore(billing);
  return (
    <Button
      label="Restore purchases"
      variant="link"
      size="sm"
      className="-my-3"
      loading={isPending}
      onPress={() => mutate(undefined, { onSuccess: (found) => isSubscribed(found) && goBack() })}
    />
  );
}
