import { describePrescription } from "@samebar/core/workouts/prescription";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Pencil from "lucide-react-native/icons/pencil";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Row } from "@/components/ui/row";
import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { MemberWeights, type MemberWeightsProps } from "./member-weights";

interface ItemCardProps extends MemberWeightsProps {
  place: number;
  onSwap: () => void;
  onEdit: () => void;
}

export function ItemCard({ item, attendees, place, onSwap, onEdit }: ItemCardProps) {
  const { name } = item.exercise;
  return (
    <Card role="group" aria-label={name} testID="workout-item">
      <Row className="flex-wrap justify-end gap-0">
        <View className="max-w-full grow basis-[9rem] gap-0.5">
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
      <MemberWeights item={item} attendees={attendees} />
    </Card>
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
