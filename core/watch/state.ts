import type { Rest } from "../rest/rest";
import { ABANDONED_AFTER_MS } from "../session/state";
import { SECOND } from "../time/durations";
import { WATCH_PROTOCOL, type WatchState } from "./protocol";
import { watchSets, type Mirrored } from "./sets";

/** About 25 KB, well within what either platform carries in one piece. */
export const MAX_WATCH_SETS = 40;

/** Long enough that Done on the phone and then on the wrist is one set. */
const SETTLE_MS = 2 * SECOND;

const NOTICES = {
  idle: { title: "No session", body: "Start or join one on your phone." },
  lobby: { title: "In the lobby", body: "Your first set shows when the host starts." },
  finished: { title: "All sets done", body: "Your summary will be on your phone." },
  more: { title: "More to come", body: "Move closer to your phone for your next sets." },
};

interface Sources {
  session: Mirrored | undefined;
  rest: Rest | null;
  mayUseHealth: boolean;
  received: string[];
}

export type WatchContent = Omit<WatchState, "expiresAt">;

export function watchContent({ session, rest, mayUseHealth, received }: Sources): WatchContent {
  const isLive = session?.state.status === "live";
  const sets = isLive ? watchSets(session) : [];
  const beforeSets = session ? NOTICES.lobby : NOTICES.idle;
  const afterSets = sets.length > MAX_WATCH_SETS ? NOTICES.more : NOTICES.finished;
  return {
    version: WATCH_PROTOCOL,
    isLive,
    sets: sets.slice(0, MAX_WATCH_SETS),
    notice: isLive ? afterSets : beforeSets,
    restEndsAt: isLive && rest ? rest.endsAt : null,
    settleMs: SETTLE_MS,
    readsHeartRate: isLive && mayUseHealth,
    received,
  };
}

export const SIGNED_OUT: WatchContent = {
  ...watchContent({ session: undefined, rest: null, mayUseHealth: false, received: [] }),
  notice: { title: "Signed out", body: "Sign in on your phone." },
};

export function writeWatchState(content: WatchContent, now: number): string {
  return JSON.stringify({ ...content, expiresAt: now + ABANDONED_AFTER_MS } satisfies WatchState);
}
