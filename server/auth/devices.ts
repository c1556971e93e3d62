import { Refusal } from "@samebar/core/contract/refusal";
import { DAY, HOUR } from "@samebar/core/time/durations";
import { eq, lte, type SQL } from "drizzle-orm";
import type { Context } from "../context";
import { devices } from "../db/tables/auth";
import { deviceRoom } from "../realtime/realtime";
import { randomToken, sha256 } from "../secrets";

/** Who is calling, as their token proves. */
export interface Caller {
  userId: string;
  deviceId: string;
}

const EXPIRES_UNUSED_AFTER = 180 * DAY;
const LAST_SEEN_PRECISION = HOUR;

export async function issueToken(
  ctx: Context,
  userId: string,
  deviceName: string,
): Promise<string> {
  const token = randomToken();
  const now = ctx.clock.now();
  await ctx.db.insert(devices).values({
    userId,
    name: deviceName,
    tokenHash: sha256(token),
    createdAt: now,
    lastSeenAt: now,
  });
  return token;
}

// Every request runs this, so it is prepared once and skips the query builder.
async function findDevice(ctx: Context, token: string) {
  const { rows } = await ctx.pool.query<Caller & { lastSeenAt: Date }>({
    name: "find-device",
    text: `select id as "deviceId", user_id as "userId", last_seen_at as "lastSeenAt" from devices where token_hash = $1`,
    values: [sha256(token)],
  });
  return rows[0];
}

export async function identify(ctx: Context, token: unknown): Promise<Caller> {
  const device = typeof token === "string" ? await findDevice(ctx, token) : undefined;
  const now = ctx.clock.now();
  const unusedFor = now - (device?.lastSeenAt.getTime() ?? 0);
  if (!device || unusedFor >= EXPIRES_UNUSED_AFTER)
    throw new Refusal("signed_out", "Sign in to continue.");

  const { userId, deviceId } = device;
  if (unusedFor > LAST_SEEN_PRECISION)
    await ctx.db.update(devices).set({ lastSeenAt: now }).where(eq(devices.id, deviceId));
  return { userId, deviceId };
}

/** Revokes the matching devices' tokens and closes their sockets. */
export async function signOutDevices(ctx: Context, which: SQL): Promise<void> {
  const revoked = await ctx.db.delete(devices).where(which).returning({ id: devices.id });
  for (const { id } of revoked) ctx.realtime.io.in(deviceRoom(id)).disconnectSockets(true);
}

export function forgetExpiredDevices(ctx: Context): Promise<void> {
  return signOutDevices(ctx, lte(devices.lastSeenAt, ctx.clock.now() - EXPIRES_UNUSED_AFTER));
}
