import { randomBytes } from "node:crypto";
import type { Me } from "@samebar/core/account/profile";
import { signedIn, type SignedIn } from "@samebar/core/auth/contract";
import { fold } from "@samebar/core/text/fold";
import { toKg } from "@samebar/core/weights/units";
import { readMe } from "@samebar/server/account/me";
import { openAccount } from "@samebar/server/account/open-account";
import { issueToken } from "@samebar/server/auth/devices";
import type { Context } from "@samebar/server/context";
import { users } from "@samebar/server/db/tables/account";
import { eq } from "drizzle-orm";

const POUND_RACK = { barKg: toKg(45, "lb"), minPlateKg: toKg(2.5, "lb") };

/** An account with a finished profile and a token, made without the e-mail round trip. */
export async function createMember(
  ctx: Context,
  name: string,
  details: Partial<Me> = {},
): Promise<SignedIn> {
  const userId = await openAccount(
    ctx,
    details.email ?? `member-${randomBytes(5).toString("hex")}@example.com`,
  );
  await ctx.db
    .update(users)
    .set({
      hasProfile: true,
      name,
      nameKey: fold(name),
      bodyweightKg: 80,
      ...(details.unit === "lb" && POUND_RACK),
      ...details,
    })
    .where(eq(users.id, userId));
  return signedIn.parse({
    token: await issueToken(ctx, userId, "Test phone"),
    me: await readMe(ctx.db, userId),
  });
}
