import { countOf } from "@samebar/core/text/count";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { Notice } from "@/components/ui/notice";
import { useQueuedSets, useSyncStatus } from "@/data/session/hooks";

export function UnsentNotice({ sessionId }: { sessionId: string }) {
  const { connected } = useSyncStatus();
  const unsent = useQueuedSets(sessionId).length;
  if (connected || unsent === 0) return null;
  return (
    <Notice
      icon={CloudOff}
      message={`${countOf(unsent, "set")} saved on this phone. Records and leaderboards catch up when you are back online.`}
    />
  );
}
