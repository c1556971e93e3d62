import { recordsApi } from "@samebar/core/records/contract";
import type { Member, World } from "./world";

export const BENCH = "barbell-bench-press";

/** In kg, by exercise id. For a bodyweight lift, give the weight added. */
export async function enterOneRepMaxes(
  member: Pick<Member, "api">,
  byExercise: Record<string, number>,
): Promise<void> {
  const lifts = Object.entries(byExercise).map(([exerciseId, actualKg]) => ({
    exerciseId,
    actualKg,
    reps: 1,
  }));
  await member.api(recordsApi.enterOneRepMaxes, { body: { lifts } });
}

/** A new crew from names and bench 1RMs, owned by the first. */
export async function benchCrew(world: World, benchKgByName: Record<string, number | null>) {
  const members: Member[] = [];
  for (const [name, benchKg] of Object.entries(benchKgByName)) {
    const member = await world.member(name);
    if (benchKg !== null) await enterOneRepMaxes(member, { [BENCH]: benchKg });
    members.push(member);
  }
  const [owner, ...others] = members;
  if (!owner) throw new Error("A crew needs an owner");
  return { crewId: await world.crew(owner, ...others), members };
}
