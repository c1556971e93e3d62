import type { AccountChanges, Profile } from "@samebar/core/account/profile";
import { fold } from "@samebar/core/text/fold";
import { eq } from "drizzle-orm";
import type { Context } from "../context";
import { users } from "../db/tables/account";
import { recordWeighIn } from "../records/weigh-ins";
import { tellCrewmates } from "./crewmates";
import { requireTimeZone } from "./time-zone";

/** Crewmates see the name, and the targets that follow from the rest. */
const NOTICED_BY_CREW = [
  "name",
  "unit",
  "barKg",
  "minPlateKg",
  "bodyweightKg",
  "warmUpSets",
] as const;

export function setUpProfile(ctx: Context, userId: string, profile: Profile): Promise<void> {
  return updateAccount(ctx, userId, { ...profile, hasProfile: true });
}

export async function updateAccount(
  ctx: Context,
  userId: string,
  changes: AccountChanges & { hasProfile?: true },
): Promise<void> {
  const { name, bodyweightKg, timeZone } = changes;
  if (Object.keys(changes).length === 0) return;
  if (timeZone !== undefined) requireTimeZone(timeZone);

  await ctx.db.transaction(async (tx) => {
    await tx
      .update(users)
      .set({ ...changes, nameKey: name && fold(name) })
      .where(eq(users.id, userId));
    if (bodyweightKg) await recordWeighIn(tx, userId, bodyweightKg, ctx.clock.now());
  });

  ctx.realtime.refresh([userId], timeZone ? ["account", "history", "plan"] : ["account"]);
  if (NOTICED_BY_CREW.some((field) => field in changes))
    await tellCrewmates(ctx, userId, ["crews", "sessions", "history", "records"]);
}
