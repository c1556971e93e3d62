import type { Crew } from "@samebar/core/crews/contract";
import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import { MultiChipGroup } from "@/components/ui/chip";
import { useChoices } from "@/data/workouts/choices";

export function AttendeeChips({ crew, error }: { crew: Crew; error?: string }) {
  const { chosen, change } = useChoices(crew);
  return (
    <MultiChipGroup
      label="Who's training"
      error={error}
      options={crew.members.map(({ id, name }) => ({
        value: id,
        label: name,
        icon: chosen.attendeeIds.includes(id) ? Check : Plus,
      }))}
      value={chosen.attendeeIds}
      onChange={(attendeeIds) => change({ attendeeIds })}
    />
  );
}
