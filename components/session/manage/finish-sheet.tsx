import { setsLeft } from "@samebar/core/session/progress";
import { isPresent } from "@samebar/core/session/state";
import { countOf } from "@samebar/core/text/count";
import { Button } from "@/components/ui/button";
import { Sheet, type SheetProps } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useSessions, useSyncStatus } from "@/data/session/hooks";
import { useIsHost, useLive, useSessionId } from "../use-live";

/** The ways out of a live session: anyone leaves, and the host can also end it for all. */
export function FinishSheet(sheet: Pick<SheetProps, "open" | "onClose">) {
  const sessionId = useSessionId();
  const sessions = useSessions();
  const isHost = useIsHost();
  const isAlone = useLive(({ state }) => state.members.filter(isPresent).length === 1);
  return (
    <Sheet
      {...sheet}
      title={isHost ? "End the session?" : "Leave the session?"}
      footer={
        <>
          {isHost && <Button label="End for everyone" onPress={() => sessions.end(sessionId)} />}
          {!(isHost && isAlone) && (
            <Button
              label={isHost ? "Leave and pass on hosting" : "Leave"}
              variant={isHost ? "secondary" : "primary"}
              onPress={() => sessions.leave(sessionId)}
            />
          )}
          <Button label="Keep lifting" variant="ghost" onPress={sheet.onClose} />
        </>
      }
    >
      <Text tone="muted">
        {isHost ? <SetsLeft /> : "The others carry on, and you can come back while they do. "}
        Every logged set is kept.
      </Text>
    </Sheet>
  );
}

function SetsLeft() {
  const left = useLive(({ state }) => setsLeft(state));
  if (!useSyncStatus().connected) return "It ends for the others once you are back online. ";
  return left > 0 ? `The crew has ${countOf(left, "set")} to go. ` : "";
}
