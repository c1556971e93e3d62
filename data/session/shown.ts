import type { Refusal } from "@samebar/core/contract/refusal";
import type { OpenSession } from "@samebar/core/session/contract";
import type { SessionSnapshot } from "@samebar/core/session/events";
import { seemsAbandoned } from "@samebar/core/session/lifecycle";
import { applyPending, reportedSet } from "@samebar/core/session/pending";
import type { LoggedSet } from "@samebar/core/session/set";
import { findMember, isPresent, takesPart, type SessionState } from "@samebar/core/session/state";
import { viewSession, type ViewedSession } from "@samebar/core/session/view";
import { replaceEqualDeep } from "@tanstack/react-query";
import type { Mirror } from "./mirror";
import type { QueueEntry } from "./queue";

/** The server's last state with this phone's queue applied on top. */
export interface ShownSession extends ViewedSession {
  mayTakeOver: boolean;
  /** The server has everything that was done on this phone. */
  synced: boolean;
}

interface QueuedSet {
  key: string;
  sessionId: string;
  set: LoggedSet;
}

export interface RefusedSet extends QueuedSet {
  message: string;
}

/** All that screens read of sessions. */
export interface Shown {
  /** False until the phone's storage has been read. */
  restored: boolean;
  connected: boolean;
  storageFull: boolean;
  sessions: Record<string, ShownSession | undefined>;
  /** Each session as Home lists it, or null once it is over. A set changes nothing here. */
  listings: Record<string, OpenSession | null>;
  /** For each session that could not be loaded. */
  errors: Record<string, Refusal | undefined>;
  /** The open session that the member takes part in. */
  mySessionId: string | null;
  queued: QueuedSet[];
  refused: RefusedSet[];
}

interface Sources extends Pick<Shown, "restored" | "connected" | "storageFull"> {
  userId: string;
  now: number;
  mirrors: ReadonlyMap<string, Mirror>;
  entries: QueueEntry[];
}

function showSession(
  snapshot: SessionSnapshot,
  { userId, connected, entries }: Sources,
  earlier: ShownSession | undefined,
): ShownSession {
  const pending = entries.filter(
    (entry) => entry.payload.sessionId === snapshot.state.id && !entry.refusal,
  );
  const state = replaceEqualDeep(
    earlier?.state,
    pending.reduce((soFar, entry) => applyPending(soFar, entry, userId), snapshot.state),
  );
  const viewer = replaceEqualDeep(earlier?.viewer, {
    userId,
    connected,
    bodyweightKg: snapshot.bodyweightKg,
  });
  return {
    state,
    viewer,
    view: viewSession(state, viewer, earlier),
    mayTakeOver: connected && snapshot.mayTakeOver && state.hostId !== userId,
    synced: pending.length === 0,
  };
}

function listingOf(state: SessionState, myId: string): OpenSession | null {
  const { id, crewId, crewName, title, status, hostId, startedAt } = state;
  if ((status !== "lobby" && status !== "live") || crewId === null || crewName === null)
    return null;
  const present = state.members.filter(isPresent).map(({ userId, name }) => ({ userId, name }));
  const myPresence = findMember(state, myId)?.presence ?? null;
  return { id, crewId, crewName, title, status, hostId, startedAt, present, myPresence };
}

/** Whatever is as it was in `earlier` keeps its identity, so a selector re-renders only for its part. */
export function show(sources: Sources, earlier?: Shown): Shown {
  const { userId, now, mirrors, entries, ...status } = sources;
  const shown: Shown = {
    ...status,
    sessions: {},
    listings: {},
    errors: {},
    mySessionId: null,
    queued: [],
    refused: [],
  };

  // Shown without the stored queue, a session would offer sets that are already logged.
  if (!status.restored) return shown;

  for (const [sessionId, mirror] of mirrors) {
    const { snapshot, hasLoaded, error } = mirror.store.getState();
    if (!snapshot) {
      shown.errors[sessionId] = error;
      continue;
    }
    const session = showSession(snapshot, sources, earlier?.sessions[sessionId]);
    shown.sessions[sessionId] = session;
    if (!hasLoaded && seemsAbandoned(session.state, now)) continue;
    shown.listings[sessionId] = listingOf(session.state, userId);
    if (takesPart(session.state, userId)) shown.mySessionId = sessionId;
  }

  for (const { kind, key, payload, refusal } of entries) {
    if (kind !== "setDone") continue;
    const queued = { key, sessionId: payload.sessionId, set: reportedSet(payload, userId) };
    if (refusal) shown.refused.push({ ...queued, message: refusal });
    else shown.queued.push(queued);
  }
  return replaceEqualDeep(earlier, shown);
}
