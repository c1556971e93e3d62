import { randomUUID } from "node:crypto";
import { sessionsApi } from "@samebar/core/session/contract";
import { sessionEvents } from "@samebar/core/session/events";
import { MINUTE } from "@samebar/core/time/durations";
import { openLobby } from "../../sessions";
import { plannedItem } from "../../workouts";
import { call, ITS_OWNER, send, SIGNED_IN, THE_CREW } from "../entry";
import type { Scene } from "../scene";

const NOT_ENTRUSTED = { stranger: "forbidden", removed: "forbidden" } as const;

const exerciseId = "dumbbell-bench-press";
const inLive = ({ live }: Scene) => ({ sessionId: live.id });
const atBench = ({ live, ownersSet }: Scene) => ({ sessionId: live.id, itemId: ownersSet.itemId });

export const entries = [
  call(sessionsApi.listOpen, SIGNED_IN),
  call(sessionsApi.openLobby, THE_CREW, async ({ crewId, live, routine, owner, member }) => {
    await live.end();
    return {
      params: { crewId },
      body: { workoutId: routine.id, attendeeIds: [owner.id, member.id] },
    };
  }),
  send(sessionEvents.start, ITS_OWNER, async ({ world, crewId, live, owner, member }) => {
    await live.end();
    const lobby = await openLobby(world, crewId, [owner, member]);
    await lobby.join(member);
    return { sessionId: lobby.id };
  }),
  send(sessionEvents.join, THE_CREW, inLive),
  send(sessionEvents.follow, THE_CREW, inLive),
  send(sessionEvents.unfollow, SIGNED_IN, inLive),
  send(sessionEvents.pulse, THE_CREW, inLive),
  send(sessionEvents.leave, THE_CREW, inLive),
  send(sessionEvents.leave, ITS_OWNER, (scene) => ({ ...inLive(scene), userId: scene.owner.id })),
  send(sessionEvents.end, ITS_OWNER, inLive),
  send(sessionEvents.bringAlong, THE_CREW, (scene) => ({
    ...inLive(scene),
    userId: scene.latecomer.id,
  })),
  send(sessionEvents.takeOver, THE_CREW, (scene) => {
    scene.world.clock.advance(11 * MINUTE);
    return inLive(scene);
  }),

  // A set that was lifted before a removal is never lost.
  send(sessionEvents.setDone, { ...THE_CREW, removed: "allowed" }, ({ ownersSet }, caller) => ({
    ...ownersSet,
    userId: caller.id,
    setNo: 2,
  })),
  send(sessionEvents.setDone, { ...ITS_OWNER, ...NOT_ENTRUSTED }, ({ ownersSet }) => ({
    ...ownersSet,
    setNo: 2,
  })),
  send(
    sessionEvents.setDone,
    { ...THE_CREW, ...NOT_ENTRUSTED },
    async ({ live, owner, ownersSet, latecomer }) => {
      await live.send(owner, sessionEvents.bringAlong, { userId: latecomer.id });
      return { ...ownersSet, userId: latecomer.id };
    },
  ),
  send(sessionEvents.adjust, ITS_OWNER, (scene) => ({
    ...atBench(scene),
    userId: scene.owner.id,
    adjustment: {
      skipped: true,
      extraSets: 0,
      warmsUp: false,
      chosen: null,
      editedAt: scene.world.clock.now(),
    },
  })),

  send(sessionEvents.swap, THE_CREW, (scene) => ({ ...atBench(scene), exerciseId })),
  send(sessionEvents.removeItem, ITS_OWNER, atBench),
  send(sessionEvents.addItem, ITS_OWNER, (scene) => ({
    ...inLive(scene),
    itemId: randomUUID(),
    exerciseId,
    prescription: plannedItem(exerciseId),
  })),
  send(sessionEvents.reorder, ITS_OWNER, async (scene) => ({
    ...inLive(scene),
    itemIds: (await scene.live.state()).items.map(({ id }) => id).reverse(),
  })),
  send(sessionEvents.setOneBar, ITS_OWNER, (scene) => ({ ...inLive(scene), oneBar: true })),
];
