import { zodResolver } from "@hookform/resolvers/zod";
import { authApi } from "@samebar/core/auth/contract";
import Mail from "lucide-react-native/icons/mail";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { PrivacyFacts } from "@/components/account/privacy-facts";
import { PasskeySignIn } from "@/components/passkeys/passkey-sign-in";
import { useOpenedLink } from "@/components/shell/opened-link";
import { Button } from "@/components/ui/button";
import { FormField } from "@/components/ui/form-field";
import { Logo } from "@/components/ui/logo";
import { Row } from "@/components/ui/row";
import { Screen } from "@/components/ui/screen";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useFormAction } from "@/components/ui/use-form-action";
import { useAuth } from "@/data/provider";
import { CrewBars } from "./crew-bars";

interface AddressStepProps {
  email: string;
  onSent: (email: string) => void;
}

function useWelcome(): string {
  const { tokenRefused } = useAuth();
  const isInvited = useOpenedLink()?.startsWith("/join/");
  if (tokenRefused)
    return "You were signed out. Sign in again: any sets saved on this phone are still here.";
  return isInvited
    ? "You're invited to a crew. Sign in or sign up with your e-mail address to join it."
    : "One workout for your crew, loaded for each of you and tracked live.";
}

export function AddressStep({ email, onSent }: AddressStepProps) {
  const welcome = useWelcome();
  const form = useForm({
    resolver: zodResolver(authApi.requestCode.body),
    defaultValues: { email },
  });
  const { submit, isPending } = useFormAction(form, authApi.requestCode, {
    request: (body) => ({ body }),
    onSuccess: (_, { body }) => onSent(body.email),
  });

  return (
    <Screen
      footer={
        <>
          <FormField
            control={form.control}
            name="email"
            label="E-mail address"
            placeholder="name@example.com"
            icon={Mail}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="go"
            onSubmitEditing={submit}
            className="my-1"
          />
          <Button label="Send me a code" size="lg" loading={isPending} onPress={submit} />
          <PasskeySignIn />
        </>
      }
    >
      <Row className="flex-wrap justify-between pt-2">
        <Row className="gap-2">
          <Logo size={36} />
          <Text level={1} variant="heading" className="font-extrabold">
            <Text tone="accent">Same</Text>bar
          </Text>
        </Row>
        <PrivacyButton />
      </Row>
      <View className="grow justify-center gap-6">
        <CrewBars />
        <View className="gap-2">
          <Text variant="display" className="text-center">
            Same bar.{"\n"}
            <Text tone="accent">Your weight.</Text>
          </Text>
          <Text tone="muted" className="text-center">
            {welcome}
          </Text>
        </View>
      </View>
    </Screen>
  );
}

function PrivacyButton() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        label="Privacy"
        variant="ghost"
        tone="muted"
        size="sm"
        className="-mx-3.5"
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title="Your privacy">
        <PrivacyFacts />
      </Sheet>
    </>
  );
}
