import BellRing from "lucide-react-native/icons/bell-ring";
import { useEffect, useState } from "react";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/data/provider";
import { useServices } from "@/hooks/use-services";
import { usePermission } from "./use-permission";

const DECLINED_KEY = "notification-offer-declined";

/** Says what notifications are for before the system asks, which it does only once. */
export function NotificationOffer() {
  const { notifier } = useServices();
  const { storage } = useAccount();
  const { permission, request } = usePermission();
  const [declined, setDeclined] = useState(true);
  useEffect(() => {
    void storage.getItem(DECLINED_KEY).then((stored) => setDeclined(stored !== null));
  }, [storage]);
  if (!notifier || permission !== "undetermined" || declined) return null;

  function decline(): void {
    setDeclined(true);
    // On a full phone the offer comes back at the next start.
    storage.setItem(DECLINED_KEY, "yes").catch(() => undefined);
  }
  return (
    <Card title="Don't miss the first set" icon={BellRing}>
      <Text tone="muted">Hear when your crew is starting, and when someone invites you.</Text>
      <Row className="flex-wrap gap-2">
        <Button label="Notify me" variant="secondary" size="sm" onPress={request} />
        <Button label="No thanks" variant="ghost" tone="muted" size="sm" onPress={decline} />
      </Row>
    </Card>
  );
}
