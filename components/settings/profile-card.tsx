import { GOALS } from "@samebar/core/account/goals";
import { weightParts } from "@samebar/core/weights/format";
import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";
import { View } from "react-native";
import { ProfileSheet } from "@/components/account/profile-sheet";
import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { Figure } from "@/components/ui/figure";
import { IconButton } from "@/components/ui/icon-button";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useMe } from "@/data/provider";

export function ProfileCard() {
  const me = useMe();
  const [editing, setEditing] = useState(false);
  const bodyweight = weightParts(me.bodyweightKg, me.unit);

  return (
    <Card>
      <Row className="gap-1">
        <Row className="flex-1 flex-wrap">
          <Avatar name={me.name} size={48} highlighted />
          <View className="max-w-full grow basis-[7rem] gap-0.5">
            <Text variant="lead">{me.name}</Text>
            <Text variant="caption" tone="muted" numberOfLines={1} ellipsizeMode="middle">
              {me.email}
            </Text>
          </View>
        </Row>
        <IconButton
          icon={Pencil}
          label="Edit profile"
          variant="secondary"
          onPress={() => setEditing(true)}
        />
      </Row>
      <Row className="flex-wrap justify-between gap-y-2 border-t border-line pt-3">
        <Figure size="lead" value={bodyweight.figure} unit={bodyweight.suffix} label="Bodyweight" />
        <Figure size="lead" value={GOALS[me.goal].label} label="Goal" />
        <Figure size="lead" value={me.daysPerWeek} label="Days/week" />
      </Row>
      {editing && <ProfileSheet onClose={() => setEditing(false)} />}
    </Card>
  );
}
