import { setKey, type LoggedSet, type SetRef } from "@samebar/core/session/set";

type StoredSet = SetRef & Pick<LoggedSet, "exerciseId" | "actualKg" | "reps" | "doneAt" | "undone">;

interface Write {
  set: LoggedSet;
  /** A time in the future is stored as its arrival, which is no earlier than this. */
  earliestAt: number;
  latestAt: number;
  /** Some phone saw this write and then changed the set again. */
  replaced: boolean;
}

/** Every log and correction lifts a weight of its own, so a stored set shows which write it is. */
const isSameWrite = (a: StoredSet, b: StoredSet) =>
  setKey(a) === setKey(b) && a.actualKg === b.actualKg && a.undone === b.undone;

export type Ledger = ReturnType<typeof createLedger>;

/**
 * What members saw their phones accept, kept apart from the code under test. A set must end as one
 * of the writes that nobody replaced: there are several only where phones raced.
 */
export function createLedger() {
  const writes: Write[] = [];
  let lastKg = 20;

  function replace(seen: LoggedSet | undefined): Write | undefined {
    const replaced = writes.filter(({ set }) => seen && isSameWrite(set, seen));
    for (const write of replaced) write.replaced = true;
    return replaced[0];
  }

  return {
    unusedKg: () => (lastKg += 0.25),
    logged(set: LoggedSet, undoneBefore: LoggedSet | undefined, trueTime: number): void {
      replace(undoneBefore);
      writes.push({
        set,
        earliestAt: Math.min(set.doneAt, trueTime),
        latestAt: set.doneAt,
        replaced: false,
      });
    },
    revised(seen: LoggedSet, change: Partial<LoggedSet>): void {
      const earlier = replace(seen);
      if (!earlier) throw new Error("A phone showed a set that nobody logged");
      writes.push({ ...earlier, set: { ...seen, ...change }, replaced: false });
    },
    audit(stored: StoredSet[]) {
      const keys = new Set(writes.map(({ set }) => setKey(set)));
      const isRight = (row: StoredSet) =>
        writes.some(
          ({ set, replaced, earliestAt, latestAt }) =>
            !replaced &&
            isSameWrite(set, row) &&
            row.exerciseId === set.exerciseId &&
            row.reps === set.reps &&
            row.doneAt >= earliestAt &&
            row.doneAt <= latestAt,
        );
      const right = new Set(stored.filter(isRight).map(setKey));
      const expected = new Set(stored.map(setKey).filter((key) => keys.has(key)));
      const lostWrites = writes.filter(({ set }) => !right.has(setKey(set)));
      return {
        sets: keys.size,
        lostWrites,
        lost: keys.size - right.size,
        doubled: stored.length - expected.size,
      };
    },
  };
}
