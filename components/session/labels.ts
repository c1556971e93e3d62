import type { Exercise } from "@samebar/core/catalogue/exercise";
import type { SessionItem } from "@samebar/core/session/state";

/** What a set was lifted as, which after a swap is not the item's exercise. */
export function exerciseOf(item: SessionItem, set: { exerciseId: string }): Exercise {
  return item.swappedFrom.find(({ id }) => id === set.exerciseId) ?? item.exercise;
}

/** "Ana", "Ana and Ben", "Ana and 3 others". */
export function listNames([first, ...others]: { name: string }[]): string {
  if (others.length > 1) return `${first?.name} and ${others.length} others`;
  return [first, ...others].map((member) => member?.name).join(" and ");
}
