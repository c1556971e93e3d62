import { recordMessage } from "@samebar/core/records/describe";
import { sql } from "drizzle-orm";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { users } from "../db/tables/account";
import { announceTotals, rebuildTotals } from "../history/totals";
import { notify } from "../notifications/notify";
import { announceRecords } from "../session/record-sets";
import { updateStandings } from "./standings";
import { staleLiftsOf, takeUnsettled } from "./unsettled-sets";

async function settle(tx: Db, userIds: string[]) {
  const members = await tx
    .select({ id: users.id, unit: users.unit })
    .from(users)
    .where(sql`${users.id} = any(${sql.param(userIds)})`)
    .for("no key update", { skipLocked: true });
  const lockedIds = members.map(({ id }) => id);
  const taken = await takeUnsettled(tx, lockedIds);
  const changes = await updateStandings(tx, staleLiftsOf(taken));

  const open = new Set(taken.filter((set) => set.session === "open").map((set) => set.sessionId));
  const totalled = [...taken, ...changes.changedIn].filter(({ sessionId }) => !open.has(sessionId));
  await rebuildTotals(tx, totalled);
  return { members, taken, totalled, ...changes };
}

/** Settles those of these members whom no other server is settling. Resolves to the number of sets. */
export async function settleMembers(ctx: Context, userIds: string[]): Promise<number> {
  const { members, taken, totalled, updated, gained, changedIn } = await ctx.db.transaction((tx) =>
    settle(tx, userIds),
  );

  const affected = new Set([...updated, ...changedIn, ...totalled].map(({ userId }) => userId));
  ctx.realtime.refresh([...affected], ["records"]);

  // An older set that inherits a record, when another is corrected, is no news.
  const takenIds = new Set(taken.map(({ id }) => id));
  const news = gained.filter(
    ({ set }) => set.session !== "imported" && (takenIds.has(set.id) || !set.settled),
  );
  for (const { id, unit } of members) {
    for (const found of news.filter(({ set }) => set.userId === id)) {
      notify(ctx, [id], { kind: "record", ...recordMessage(found, found.set.exercise, unit) });
    }
  }
  await announceTotals(ctx, totalled);
  for (const sessionId of new Set(changedIn.map((change) => change.sessionId))) {
    await announceRecords(ctx, sessionId);
  }
  return taken.length;
}
