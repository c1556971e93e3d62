import { passkeysApi } from "@samebar/core/passkeys/contract";
import KeyRound from "lucide-react-native/icons/key-round";
import { OfferCard } from "@/components/ui/offer-card";
import { useDeclinable } from "@/data/declined-offers";
import { useRead } from "@/data/requests";
import { useServices } from "@/hooks/use-services";
import { useAddPasskey } from "./use-passkey-prompts";

/** Shown to a member without a passkey, until they decline it on this phone. */
export function PasskeyOffer() {
  const { passkeys } = useServices();
  const { mayOffer, decline } = useDeclinable("passkey");
  const isOffered = mayOffer && passkeys.isSupported();
  const mine = useRead(passkeysApi.mine, undefined, { enabled: isOffered });
  const add = useAddPasskey();
  if (!isOffered || mine.data?.length !== 0) return null;

  return (
    <OfferCard
      title="Skip the code next time"
      icon={KeyRound}
      message="A passkey signs you in with your face, fingerprint or screen lock."
      accept={{ label: "Add a passkey", loading: add.isPending, onPress: () => add.mutate() }}
      onDecline={decline}
    />
  );
}
