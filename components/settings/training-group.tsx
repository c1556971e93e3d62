import { formatWeight } from "@samebar/core/weights/format";
import BicepsFlexed from "lucide-react-native/icons/biceps-flexed";
import Dumbbell from "lucide-react-native/icons/dumbbell";
import Flame from "lucide-react-native/icons/flame";
import ListPlus from "lucide-react-native/icons/list-plus";
import Watch from "lucide-react-native/icons/watch";
import Weight from "lucide-react-native/icons/weight";
import { useState } from "react";
import { RackSheet } from "@/components/account/rack-sheet";
import { ListRow } from "@/components/ui/list-row";
import { useMe } from "@/data/provider";
import { LinkRow, PreferenceRow, RowGroup } from "./rows";

export function TrainingGroup() {
  return (
    <RowGroup title="Training" icon={Dumbbell}>
      <RackRow />
      <LinkRow
        icon={BicepsFlexed}
        title="Strength profile"
        subtitle="The 1RMs behind your targets"
        href="/strength"
      />
      <LinkRow icon={ListPlus} title="Your exercises" href="/settings/exercises" />
      <LinkRow icon={Watch} title="Watch and health" href="/settings/watch" />
      <PreferenceRow
        preference="warmUpSets"
        icon={Flame}
        title="Warm-up sets"
        subtitle="A ramp to your first set"
      />
    </RowGroup>
  );
}

function RackRow() {
  const { unit, barKg, minPlateKg } = useMe();
  const [editing, setEditing] = useState(false);
  return (
    <>
      <ListRow
        icon={Weight}
        title="Units, bar and plates"
        subtitle={`${formatWeight(barKg, unit)} bar · plates from ${formatWeight(minPlateKg, unit)}`}
        value={unit}
        onPress={() => setEditing(true)}
      />
      {editing && <RackSheet onClose={() => setEditing(false)} />}
    </>
  );
}
