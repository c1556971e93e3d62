import { zodResolver } from "@hookform/resolvers/zod";
import { authApi, EMAIL_CODE } from "@samebar/core/auth/contract";
import { SECOND } from "@samebar/core/time/durations";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { toast } from "@/components/ui/toast";
import { useFormAction } from "@/components/ui/use-form-action";
import { useAuth } from "@/data/provider";
import { useAction } from "@/data/requests";
import { useNow } from "@/hooks/use-now";
import { useServices } from "@/hooks/use-services";
import { formatCountdown } from "@/lib/dates";
import { CodeBoxes } from "./code-boxes";

const codeForm = authApi.signIn.body.pick({ code: true });

/** A new code replaces the last, so that one gets time to arrive. */
const RESEND_AFTER = 30 * SECOND;

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }) {
  const { device } = useServices();
  const auth = useAuth();
  const form = useForm({
    resolver: zodResolver(codeForm),
    defaultValues: { code: "" },
    reValidateMode: "onSubmit",
  });
  const { field, fieldState } = useController({ control: form.control, name: "code" });
  const { submit, isPending } = useFormAction(form, authApi.signIn, {
    request: ({ code }) => ({ body: { email, code, deviceName: device.name } }),
    onSuccess: auth.signIn,
  });

  function type(digits: string) {
    if (digits === field.value) return;
    form.clearErrors();
    field.onChange(digits);
    if (digits.length === EMAIL_CODE.digits) submit();
  }

  return (
    <Screen
      title="Check your inbox"
      back={onBack}
      footer={<Button label="Sign in" size="lg" loading={isPending} onPress={submit} />}
    >
      <View className="gap-0.5">
        <Text tone="muted">To sign in or create your account, enter the code that we sent to</Text>
        <Text variant="label">{email}</Text>
      </View>
      <CodeBoxes value={field.value} error={fieldState.error?.message} onChange={type} />
      <ResendButton email={email} onSent={() => form.reset()} />
    </Screen>
  );
}

function ResendButton({ email, onSent }: { email: string; onSent: () => void }) {
  const now = useNow(SECOND);
  const [sentAt, setSentAt] = useState(now);
  const requestCode = useAction(authApi.requestCode, {
    onSuccess() {
      setSentAt(now);
      onSent();
      toast.success("A new code is on its way");
    },
    onError: toast.error,
  });
  const wait = sentAt + RESEND_AFTER - now;
  return (
    <Button
      label={wait > 0 ? `Send a new code in ${formatCountdown(wait)}` : "Send a new code"}
      variant={wait > 0 ? "ghost" : "link"}
      disabled={wait > 0}
      loading={requestCode.isPending}
      onPress={() => requestCode.mutate({ body: { email } })}
    />
  );
}
