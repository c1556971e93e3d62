import type { SignedIn, SignedInDevice } from "@samebar/core/auth/contract";
import { Refusal } from "@samebar/core/contract/refusal";
import { DAY, HOUR } from "@samebar/core/time/durations";
import { and, desc, eq, inArray, lte, type SQL } from "drizzle-orm";
import { readMe } from "../account/me";
import type { Context } from "../context";
import { devices } from "../db/tables/auth";
import { randomToken, sha256 } from "../secrets";

/** Who is calling, as their token proves. */
export interface Caller {
  userId: string;
  deviceId: string;
}

const MAX_DEVICES = 50;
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

/** Signs a device in to the account whose code or passkey it has shown. */
export async function admitDevice(ctx: Context, userId: string, name: string): Promise<SignedIn> {
  const token = await issueToken(ctx, userId, name);
  const longestUnused = ctx.db
    .select({ id: devices.id })
    .from(devices)
    .where(eq(devices.userId, userId))
    .orderBy(desc(devices.lastSeenAt))
    .offset(MAX_DEVICES);
  await signOutDevices(ctx, inArray(devices.id, longestUnused));
  ctx.realtime.refresh([userId], ["account"]);
  return { token, me: await readMe(ctx.db, userId) };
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

export async function listDevices(ctx: Context, caller: Caller): Promise<SignedInDevice[]> {
  const mine = await ctx.db
    .select()
    .from(devices)
    .where(eq(devices.userId, caller.userId))
    .orderBy(desc(eq(devices.id, caller.deviceId)), desc(devices.lastSeenAt));
  return mine.map((device) => ({ ...device, isThisDevice: device.id === caller.deviceId }));
}

/** Revokes the tokens of the devices that meet every condition, and closes their sockets. */
export async function signOutDevices(
  ctx: Context,
  ...conditions: [SQL, ...SQL[]]
): Promise<number> {
  const revoked = await ctx.db
    .delete(devices)
    .where(and(...conditions))
    .returning({ id: devices.id });
  ctx.realtime.disconnectDevices(revoked.map(({ id }) => id));
  return revoked.length;
}

export async function signOutDevice(ctx: Context, userId: string, deviceId: string): Promise<void> {
  const revoked = await signOutDevices(ctx, eq(devices.userId, userId), eq(devices.id, deviceId));
  if (revoked === 0) throw new Refusal("not_found", "That device is already signed out.");
  ctx.realtime.refresh([userId], ["account"]);
}

export async function signOutEverywhere(ctx: Context, userId: string): Promise<void> {
  await signOutDevices(ctx, eq(devices.userId, userId));
}

export async function forgetExpiredDevices(ctx: Context): Promise<void> {
  await signOutDevices(ctx, lte(devices.lastSeenAt, ctx.clock.now() - EXPIRES_UNUSED_AFTER));
}
