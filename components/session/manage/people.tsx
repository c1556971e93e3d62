import { sessionEvents } from "@samebar/core/session/events";
import { findMember, isPresent, type SessionMember } from "@samebar/core/session/state";
import Crown from "lucide-react-native/icons/crown";
import { Avatar } from "@/components/ui/avatar";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { List, ListRow } from "@/components/ui/list-row";
import { useAccount } from "@/data/provider";
import { useSessions } from "@/data/session/hooks";
import { useCommand } from "../use-command";
import { useLive, useSessionId } from "../use-live";

function whereabouts({ presence, broughtAlong }: SessionMember): string {
  if (presence === "invited") return "Not here yet";
  if (presence === "left") return "Left";
  return broughtAlong ? "Here, without a phone" : "Here";
}

/** Who is in the session, and who is expected. */
export function People() {
  const { userId } = useAccount();
  const members = useLive(({ state }) => state.members);
  const hostId = useLive(({ state }) => state.hostId);
  const amPresent = useLive(({ state }) => isPresent(findMember(state, userId)));
  return (
    <List>
      {members.map((member) => (
        <ListRow
          key={member.userId}
          title={member.userId === userId ? `${member.name} (you)` : member.name}
          subtitle={whereabouts(member)}
          leading={
            <Avatar
              name={member.name}
              highlighted={member.userId === userId && isPresent(member)}
              className={
                isPresent(member)
                  ? "border-2 border-success"
                  : "border border-dashed border-outline bg-inset"
              }
            />
          }
          value={member.userId === hostId && <Badge label="Host" tone="accent" icon={Crown} />}
          trailing={amPresent && member.userId !== userId && <CheckInButton member={member} />}
        />
      ))}
    </List>
  );
}

/** A member who lets the crew log for them needs no phone: a crewmate checks them in and out. */
function CheckInButton({ member }: { member: SessionMember }) {
  const sessionId = useSessionId();
  const sessions = useSessions();
  const bringAlong = useCommand(sessionEvents.bringAlong);
  const { userId, name } = member;
  if (isPresent(member) ? !member.broughtAlong : !member.crewMayLog) return null;

  const label = isPresent(member) ? "Check out" : "Check in";
  return (
    <Button
      label={label}
      aria-label={`${label} ${name}`}
      variant="secondary"
      size="sm"
      loading={bringAlong.isPending}
      onPress={() =>
        isPresent(member)
          ? sessions.leave(sessionId, userId)
          : bringAlong.mutate({ sessionId, userId })
      }
    />
  );
}
