import { recordsApi, type Offer } from "@samebar/core/records/contract";
import { estimateParts, formatEstimate, formatWeight } from "@samebar/core/weights/format";
import Check from "lucide-react-native/icons/check";
import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";
import { View } from "react-native";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { List } from "@/components/ui/list-row";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { toast } from "@/components/ui/toast";
import { useMe } from "@/data/provider";
import { useAction, useRead } from "@/data/requests";

const WORDS = {
  raise: { action: "Raise", done: "Raised", icon: TrendingUp },
  cut: { action: "Lower", done: "Lowered", icon: TrendingDown },
};

/** One-tap changes to my 1RMs after a session. Nothing shows unless there are any. */
export function ProgressionOffers({ sessionId }: { sessionId: string }) {
  const { data: offers = [] } = useRead(recordsApi.listOffers, { params: { sessionId } });
  if (offers.length === 0) return null;
  return (
    <Card title="Next time" icon={TrendingUp} className="gap-1 pb-1">
      <List>
        {offers.map((offer) => (
          <OfferRow key={offer.exercise.id} sessionId={sessionId} offer={offer} />
        ))}
      </List>
    </Card>
  );
}

function OfferRow({ sessionId, offer }: { sessionId: string; offer: Offer }) {
  const me = useMe();
  const take = useAction(recordsApi.takeOffer, { onError: toast.error });
  const { exercise, direction, sets, reps, oneRepMaxKg, offeredKg, nextTargetKg } = offer;
  const { action, done, icon } = WORDS[direction];
  const newKg = offeredKg ?? oneRepMaxKg;
  const from = offeredKg === null ? "" : `${estimateParts(oneRepMaxKg, me.unit).figure} → `;
  const reason =
    direction === "raise"
      ? `You made every rep of ${sets} × ${reps}`
      : "You fell short two sessions running";
  const target = formatWeight(nextTargetKg, me.unit, exercise.loading);
  const outlook =
    nextTargetKg === offer.lastTargetKg
      ? `Your target stays at ${target} for now`
      : `Next target: ${target}`;

  return (
    <View className="gap-1.5 pb-3 pt-2">
      <Row className="min-h-11 flex-wrap gap-y-1">
        <View className="max-w-full grow basis-[7rem] gap-0.5">
          <Text variant="label">{exercise.name}</Text>
          <Text variant="caption">{`1RM ${from}${formatEstimate(newKg, me.unit)}`}</Text>
        </View>
        {offeredKg === null ? (
          <Badge label={done} tone="success" icon={Check} />
        ) : (
          <Button
            label={action}
            aria-label={`${action} ${exercise.name}`}
            icon={icon}
            variant="secondary"
            size="sm"
            loading={take.isPending}
            onPress={() => take.mutate({ params: { sessionId, exerciseId: exercise.id } })}
          />
        )}
      </Row>
      <Text variant="caption" tone="muted">
        {`${reason}. ${outlook}.`}
      </Text>
    </View>
  );
}
