import type { Crew } from "@samebar/core/crews/contract";
import { Avatar } from "@/components/ui/avatar";
import { ListRow } from "@/components/ui/list-row";
import { useAccount } from "@/data/provider";

const NAMES_SHOWN = 3;

function describeCompany(names: string[]): string {
  if (names.length === 0) return "Only you so far";
  const shown =
    names.length > NAMES_SHOWN + 1
      ? [...names.slice(0, NAMES_SHOWN), `${names.length - NAMES_SHOWN} more`]
      : names;
  return `${["You", ...shown.slice(0, -1)].join(", ")} and ${shown.at(-1)}`;
}

export function CrewRow({ crew, onPress }: { crew: Crew; onPress: () => void }) {
  const { userId } = useAccount();
  const firstNames = crew.members
    .filter(({ id }) => id !== userId)
    .map(({ name }) => name.replace(/ .*/, ""));
  return (
    <ListRow
      title={crew.name}
      subtitle={describeCompany(firstNames)}
      leading={<Avatar name={crew.name} className="rounded-xl" />}
      onPress={onPress}
    />
  );
}
