import BellRing from "lucide-react-native/icons/bell-ring";
import type { ReactNode } from "react";
import { OfferCard } from "@/components/ui/offer-card";
import { useDeclinable } from "@/data/declined-offers";
import { useServices } from "@/hooks/use-services";
import { usePermission } from "./use-permission";

/** Says what notifications are for before the system asks, which it does only once. */
export function NotificationOffer({ otherwise }: { otherwise: ReactNode }) {
  const { notifier } = useServices();
  const { permission, request } = usePermission();
  const { mayOffer, decline } = useDeclinable("notification");
  if (!notifier || permission !== "undetermined" || !mayOffer) return otherwise;

  return (
    <OfferCard
      title="Don't miss the first set"
      icon={BellRing}
      message="Hear when your crew is starting, and when someone invites you."
      accept={{ label: "Notify me", onPress: request }}
      onDecline={decline}
    />
  );
}
