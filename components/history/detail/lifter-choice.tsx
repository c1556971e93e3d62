import type { SessionLog } from "@samebar/core/history/session-log";
import { FORMER_MEMBER } from "@samebar/core/people/person";
import { ScrollView } from "react-native";
import { ChipGroup } from "@/components/ui/chip";
import { useMe } from "@/data/provider";

interface LifterChoiceProps {
  log: SessionLog;
  chosenId: string;
  onChoose: (userId: string) => void;
}

export function LifterChoice({ log, chosenId, onChoose }: LifterChoiceProps) {
  const me = useMe();
  const others = [
    ...log.members
      .filter(({ id }) => id !== me.id)
      .map(({ id, name }) => ({ value: id, label: name })),
    ...Array.from({ length: log.formerMembers }, (_, index) => ({
      value: `former-${index}`,
      label: FORMER_MEMBER,
      disabled: true,
    })),
  ];
  if (others.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-5 grow-0"
      contentContainerClassName="px-5"
    >
      <ChipGroup
        label="Whose sets"
        hideLabel
        options={[{ value: me.id, label: "You" }, ...others]}
        value={chosenId}
        onChange={onChoose}
      />
    </ScrollView>
  );
}
