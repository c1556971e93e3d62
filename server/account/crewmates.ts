import { listCrews } from "../crews/crews";
import type { Db } from "../db/database";

/** The member and everyone who shares a crew with them. */
export async function withCrewmates(db: Db, userId: string): Promise<string[]> {
  const members = (await listCrews(db, userId)).flatMap((crew) => crew.members);
  return [...new Set([userId, ...members.map(({ id }) => id)])];
}
