import { partOf } from "@samebar/core/history/part";
import type { SessionLog } from "@samebar/core/history/session-log";
import { FORMER_MEMBER } from "@samebar/core/people/person";
import { formatVolume, volumeParts } from "@samebar/core/weights/format";
import Users from "lucide-react-native/icons/users";
import { MemberBar } from "@/components/leaderboards/member-bar";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useMe } from "@/data/provider";

export function CrewVolume({ log }: { log: SessionLog }) {
  const me = useMe();
  if (log.formerMembers === 0 && log.members.every(({ id }) => id === me.id)) return null;
  const members = log.members
    .map((member) => ({ ...member, volumeKg: partOf(log, member.id).volumeKg }))
    .sort((one, other) => other.volumeKg - one.volumeKg);
  const totalKg = members.reduce((sum, member) => sum + member.volumeKg, 0);

  return (
    <Card role="group" aria-label="Crew volume" title="Crew volume" icon={Users}>
      {members.map(({ id, name, volumeKg }) => (
        <MemberBar
          key={id}
          name={name}
          isMe={id === me.id}
          value={volumeKg}
          most={members[0]?.volumeKg}
          {...volumeParts(volumeKg, me.unit)}
        />
      ))}
      {Array.from({ length: log.formerMembers }, (_, index) => (
        <MemberBar key={index} name={FORMER_MEMBER} value={0} figure="–" />
      ))}
      {totalKg > 0 && (
        <Text tone="muted" className="border-t border-line pt-3">
          Together you moved{" "}
          <Text variant="label" tone="ink">
            {formatVolume(totalKg, me.unit)}
          </Text>
        </Text>
      )}
    </Card>
  );
}
