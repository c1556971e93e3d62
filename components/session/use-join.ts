import { useMutation } from "@tanstack/react-query";
import { showFailure } from "@/components/plans/show-failure";
import { useSessions } from "@/data/session/hooks";

export function useJoin(sessionId: string, onJoined?: () => void) {
  const sessions = useSessions();
  return useMutation({
    mutationFn: () => sessions.join(sessionId),
    onSuccess: onJoined,
    onError: showFailure,
  });
}
