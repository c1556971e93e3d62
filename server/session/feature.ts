import { sessionsApi } from "@samebar/core/session/contract";
import { sessionEvents } from "@samebar/core/session/events";
import { adjust, removeItem, reorder, setOneBar } from "@samebar/core/session/exercises";
import { end } from "@samebar/core/session/lifecycle";
import { leave } from "@samebar/core/session/people";
import type { Feature } from "../feature";
import { route } from "../http/route";
import { sweep } from "../jobs/job";
import { on } from "../realtime/event-handler";
import { command } from "./change";
import { closeOverdueSessions } from "./close-overdue";
import { addExercise, swapExercise } from "./exercises";
import { openLobby, startSession } from "./lobby";
import { logSet } from "./log-set";
import { listOpenSessions } from "./open-sessions";
import { bringMemberAlong, followSession, joinSession, takeOverAsHost } from "./people";
import { pulse } from "./pulse";
import { sessionRoom } from "./room";

export const sessionFeature: Feature = {
  routes: [
    route(sessionsApi.openLobby, (ctx, { userId, params, body }) =>
      openLobby(ctx, userId, { ...params, ...body }),
    ),
    route(sessionsApi.listOpen, (ctx, { userId }) => listOpenSessions(ctx.db, userId)),
  ],
  events: [
    on(sessionEvents.setDone, (ctx, { userId, payload }) => logSet(ctx, userId, payload)),
    on(sessionEvents.join, joinSession),
    on(sessionEvents.follow, followSession),
    on(sessionEvents.unfollow, async (_ctx, { socket, payload }) =>
      socket.leave(sessionRoom(payload.sessionId)),
    ),
    on(sessionEvents.pulse, pulse),
    on(sessionEvents.start, startSession),
    on(sessionEvents.bringAlong, bringMemberAlong),
    on(sessionEvents.takeOver, takeOverAsHost),
    on(sessionEvents.swap, swapExercise),
    on(sessionEvents.addItem, addExercise),
    on(sessionEvents.end, (ctx, sent) =>
      command(ctx, sent, ({ state, now }) => end(state, sent.userId, now, sent.payload.endedAt)),
    ),
    on(sessionEvents.leave, (ctx, sent) =>
      command(ctx, sent, ({ state }) => leave(state, sent.userId, sent.payload.userId)),
    ),
    on(sessionEvents.adjust, (ctx, sent) =>
      command(ctx, sent, ({ state }) => adjust(state, sent.userId, sent.payload)),
    ),
    on(sessionEvents.reorder, (ctx, sent) =>
      command(ctx, sent, ({ state }) => reorder(state, sent.userId, sent.payload.itemIds)),
    ),
    on(sessionEvents.removeItem, (ctx, sent) =>
      command(ctx, sent, ({ state }) => removeItem(state, sent.userId, sent.payload.itemId)),
    ),
    on(sessionEvents.setOneBar, (ctx, sent) =>
      command(ctx, sent, ({ state }) => setOneBar(state, sent.userId, sent.payload.oneBar)),
    ),
  ],
  sweeps: [sweep("close-overdue-sessions", "minute", closeOverdueSessions)],
};
