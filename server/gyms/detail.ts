import { Refusal } from "@samebar/core/contract/refusal";
import type { GymDetail } from "@samebar/core/gyms/contract";
import { and, desc, eq, isNull, sql } from "drizzle-orm";
import type { Db } from "../db/database";
import { prepared } from "../db/prepared";
import { users } from "../db/tables/account";
import { gyms, homeGyms } from "../db/tables/gyms";
import { noBlockBetween } from "../people/blocks";
import { gymColumns, viewerId } from "./columns";

const MEMBERS_SHOWN = 200;

export const noSuchGym = () => new Refusal("not_found", "This gym is no longer listed.");

const gymById = prepared("gym", (db) =>
  db
    .select({ ...gymColumns, addedBy: gyms.addedBy })
    .from(gyms)
    .where(eq(gyms.id, sql.placeholder("gymId"))),
);

const membersOfGym = prepared("gym-members", (db) =>
  db
    .select({ id: users.id, name: users.name })
    .from(homeGyms)
    .innerJoin(users, eq(users.id, homeGyms.userId))
    .where(
      and(
        eq(homeGyms.gymId, sql.placeholder("gymId")),
        isNull(users.closedAt),
        noBlockBetween(viewerId, users.id),
      ),
    )
    .orderBy(desc(eq(users.id, viewerId)), desc(homeGyms.chosenAt))
    .limit(MEMBERS_SHOWN),
);

export async function readGym(db: Db, userId: string, gymId: string): Promise<GymDetail> {
  const values = { viewerId: userId, gymId };
  const [[gym], members] = await Promise.all([gymById(db, values), membersOfGym(db, values)]);
  if (!gym) throw noSuchGym();
  return {
    ...gym,
    members,
    isMine: members.some(({ id }) => id === userId),
    mayRemove: gym.addedBy === userId && members.every(({ id }) => id === userId),
  };
}
