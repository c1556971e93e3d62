import { catchUp } from "@samebar/core/session/focus";
import Users from "lucide-react-native/icons/users";
import { countOf } from "@samebar/core/text/count";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useAccount } from "@/data/provider";
import { useSessions } from "@/data/session/hooks";
import { useLive, useSessionId } from "./use-live";

/** Offers a latecomer to skip what the crew has already done. */
export function CatchUpNotice() {
  const sessionId = useSessionId();
  const sessions = useSessions();
  const { userId } = useAccount();
  const crewAt = useLive(({ view }) => catchUp(view, userId)?.crewAt);
  const missed = useLive(({ view }) => catchUp(view, userId)?.missed);
  if (!crewAt || !missed) return null;
  return (
    <Notice
      icon={Users}
      message={`The crew is on ${crewAt.exercise.name}, ${countOf(missed.length, "exercise")} ahead.`}
      action={
        <Button
          label="Skip ahead to them"
          variant="secondary"
          size="sm"
          className="bg-card"
          onPress={() =>
            missed.forEach(({ id }) =>
              sessions.adjust(sessionId, { userId, itemId: id }, { skipped: true }),
            )
          }
        />
      }
    />
  );
}
