import { referralsApi } from "@samebar/core/referrals/contract";
import { formatShareCode, shareCode } from "@samebar/core/text/share-code";
import Gift from "lucide-react-native/icons/gift";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { TextField } from "@/components/ui/text-field";
import { useStanding } from "@/data/plans";
import { useAction, useRead } from "@/data/requests";
import { useServices } from "@/hooks/use-services";
import { forgetLinkedCode, useLinkedCode } from "./linked-code";

/** Where a new member says who invited them. A code that came by link fills itself in. */
export function ReferralEntry() {
  const { data: referrals } = useRead(referralsApi.mine);
  const plansApply = useStanding().data?.plansApply;
  const linkedCode = useLinkedCode();
  if (!referrals || !plansApply || linkedCode === undefined) return null;
  if (referrals.invitedBy !== null)
    return <Notice tone="success" icon={Gift} message={`Invited by ${referrals.invitedBy}`} />;
  return referrals.mayEnterCode ? <CodeField linkedCode={linkedCode} /> : null;
}

/** Sends the code as soon as it is whole, so that there is no button to forget. */
function CodeField({ linkedCode }: { linkedCode: string | null }) {
  const { storage } = useServices();
  const [typed, setTyped] = useState(linkedCode ? formatShareCode(linkedCode) : "");
  const [focused, setFocused] = useState(false);
  const { data: code, error: malformed } = shareCode.safeParse(typed);
  const { mutate, reset, error, isPending } = useAction(referralsApi.enterCode, {
    onSuccess: () => forgetLinkedCode(storage),
    onError: (refusal) => refusal.fields && forgetLinkedCode(storage),
  });
  useEffect(() => (code ? mutate({ body: { code } }) : reset()), [code, mutate, reset]);

  const leftUnfinished = typed !== "" && !focused;
  return (
    <View className="gap-2">
      <TextField
        label="A friend's referral code (optional)"
        hint={isPending ? "Checking…" : "They earn Pro days if you upgrade."}
        error={error?.message ?? (leftUnfinished ? malformed?.issues[0]?.message : undefined)}
        icon={Gift}
        value={typed}
        onChangeText={setTyped}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      {code && error && !error.fields && (
        <Button
          label="Try the code again"
          variant="secondary"
          size="sm"
          onPress={() => mutate({ body: { code } })}
        />
      )}
    </View>
  );
}
