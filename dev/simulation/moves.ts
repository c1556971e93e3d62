import { sessionEvents } from "@samebar/core/session/events";
import { findSet } from "@samebar/core/session/set";
import { HOUR, SECOND } from "@samebar/core/time/durations";
import { userRoom } from "@samebar/server/realtime/realtime";
import { sessionRoom } from "@samebar/server/session/room";
import type { ShownSession } from "../../data/session/shown";
import type { Dice } from "../dice";
import type { Phone } from "../testing/phone";
import type { World } from "../testing/world";
import type { Ledger } from "./ledger";

export const EXERCISE_IDS = [
  "barbell-bench-press",
  "pull-up",
  "dumbbell-bench-press",
  "barbell-row",
];

export interface Turn extends ShownSession {
  world: World;
  dice: Dice;
  ledger: Ledger;
  phone: Phone;
  /** Lets a request run on while later turns are taken. The server may refuse it. */
  race: (request: Promise<unknown>) => void;
}

type Move = (turn: Turn) => unknown;

/** A row that this phone may log for, mostly in the exercise that its member is at. */
function someRow({ dice, view }: Turn) {
  const mine = view.exercises.filter(({ item }) => item.id === view.myItemId);
  const exercises = dice.oneIn(4) || mine.length === 0 ? view.exercises : mine;
  const rows = exercises.flatMap(({ item, rows }) =>
    rows.map((row) => ({ ...row, itemId: item.id })),
  );
  return dice.pick(rows.filter((row) => row.mayLog));
}

function someSet({ dice, view }: Turn) {
  const rows = view.exercises.flatMap((exercise) => exercise.rows).filter((row) => row.mayLog);
  return dice.pick(rows.flatMap((row) => [...row.warmUps, ...row.sets]));
}

const log: Move = (turn) => {
  const { world, phone, ledger, state, dice } = turn;
  const [planned, isDoubleTap] = [someRow(turn)?.nextSet, dice.oneIn(5)];
  if (!planned) return;
  const trueTime = world.clock.now();
  const tap = () =>
    phone.sessions.logSet(state.id, planned, { actualKg: ledger.unusedKg(), reps: planned.reps });
  const set = tap();
  if (!set) throw new Error("A phone would not log the set that it offered");
  ledger.logged(set, findSet(state.sets, planned), trueTime);
  if (isDoubleTap) tap();
};

const correct: Move = (turn) => {
  const [set, change] = [
    someSet(turn),
    { actualKg: turn.ledger.unusedKg(), reps: turn.dice.between(1, 15) },
  ];
  if (!set) return;
  turn.phone.sessions.correctSet(turn.state.id, set, change);
  turn.ledger.revised(set, change);
};

const undo: Move = (turn) => {
  const set = someSet(turn);
  if (!set) return;
  turn.phone.sessions.undoSet(turn.state.id, set);
  turn.ledger.revised(set, { undone: true });
};

const adjust: Move = (turn) => {
  const row = someRow(turn);
  const change = turn.dice.pick([{ skipped: !row?.skipped }, { extraSets: 1 }, { warmsUp: true }]);
  if (row && change) turn.phone.sessions.adjust(turn.state.id, row, change);
};

const changeWorkout: Move = ({ phone: { sessions }, state, dice, race }) => {
  const sessionId = state.id;
  const [item, exerciseId] = [dice.pick(state.items), dice.pick(EXERCISE_IDS)];
  if (!item || !exerciseId) return;
  const itemIds = state.items.map(({ id }) => id).reverse();
  const request = dice.pick([
    () => sessions.send(sessionEvents.swap, { sessionId, itemId: item.id, exerciseId }),
    () => sessions.send(sessionEvents.reorder, { sessionId, itemIds }),
    () => sessions.send(sessionEvents.addItem, { sessionId, exerciseId, prescription: item }),
    () => sessions.send(sessionEvents.removeItem, { sessionId, itemId: item.id }),
    () => sessions.send(sessionEvents.setOneBar, { sessionId, oneBar: !state.oneBar }),
  ]);
  if (request) race(request());
};

/** As when one server's broadcasts fail to reach another. */
const missBroadcasts: Move = ({ world, phone, state }) =>
  world.ctx.realtime.io.in(userRoom(phone.account.userId)).socketsLeave(sessionRoom(state.id));

const setClockWrong: Move = ({ phone, dice }) =>
  (phone.faults.clockAheadMs = dice.pick([-HOUR, -2 * SECOND, 0, 2 * SECOND, HOUR]) ?? 0);

const deafened = new WeakSet<Phone>();

const loseAcknowledgements: Move = ({ phone }) => {
  deafened.add(phone);
  phone.link.loseReplies();
};

/** Leaves a whole link alone, since a reconnect would hide a change that the phone had missed. */
export function mendLink(phone: Phone): void {
  if (deafened.delete(phone)) phone.link.cut();
  phone.link.restore();
}

const weighted: [weight: number, move: Move][] = [
  [16, log],
  [3, correct],
  [3, undo],
  [2, adjust],
  [6, changeWorkout],
  [1, ({ phone, state }) => phone.sessions.leave(state.id)],
  [3, ({ phone, state, race }) => race(phone.sessions.join(state.id))],
  [2, ({ phone }) => phone.link.cut()],
  [2, loseAcknowledgements],
  [8, ({ phone }) => mendLink(phone)],
  [2, ({ phone }) => phone.restart()],
  [1, missBroadcasts],
  [2, setClockWrong],
];

/** Everything that a member or their phone may do, each as often as it is likely. */
export const MOVES = weighted.flatMap(([weight, move]) => Array<Move>(weight).fill(move));
