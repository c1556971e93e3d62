import { TRIAL_DAYS } from "@samebar/core/plans/timeline";
import { referralsApi } from "@samebar/core/referrals/contract";
import { formatShareCode, shareCode } from "@samebar/core/text/share-code";
import { router, useLocalSearchParams } from "expo-router";
import Gift from "lucide-react-native/icons/gift";
import { useEffect } from "react";
import { View } from "react-native";
import { CrewBars } from "@/components/auth/crew-bars";
import { NotFoundScreen } from "@/components/shell/not-found-screen";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { toast } from "@/components/ui/toast";
import { useAuth } from "@/data/provider";
import { useAction } from "@/data/requests";
import { useServices } from "@/hooks/use-services";
import { goBack } from "@/lib/go-back";
import { keepLinkedCode } from "./linked-code";

export function ReferralLinkScreen() {
  const { hasProfile } = useAuth();
  const { data: code } = shareCode.safeParse(useLocalSearchParams().code);
  if (!code) return <NotFoundScreen />;
  return (
    <Screen
      title="You're invited"
      className="justify-center gap-8"
      footer={hasProfile ? <UseCode code={code} /> : <SignUp code={code} />}
    >
      <CrewBars />
      <View className="items-center gap-3">
        <Text level={2} variant="title" className="text-center">
          Lift with your friends
        </Text>
        <Text tone="muted" className="text-center">
          {`Samebar gives your crew one workout and each of you your own weights. Everything is free for your first ${TRIAL_DAYS} days.`}
        </Text>
        <Badge icon={Gift} label={`Referral code ${formatShareCode(code)}`} tone="accent" />
      </View>
    </Screen>
  );
}

function SignUp({ code }: { code: string }) {
  const { storage } = useServices();
  useEffect(() => keepLinkedCode(storage, code), [storage, code]);
  return <Button label="Get started" size="lg" onPress={() => router.replace("/sign-in")} />;
}

function UseCode({ code }: { code: string }) {
  const { mutate, error, isPending } = useAction(referralsApi.enterCode);
  function onSuccess(): void {
    toast.success("Code added", { detail: "Your friend earns Pro days if you upgrade." });
    goBack();
  }
  return (
    <>
      {error && <Notice tone="warning" message={error.message} />}
      {error?.fields ? (
        <Button label="Go to Home" size="lg" onPress={() => router.dismissTo("/")} />
      ) : (
        <Button
          label="Use this code"
          size="lg"
          loading={isPending}
          onPress={() => mutate({ body: { code } }, { onSuccess })}
        />
      )}
    </>
  );
}
