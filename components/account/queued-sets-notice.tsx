import { countOf } from "@samebar/core/text/count";
import { Notice } from "@/components/ui/notice";
import { useSyncStatus } from "@/data/session/hooks";

/** Says what an action means for sets that have not reached the server, if there are any. */
export function QueuedSetsNotice({ message }: { message: string }) {
  const { queuedSets } = useSyncStatus();
  if (queuedSets === 0) return null;
  return (
    <Notice
      tone="warning"
      title={`${countOf(queuedSets, "set")} only on this phone`}
      message={message}
    />
  );
}
