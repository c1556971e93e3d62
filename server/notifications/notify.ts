import { and, eq, inArray } from "drizzle-orm";
import type { Context } from "../context";
import { users } from "../db/tables/account";

const SWITCHES = {
  record: users.notifyRecords,
  invite: users.notifyInvites,
  session: users.notifySessions,
};

interface Notification {
  kind: keyof typeof SWITCHES;
  title: string;
  body: string;
  /** The screen that tapping it opens. */
  path: string;
}

/**
 * Pushes to those of the members who have this kind switched on. Call it after the commit.
 * Nobody waits for it, and a failed push is not repeated: it would be old news.
 */
export function notify(
  ctx: Context,
  userIds: readonly string[],
  { kind, title, body, path }: Notification,
): void {
  const { notifier, background } = ctx;
  if (!notifier) return;
  background.run("finding whom to notify", async () => {
    const willing = await ctx.db
      .select({ id: users.id })
      .from(users)
      .where(and(inArray(users.id, userIds), eq(SWITCHES[kind], true)));
    for (const { id } of willing)
      background.run("a notification", async () => notifier.send(id, title, body, path));
  });
}
