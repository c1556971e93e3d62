import type { PayloadOf } from "@samebar/core/contract/event";
import { useMutation } from "@tanstack/react-query";
import { toast } from "@/components/ui/toast";
import { useSessions } from "@/data/session/hooks";
import type { Sessions } from "@/data/session/sessions";

type Command = Parameters<Sessions["send"]>[0];

/** A change to the session that needs a connection. If it fails, a toast says why. */
export function useCommand<Event extends Command>(event: Event) {
  const sessions = useSessions();
  return useMutation({
    mutationFn: (payload: PayloadOf<Event> & { sessionId: string }) =>
      sessions.send(event, payload),
    onError: toast.error,
  });
}
