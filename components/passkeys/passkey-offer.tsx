import { passkeysApi } from "@samebar/core/passkeys/contract";
import { useMutation, useQuery } from "@tanstack/react-query";
import KeyRound from "lucide-react-native/icons/key-round";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/data/provider";
import { useRead } from "@/data/requests";
import { useServices } from "@/hooks/use-services";
import { useAddPasskey } from "./use-passkey-prompts";

const DECLINED_KEY = "passkey-offer-declined";

/** Shown to a member without a passkey, until they decline it on this phone. */
export function PasskeyOffer() {
  const { passkeys } = useServices();
  const { storage } = useAccount();
  const declined = useQuery({
    queryKey: [DECLINED_KEY],
    queryFn: () => storage.getItem(DECLINED_KEY),
  });
  const decline = useMutation({
    mutationFn: () => storage.setItem(DECLINED_KEY, "yes"),
    onSuccess: () => declined.refetch(),
  });
  const mayOffer = passkeys.isSupported() && declined.data === null;
  const mine = useRead(passkeysApi.mine, undefined, { enabled: mayOffer });
  const add = useAddPasskey();
  if (!mayOffer || mine.data?.length !== 0) return null;

  return (
    <Card title="Skip the code next time" icon={KeyRound}>
      <Text tone="muted">A passkey signs you in with your face, fingerprint or screen lock.</Text>
      <Row className="flex-wrap gap-2">
        <Button
          label="Add a passkey"
          variant="secondary"
          size="sm"
          loading={add.isPending}
          onPress={() => add.mutate()}
        />
        <Button
          label="No thanks"
          variant="ghost"
          tone="muted"
          size="sm"
          onPress={() => decline.mutate()}
        />
      </Row>
    </Card>
  );
}
