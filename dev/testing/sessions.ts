import type { ClientEvent, PayloadOf, ReplyOf } from "@samebar/core/contract/event";
import { sessionsApi } from "@samebar/core/session/contract";
import { sessionEvents, type SetReport } from "@samebar/core/session/events";
import { assignmentOf, findMember, isOpen } from "@samebar/core/session/state";
import { viewSession } from "@samebar/core/session/view";
import type { LiveSocket } from "../../data/socket";
import { makeWorkout, type ItemSketch } from "./workouts";
import type { Member, World } from "./world";

type SentSet = PayloadOf<typeof sessionEvents.setDone>;
/** `item` is a position in the workout, and the first if left out. */
type SetSketch = Partial<SetReport> & { item?: number };

export type TestSession = ReturnType<typeof driveSession>;

/** Drives a session over real sockets, one for each member who acts. */
export function driveSession(
  world: Pick<World, "clock" | "finishPendingWork">,
  sessionId: string,
  host: Member,
) {
  const sockets = new Map<string, Promise<LiveSocket>>();

  function socketOf(member: Member): Promise<LiveSocket> {
    const socket = sockets.get(member.id) ?? member.connect();
    sockets.set(member.id, socket);
    return socket;
  }

  async function send<E extends ClientEvent>(
    member: Member,
    event: E,
    payload: Partial<PayloadOf<E>> = {},
  ): Promise<ReplyOf<E>> {
    return (await socketOf(member)).send(event, { sessionId, ...payload } as PayloadOf<E>);
  }

  const state = async (member = host) => (await send(member, sessionEvents.follow)).state;

  async function report(sender: Member, set: SentSet): Promise<SentSet> {
    await send(sender, sessionEvents.setDone, set);
    return set;
  }

  const correct = (sender: Member, set: SentSet, change: Partial<SetReport>) =>
    report(sender, {
      ...set,
      editedAt: Math.max(world.clock.now(), (set.editedAt ?? 0) + 1),
      ...change,
    });

  return {
    id: sessionId,
    host,
    socketOf,
    send,
    state,
    correct,
    undo: (sender: Member, set: SentSet) => correct(sender, set, { undone: true }),
    join: (member: Member) => send(member, sessionEvents.join),
    start: () => send(host, sessionEvents.start),
    async view(member = host) {
      const snapshot = await send(member, sessionEvents.follow);
      return viewSession(snapshot.state, { ...snapshot, userId: member.id, connected: true });
    },
    /** Logs the next working set as prescribed, but for what `sketch` says. Resolves to what was sent. */
    async log(sender: Member, { item: position = 0, ...sketch }: SetSketch = {}): Promise<SentSet> {
      const session = await state(sender);
      const [item, lifter] = [
        session.items[position],
        findMember(session, sketch.userId ?? sender.id),
      ];
      if (!item || !lifter) throw new Error("The session has no such item or member");
      const { userId } = lifter;
      const done = session.sets.filter(
        (set) =>
          set.userId === userId && set.itemId === item.id && set.warmUp === Boolean(sketch.warmUp),
      );
      const { targetKg } = assignmentOf(lifter, item.id);
      return report(sender, {
        ...{
          sessionId,
          userId,
          itemId: item.id,
          exerciseId: item.exercise.id,
          setNo: done.length + 1,
        },
        ...{ targetKg, actualKg: targetKg ?? 60, reps: item.reps, doneAt: world.clock.now() },
        ...sketch,
      });
    },
    /** Ends it, unless its last set has, and waits for records and totals to catch up. */
    async end(): Promise<void> {
      await world.finishPendingWork();
      if (isOpen(await state())) await send(host, sessionEvents.end);
      await world.finishPendingWork();
    },
    async disconnect(): Promise<void> {
      for (const socket of await Promise.all(sockets.values())) socket.close();
      sockets.clear();
    },
  };
}

/** A lobby that the first member hosts. The others are ticked as attending and have not joined. */
export async function openLobby(
  world: World,
  crewId: string,
  members: Member[],
  items?: ItemSketch[],
): Promise<TestSession> {
  const [host] = members;
  if (!host) throw new Error("A session needs a host");
  const workout = await makeWorkout(host, crewId, items);
  const { sessionId } = await host.api(sessionsApi.openLobby, {
    params: { crewId },
    body: { workoutId: workout.id, attendeeIds: members.map(({ id }) => id) },
  });
  return driveSession(world, sessionId, host);
}

/** A live session that the first member hosts and all have joined. */
export async function startSession(
  world: World,
  crewId: string,
  members: Member[],
  items?: ItemSketch[],
): Promise<TestSession> {
  const session = await openLobby(world, crewId, members, items);
  for (const member of members) await session.join(member);
  await session.start();
  return session;
}
