import type { Me } from "@samebar/core/account/profile";
import type { PaidPlan } from "@samebar/core/plans/entitlement";
import { storeApi } from "../stand-ins/store/contract";
import { makeFree } from "../stand-ins/store/make-free";
import { generateWorkout } from "./workouts";
import type { Member, World } from "./world";

/** A member whose trial has just ended, without moving the clock for anyone else. */
export async function freeMember(world: World, name: string, details?: Partial<Me>) {
  const member = await world.member(name, details);
  await makeFree(world.db, member.email, world.clock.now());
  return member;
}

export const buy = (member: Member, plan: PaidPlan = "pro_monthly") =>
  member.api(storeApi.purchase, { body: { plan } });

export async function generateWorkouts(member: Member, crewId: string, count = 1): Promise<void> {
  for (let made = 0; made < count; made++) await generateWorkout(member, crewId);
}
