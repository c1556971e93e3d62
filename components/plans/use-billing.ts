import { PLAN_TOPICS } from "@samebar/core/plans/contract";
import { isSubscribed, type Entitlement, type PaidPlan } from "@samebar/core/plans/entitlement";
import { useMutation, useQuery } from "@tanstack/react-query";
import { toast } from "@/components/ui/toast";
import { useAccount } from "@/data/provider";
import type { Billing } from "@/platform/billing";

export const isPaying = (entitlement: Entitlement, plan: PaidPlan) =>
  isSubscribed(entitlement) && entitlement.plan === plan;

export const usePrices = (billing: Billing) =>
  useQuery({ queryKey: ["prices"], queryFn: () => billing.getPrices() });

/** Settles once the screens behind have the new plan, so that nothing is still locked on return. */
function useStoreAction<Input = void>(
  act: (input: Input) => Promise<Entitlement>,
  onSuccess: (entitlement: Entitlement, input: Input) => void,
) {
  const { cache } = useAccount();
  return useMutation({
    async mutationFn(input: Input) {
      const entitlement = await act(input);
      await cache.refresh(PLAN_TOPICS);
      return entitlement;
    },
    onSuccess,
    onError: toast.error,
  });
}

export function usePurchase(billing: Billing) {
  return useStoreAction(
    // A plan that is paid for but never reached the server is not charged again.
    async (plan: PaidPlan) =>
      isPaying(await billing.getEntitlement(), plan) ? billing.restore() : billing.purchase(plan),
    (entitlement, plan) => {
      if (isPaying(entitlement, plan))
        toast.success("You're on Pro", { detail: "Everything is unlocked." });
    },
  );
}

export function useRestore(billing: Billing) {
  return useStoreAction(
    () => billing.restore(),
    (entitlement) => {
      if (isSubscribed(entitlement)) toast.success("Pro restored");
      else
        toast.info("Nothing to restore", {
          detail: "This store account has no active subscription.",
        });
    },
  );
}
