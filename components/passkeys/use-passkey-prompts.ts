import { isRefusal } from "@samebar/core/contract/refusal";
import { passkeysApi } from "@samebar/core/passkeys/contract";
import { useMutation } from "@tanstack/react-query";
import { toast } from "@/components/ui/toast";
import { useAccount, useAuth } from "@/data/provider";
import { useServices } from "@/hooks/use-services";

/** The server's refusals are written for the member. The system prompt's errors are not. */
const explainFailure = (ofPrompt: string) => (error: unknown) =>
  toast.error(isRefusal(error) ? error : ofPrompt);

export function usePasskeySignIn() {
  const { passkeys, device } = useServices();
  const { publicApi, signIn } = useAuth();
  return useMutation({
    async mutationFn() {
      const credential = await passkeys.get(await publicApi(passkeysApi.beginSignIn));
      if (!credential) return;
      const body = { credential, deviceName: device.name };
      await signIn(await publicApi(passkeysApi.signIn, { body }));
    },
    onError: explainFailure("No passkey for Samebar was found here. Use your e-mail address."),
  });
}

export function useAddPasskey() {
  const { passkeys, device } = useServices();
  const { api, cache } = useAccount();
  return useMutation({
    async mutationFn() {
      const credential = await passkeys.create(await api(passkeysApi.beginAdding));
      if (!credential) return;
      await api(passkeysApi.add, { body: { credential, deviceName: device.name } });
      await cache.refresh(passkeysApi.add.changes);
      toast.success("Passkey added");
    },
    onError: explainFailure(
      "No passkey was added. This device may have one already, or need a screen lock.",
    ),
  });
}
