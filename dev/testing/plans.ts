import type { Me } from "@samebar/core/account/profile";
import type { PaidPlan } from "@samebar/core/plans/entitlement";
import { TRIAL_DAYS } from "@samebar/core/plans/timeline";
import { DAY } from "@samebar/core/time/durations";
import { workoutsApi } from "@samebar/core/workouts/contract";
import { users } from "@samebar/server/db/tables/account";
import { eq } from "drizzle-orm";
import { storeApi } from "../stand-ins/store/contract";
import type { Member, World } from "./world";

/** A member whose trial has just ended, without moving the clock for anyone else. */
export async function freeMember(world: World, name: string, details?: Partial<Me>) {
  const member = await world.member(name, details);
  const createdAt = world.clock.now() - TRIAL_DAYS * DAY;
  await world.db.update(users).set({ createdAt }).where(eq(users.id, member.id));
  return member;
}

export const buy = (member: Member, plan: PaidPlan = "pro_monthly") =>
  member.api(storeApi.purchase, { body: { plan } });

export async function generateWorkouts(member: Member, crewId: string, count = 1): Promise<void> {
  for (let made = 0; made < count; made++) {
    await member.api(workoutsApi.generate, {
      params: { crewId },
      body: { split: "push", attendeeIds: [member.id] },
    });
  }
}
