import KeyRound from "lucide-react-native/icons/key-round";
import { Button } from "@/components/ui/button";
import { useServices } from "@/hooks/use-services";
import { usePasskeySignIn } from "./use-passkey-prompts";

export function PasskeySignIn() {
  const { passkeys } = useServices();
  const signIn = usePasskeySignIn();
  if (!passkeys.isSupported()) return null;
  return (
    <Button
      label="Sign in with a passkey"
      variant="ghost"
      icon={KeyRound}
      loading={signIn.isPending}
      onPress={() => signIn.mutate()}
    />
  );
}
