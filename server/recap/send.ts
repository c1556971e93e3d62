import { and, eq } from "drizzle-orm";
import { users } from "../db/tables/account";
import { recaps } from "../db/tables/recap";
import { job } from "../jobs/job";
import { weekOf } from "../leaderboards/weeks";
import { sha256 } from "../secrets";
import { readRecap } from "./recap";
import { recapMail } from "./recap-mail";
import { unsubscribePath } from "./unsubscribe";
import { wordRecap } from "./wording";

interface DueRecap {
  userId: string;
  timeZone: string;
  /** The Monday 00:00 at which the week to report ended. */
  weekEnd: number;
}

export const sendRecap = job<DueRecap>("send-recap", async (ctx, { userId, timeZone, weekEnd }) => {
  const [member] = await ctx.db
    .select({
      email: users.email,
      name: users.name,
      unit: users.unit,
      token: recaps.unsubscribeToken,
    })
    .from(users)
    .innerJoin(recaps, eq(recaps.userId, users.id))
    .where(and(eq(users.id, userId), eq(users.recapOptIn, true)));
  // They opted out, or left, while the recap was waiting.
  if (!member) return;

  const week = weekOf(weekEnd, timeZone, 1);
  const recap = await readRecap(ctx.db, userId, week, weekOf(weekEnd, timeZone, 2));
  const { publicUrl } = ctx.settings;
  await ctx.mailer.sendInBulk({
    ...recapMail(
      { ...member, unsubscribeUrl: publicUrl + unsubscribePath(member.token) },
      wordRecap(recap, { unit: member.unit, week, timeZone }),
    ),
    // A server that dies just after sending leaves the job to run again. By this id a mailbox
    // can tell that it already has the message.
    messageId: `<${sha256(`${userId} ${weekEnd}`)}@${new URL(publicUrl).hostname}>`,
  });
});
