import { MAX_REWARDED_REFERRALS, type Friend } from "@samebar/core/referrals/contract";
import { countOf } from "@samebar/core/text/count";
import Crown from "lucide-react-native/icons/crown";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { Figure } from "@/components/ui/figure";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useStanding } from "@/data/plans";
import { cn } from "@/lib/cn";

export function RewardsCard({ friends }: { friends: Friend[] }) {
  const entitlement = useStanding().data?.entitlement;
  const rewarded = friends.filter((friend) => friend.daysEarned > 0);
  const days = rewarded.reduce((sum, friend) => sum + friend.daysEarned, 0);
  return (
    <Card title="Pro earned" icon={Crown}>
      <Row className="flex-wrap items-baseline justify-between gap-y-0">
        <Figure value={days} unit="days" size="display" />
        <Text tone="muted">{`${rewarded.length} of ${MAX_REWARDED_REFERRALS} friends`}</Text>
      </Row>
      <View aria-hidden className="flex-row gap-1">
        {Array.from({ length: MAX_REWARDED_REFERRALS }, (_, place) => (
          <View
            key={place}
            className={cn(
              "h-2 flex-1 rounded-full",
              place < rewarded.length ? "bg-accent" : "bg-ink/10",
            )}
          />
        ))}
      </View>
      {entitlement && entitlement.freeProDaysBanked > 0 && (
        <Text variant="caption" tone="muted">
          {`${countOf(entitlement.freeProDaysBanked, "day")} banked for when your ${entitlement.plan === "trial" ? "trial" : "paid plan"} ends.`}
        </Text>
      )}
    </Card>
  );
}
