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
      <Row>
        <Avatar name={me.name} size={52} highlighted />
        <View className="flex-1 gap-0.5">
          <Text variant="subheading" maxFontSizeMultiplier={1.3}>
            {me.name}
          </Text>
          <Text variant="caption" tone="muted">
            {me.email}
          </Text>
        </View>
        <IconButton
          icon={Pencil}
          label="Edit profile"
          variant="secondary"
          onPress={() => setEditing(true)}
        />
      </Row>
      <Row className="flex-wrap justify-between rounded-xl bg-inset px-4 py-3">
        <Figure size="lead" value={bodyweight.figure} unit={bodyweight.suffix} label="Bodyweight" />
        <Figure size="lead" value={GOALS[me.goal].label} label="Goal" />
        <Figure size="lead" value={me.daysPerWeek} label="Days a week" />
      </Row>
      {editing && <ProfileSheet onClose={() => setEditing(false)} />}
    </Card>
  );
}
