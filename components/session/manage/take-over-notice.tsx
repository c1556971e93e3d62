import { sessionEvents } from "@samebar/core/session/events";
import Crown from "lucide-react-native/icons/crown";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useCommand } from "../use-command";
import { useLive, useSessionId } from "../use-live";

export function TakeOverNotice() {
  const sessionId = useSessionId();
  const takeOver = useCommand(sessionEvents.takeOver);
  if (!useLive((session) => session.mayTakeOver)) return null;
  return (
    <Notice
      icon={Crown}
      message="The host has been out of reach for 10 minutes."
      action={
        <Button
          label="Take over as host"
          variant="secondary"
          size="sm"
          loading={takeOver.isPending}
          onPress={() => takeOver.mutate({ sessionId })}
        />
      }
    />
  );
}
