import type { Me } from "@samebar/core/account/profile";
import { eq } from "drizzle-orm";
import { onlyRow, type Db } from "../db/database";
import { users } from "../db/tables/account";

export async function readMe(db: Db, userId: string): Promise<Me> {
  return onlyRow(await db.select().from(users).where(eq(users.id, userId)));
}
