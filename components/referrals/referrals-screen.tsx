import { TRIAL_DAYS } from "@samebar/core/plans/timeline";
import {
  DAYS_PER_REFERRAL,
  referralsApi,
  type MyReferrals,
} from "@samebar/core/referrals/contract";
import { formatShareCode } from "@samebar/core/text/share-code";
import Copy from "lucide-react-native/icons/copy";
import Gift from "lucide-react-native/icons/gift";
import Share from "lucide-react-native/icons/share";
import { View } from "react-native";
import { useCodeSharing } from "@/components/invites/use-code-sharing";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Loaded } from "@/components/ui/loaded";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useRead } from "@/data/requests";
import { FriendsCard } from "./friends-card";
import { ReferralEntry } from "./referral-entry";
import { RewardsCard } from "./rewards-card";

export function ReferralsScreen() {
  const referrals = useRead(referralsApi.mine);
  return (
    <Screen
      title="Refer a friend"
      subtitle={`Earn ${DAYS_PER_REFERRAL} days of Pro when a friend upgrades.`}
      back="/settings"
      onRefresh={referrals.refetch}
      footer={referrals.data && <ShareLink {...referrals.data} />}
    >
      <Loaded query={referrals}>
        {({ code, friends }) => (
          <>
            <CodeCard code={formatShareCode(code)} />
            <RewardsCard friends={friends} />
            <FriendsCard friends={friends} />
            <ReferralEntry />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function CodeCard({ code }: { code: string }) {
  const sharing = useCodeSharing();
  return (
    <Card
      title="Your code"
      icon={Gift}
      action={
        <IconButton
          icon={Copy}
          label="Copy code"
          className="-mr-3"
          onPress={() => sharing.copy(code)}
        />
      }
    >
      <View className="rounded-xl bg-inset px-2 py-3.5">
        <Text variant="title" selectable className="text-center tracking-[1px]">
          {code}
        </Text>
      </View>
    </Card>
  );
}

function ShareLink({ code, link }: MyReferrals) {
  const sharing = useCodeSharing();
  const message = `Lift with me on Samebar, free for ${TRIAL_DAYS} days. My code is ${formatShareCode(code)}: ${link}`;
  return (
    <Button label="Share your link" icon={Share} size="lg" onPress={() => sharing.share(message)} />
  );
}
