import type { Choices } from "@samebar/core/workouts/choices";
import { workoutsApi } from "@samebar/core/workouts/contract";
import type { PlannedItem, Workout, WorkoutItem } from "@samebar/core/workouts/workout";
import type { Member } from "./world";

/** An exercise id alone stands for 3 × 5 at 75% with 90 s of rest. */
export type ItemSketch = string | (Partial<PlannedItem> & { exerciseId: string });

export function plannedItem(sketch: ItemSketch): PlannedItem {
  const given = typeof sketch === "string" ? { exerciseId: sketch } : sketch;
  return { sets: 3, reps: 5, pct1rm: 0.75, restSec: 90, ...given };
}

/** A draft of `member`'s with just these items. It spends no generation. */
export function makeWorkout(
  member: Pick<Member, "api">,
  crewId: string,
  items: ItemSketch[] = ["barbell-bench-press", "barbell-row", "barbell-back-squat"],
): Promise<Workout> {
  return member.api(workoutsApi.build, {
    params: { crewId },
    body: { items: items.map(plannedItem) },
  });
}

/** Asks for a Push workout that `member` attends, but for what `chosen` says. */
export function generateWorkout(
  member: Member,
  crewId: string,
  chosen?: Partial<Choices>,
): Promise<Workout> {
  return member.api(workoutsApi.generate, {
    params: { crewId },
    body: { split: "push", attendeeIds: [member.id], ...chosen },
  });
}

export const exerciseIdsOf = ({ items }: { items: WorkoutItem[] }) =>
  items.map(({ exercise }) => exercise.id);

export function itemAt<Item>({ items }: { items: Item[] }, position: number): Item {
  const item = items[position];
  if (!item) throw new Error(`The workout has no item ${position}`);
  return item;
}
