import type { SetRef } from "./set";
import type { LifterRow } from "./view";

type Numbered = Pick<SetRef, "setNo" | "warmUp">;

export function setName({ setNo, warmUp }: Numbered): string {
  return `${warmUp ? "Warm-up" : "Set"} ${setNo}`;
}

/** "Set 2 of 5", "Warm-up 1 of 3". */
export function setPlace(set: Numbered, row: LifterRow): string {
  const warmUps = row.warmUps.length + row.toCome.filter(({ warmUp }) => warmUp).length;
  return `${setName(set)} of ${set.warmUp ? warmUps : row.plannedSets}`;
}
