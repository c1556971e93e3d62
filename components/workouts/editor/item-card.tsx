import type { CrewMember } from "@samebar/core/crews/contract";
import { weightParts } from "@samebar/core/weights/format";
import { describePrescription } from "@samebar/core/workouts/prescription";
import type { Workout } from "@samebar/core/workouts/workout";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Pencil from "lucide-react-native/icons/pencil";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { Figure } from "@/components/ui/figure";
import { IconButton } from "@/components/ui/icon-button";
import { Row } from "@/components/ui/row";
import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useMe } from "@/data/provider";

interface WeightsProps {
  item: Workout["items"][number];
  attendees: CrewMember[];
}

interface ItemCardProps extends WeightsProps {
  place: number;
  onSwap: () => void;
  onEdit: () => void;
}

export function ItemCard({ item, attendees, place, onSwap, onEdit }: ItemCardProps) {
  const { name } = item.exercise;
  return (
    <Card role="group" aria-label={name} testID="workout-item">
      <Row className="flex-wrap justify-end gap-0">
        <View className="shrink grow basis-[9rem] gap-0.5">
          <Text level={2} variant="lead">
            <Text tone="accent">{`${place}  `}</Text>
            {name}
          </Text>
          <Text tone="muted">{describePrescription(item)}</Text>
        </View>
        <Row className="-mr-2 gap-0">
          <IconButton icon={ArrowLeftRight} label={`Swap ${name}`} tone="muted" onPress={onSwap} />
          <IconButton icon={Pencil} label={`Edit ${name}`} tone="muted" onPress={onEdit} />
        </Row>
      </Row>
      {attendees.length > 0 && <Weights item={item} attendees={attendees} />}
    </Card>
  );
}

const BLANK = { figure: "–", suffix: "no 1RM" };

function Weights({ item, attendees }: WeightsProps) {
  const me = useMe();
  if (attendees.every(({ id }) => item.targetsKg[id] === null)) {
    return (
      <Text variant="caption" tone="muted">
        No 1RMs yet. Everyone picks a weight for their first set.
      </Text>
    );
  }
  return (
    <Row className="flex-wrap items-stretch gap-2">
      {attendees.map(({ id, name }) => {
        const kg = item.targetsKg[id] ?? null;
        const { figure, suffix } =
          kg === null ? BLANK : weightParts(kg, me.unit, item.exercise.loading);
        return (
          <View
            key={id}
            accessible
            testID="member-weight"
            className="shrink grow basis-[7rem] rounded-xl bg-inset px-3 py-2"
          >
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {name}
            </Text>
            <Figure
              value={figure}
              unit={suffix}
              size={suffix ? "subheading" : "lead"}
              tone={id === me.id ? "accent" : "ink"}
            />
          </View>
        );
      })}
    </Row>
  );
}

export function ItemSkeletons() {
  return [1, 2, 3].map((place) => (
    <Card key={place}>
      <Skeleton className="w-3/5" />
      <Skeleton className="h-3 w-2/5" />
      <Skeleton className="h-14 rounded-xl" />
    </Card>
  ));
}
