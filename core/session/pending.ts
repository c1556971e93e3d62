import { withMember, withSet } from "./changes";
import type { SetReport } from "./events";
import { withAdjustment, type Adjusted } from "./exercises";
import { end } from "./lifecycle";
import { setKey, type LoggedSet } from "./set";
import { isOpen, type SessionState } from "./state";

/** What a member can do without a connection. `kind` is the key in `sessionEvents`. */
export type Pending =
  | { kind: "setDone"; payload: SetReport }
  | { kind: "adjust"; payload: Adjusted & { sessionId: string } }
  | { kind: "leave"; payload: { sessionId: string; userId: string } }
  | { kind: "end"; payload: { sessionId: string; endedAt: number } };

function subjectOf({ kind, payload }: Pending): string {
  switch (kind) {
    case "setDone":
      return setKey(payload);
    case "adjust":
      return `${payload.userId}/${payload.itemId}`;
    case "leave":
      return payload.userId;
    case "end":
      return "";
  }
}

/** Of two with the same key, only the later needs sending. */
export function pendingKey(pending: Pending): string {
  return `${pending.payload.sessionId}/${pending.kind}/${subjectOf(pending)}`;
}

/** The part of a report that the crew sees. */
export function reportedSet(
  { sessionId, heartRate, ...set }: SetReport,
  senderId: string,
): LoggedSet {
  return { ...set, loggedBy: senderId };
}

/** The session as it will be once the server has `pending`. */
export function applyPending(
  state: SessionState,
  { kind, payload }: Pending,
  senderId: string,
): SessionState {
  switch (kind) {
    case "setDone":
      return withSet(state, reportedSet(payload, senderId));
    case "adjust":
      return withAdjustment(state, payload);
    case "leave":
      return withMember(state, payload.userId, (member) => ({ ...member, presence: "left" }));
    case "end":
      return isOpen(state) && state.hostId === senderId
        ? end(state, senderId, payload.endedAt)
        : state;
  }
}
