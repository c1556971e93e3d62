import { findInCatalogue } from "../catalogue/catalogue";
import type { Exercise } from "../catalogue/exercise";
import { setKey, type LoggedSet } from "../session/set";
import { volumeKg } from "../weights/load";
import type { SessionLog } from "./session-log";

/** A member's sets of one exercise. The same exercise twice in a workout makes two. */
export interface Block {
  key: string;
  exercise: Exercise;
  /** Warm-ups first. */
  sets: LoggedSet[];
}

/** One member's part in a session. */
export interface Part {
  /** In the order in which they were begun. */
  blocks: Block[];
  volumeKg: number;
  sets: number;
  reps: number;
  records: { set: LoggedSet; exercise: Exercise }[];
}

export const workingSets = (sets: readonly LoggedSet[]) => sets.filter((set) => !set.warmUp);

function blocksOf(log: SessionLog, sets: LoggedSet[]): Block[] {
  const blocks = new Map<string, Block>();
  for (const set of [...sets].sort((one, other) => one.doneAt - other.doneAt)) {
    // A live session no longer names the exercise of an item that the host has removed.
    const exercise =
      findInCatalogue(set.exerciseId) ?? log.exercises.find(({ id }) => id === set.exerciseId);
    const key = `${set.itemId}/${set.exerciseId}`;
    if (exercise) blocks.set(key, { key, exercise, sets: [...(blocks.get(key)?.sets ?? []), set] });
  }
  for (const block of blocks.values()) {
    block.sets.sort((one, other) => +other.warmUp - +one.warmUp || one.setNo - other.setNo);
  }
  return [...blocks.values()];
}

export function partOf(log: SessionLog, userId: string): Part {
  const sets = log.sets.filter((set) => set.userId === userId);
  const blocks = blocksOf(log, sets);
  return {
    blocks,
    volumeKg: volumeKg(sets),
    sets: workingSets(sets).length,
    reps: workingSets(sets).reduce((sum, set) => sum + set.reps, 0),
    records: blocks
      .flatMap(({ exercise, sets }) => sets.map((set) => ({ set, exercise })))
      .filter(({ set }) => log.recordSets.includes(setKey(set))),
  };
}
