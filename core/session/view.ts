import { memberTargetKg, setsToCome, type PlannedSet } from "./next-set";
import { currentItem, plannedSets, setsOf } from "./progress";
import { setKey, type LoggedSet } from "./set";
import {
  assignmentOf,
  findMember,
  isPresent,
  type Adjustment,
  type SessionItem,
  type SessionMember,
  type SessionState,
} from "./state";
import { turnsToCome } from "./turns";

interface Viewer {
  userId: string;
  bodyweightKg: number | null;
  connected: boolean;
}

/** One member's row in one exercise. */
export interface LifterRow
  extends
    Pick<SessionMember, "userId" | "name" | "rack" | "presence" | "broughtAlong">,
    Pick<Adjustment, "skipped" | "warmsUp" | "extraSets"> {
  /** The viewer may log and correct this member's sets. */
  mayLog: boolean;
  targetKg: number | null;
  plannedSets: number;
  /** Working sets that stand, by set number. */
  sets: LoggedSet[];
  warmUps: LoggedSet[];
  recordSetNos: number[];
  /** Empty once they have finished or skipped the exercise. */
  toCome: PlannedSet[];
  nextSet: PlannedSet | null;
}

export interface ExerciseView {
  item: SessionItem;
  /** In lifting order: those present, and those who left after lifting it. */
  rows: LifterRow[];
  /** Null once nobody is waited for. */
  nextUpId: string | null;
}

export interface SessionView {
  exercises: ExerciseView[];
  /** The first exercise that someone who is waited for has not finished. */
  currentItemId: string | null;
  /** The first exercise that the viewer has not finished. */
  myItemId: string | null;
}

function rowOf(
  state: SessionState,
  member: SessionMember,
  item: SessionItem,
  viewer: Viewer,
): LifterRow {
  const { userId, name, rack, presence, broughtAlong } = member;
  const { skipped, warmsUp, extraSets } = assignmentOf(member, item.id).adjustment;
  const isViewer = userId === viewer.userId;
  const targetKg = memberTargetKg(state, member, item, isViewer ? viewer.bodyweightKg : null);
  const toCome = setsToCome(state, member, item, targetKg);
  const done = setsOf(state, userId, item.id);
  const sets = done.filter((set) => !set.warmUp);
  const records = sets.filter((set) => member.recordSets.includes(setKey(set)));
  return {
    userId,
    name,
    rack,
    presence,
    broughtAlong,
    skipped,
    warmsUp,
    extraSets,
    mayLog: isViewer || (member.crewMayLog && isPresent(findMember(state, viewer.userId))),
    targetKg,
    plannedSets: Math.max(plannedSets(member, item), sets.at(-1)?.setNo ?? 0),
    sets,
    warmUps: done.filter((set) => set.warmUp),
    recordSetNos: records.map((set) => set.setNo),
    toCome,
    nextSet: toCome[0] ?? null,
  };
}

export interface ViewedSession {
  state: SessionState;
  viewer: Viewer;
  view: SessionView;
}

/** The sets that differ from those of `earlier`. Null if anything else has changed too. */
function setsChangedSince(earlier: ViewedSession, state: SessionState, viewer: Viewer) {
  const { items, members, sets } = earlier.state;
  if (viewer !== earlier.viewer || state.items !== items || state.members !== members) return null;
  return [
    ...state.sets.filter((set, at) => set !== sets[at]),
    ...sets.filter((set, at) => set !== state.sets[at]),
  ];
}

/** Works out everything that a phone shows of a session. `earlier` only saves work. */
export function viewSession(
  state: SessionState,
  viewer: Viewer,
  earlier?: ViewedSession,
): SessionView {
  const present = state.members.filter(isPresent);
  const me = present.filter((member) => member.userId === viewer.userId);
  // Offline, a phone waits only for those whose sets it logs itself.
  const waitedFor = present.filter(
    (member) => viewer.connected || member.userId === viewer.userId || member.broughtAlong,
  );

  const changed = earlier && setsChangedSince(earlier, state, viewer);

  function viewExercise(item: SessionItem, position: number): ExerciseView {
    const known = changed ? earlier.view.exercises[position] : undefined;
    const touchedIds = (changed ?? [])
      .filter((set) => set.itemId === item.id || set.exerciseId === item.exercise.id)
      .map((set) => set.userId);
    if (known && touchedIds.length === 0) return known;

    const untouchedRow = ({ userId }: SessionMember) =>
      known?.rows.find((row) => row.userId === userId && !touchedIds.includes(userId));
    const placeOf = (member: SessionMember) =>
      assignmentOf(member, item.id).place ?? state.members.length;
    const rows = state.members
      .filter((member) => member.presence !== "invited")
      .sort((a, b) => placeOf(a) - placeOf(b))
      .map((member) => untouchedRow(member) ?? rowOf(state, member, item, viewer))
      .filter((row) => isPresent(row) || row.sets.length > 0);
    const waiting = rows.filter((row) => waitedFor.some(({ userId }) => userId === row.userId));
    return { item, rows, nextUpId: turnsToCome(waiting)[0]?.row.userId ?? null };
  }

  return {
    exercises: state.items.map(viewExercise),
    currentItemId: currentItem(state, waitedFor)?.id ?? null,
    myItemId: currentItem(state, me)?.id ?? null,
  };
}
