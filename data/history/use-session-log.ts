import { historyApi } from "@samebar/core/history/contract";
import {
  logOfLiveSession,
  withOwnRecords,
  withQueuedSets,
} from "@samebar/core/history/session-log";
import { sessionRecords } from "@samebar/core/records/session-records";
import { useMemo } from "react";
import { useMe } from "../provider";
import { useLifts } from "../records/lifts";
import { useRead } from "../requests";
import { useQueuedSets, useSession } from "../session/hooks";

/** A session's log with all that this phone knows on top, so that changes show at once and offline. */
export function useSessionLog(sessionId: string) {
  const me = useMe();
  const { data: stored, error, refetch } = useRead(historyApi.session, { params: { sessionId } });
  const followed = useSession(sessionId, ({ state }) => state);
  const queued = useQueuedSets(sessionId);
  const { data: lifts } = useLifts();

  const data = useMemo(() => {
    if (!followed) return stored && withQueuedSets(stored, queued);
    const log = logOfLiveSession(followed, stored);
    if (!log || !lifts || stored?.settled) return log;
    const mySets = log.sets.filter((set) => set.userId === me.id);
    return withOwnRecords(log, sessionRecords(mySets, lifts, me.bodyweightKg));
  }, [followed, stored, queued, lifts, me]);
  return { data, error, refetch };
}
