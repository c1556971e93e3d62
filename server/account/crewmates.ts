import type { Topic } from "@samebar/core/contract/endpoint";
import type { Context } from "../context";
import { listCrews } from "../crews/crews";
import type { Db } from "../db/database";
import { refreshInSessions } from "../session/crew-changes";

/** The member and everyone who shares a crew with them. */
export async function withCrewmates(db: Db, userId: string): Promise<string[]> {
  const members = (await listCrews(db, userId)).flatMap((crew) => crew.members);
  return [...new Set([userId, ...members.map(({ id }) => id)])];
}

/** Call once a change to a member's name, or to what their targets follow from, is committed. */
export async function tellCrewmates(
  ctx: Context,
  userId: string,
  alsoChanged: readonly Topic[] = [],
): Promise<void> {
  await refreshInSessions(ctx, userId);
  ctx.realtime.refresh(await withCrewmates(ctx.db, userId), ["workouts", ...alsoChanged]);
}
