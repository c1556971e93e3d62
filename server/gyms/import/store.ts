import { Refusal } from "@samebar/core/contract/refusal";
import { sql, type SQL } from "drizzle-orm";
import type { Db } from "../../db/database";
import { gyms } from "../../db/tables/gyms";
import { OSM, type ImportedGym } from "./read-gym-list";

const GYMS_PER_BATCH = 5000;

// In degrees, of which a thousandth is at most 111 m.
const SAME_SPOT = 0.0007;
const STARTER_ERROR = 0.01;
const ANOTHER_DISTRICT = 0.02;

const asTable = (batch: ImportedGym[]) => sql`
  json_to_recordset(${JSON.stringify(batch)}) as listed (
    "providerId" text, name text, "nameKey" text, address text, lat float8, lon float8, credit text)`;

const apart = sql`(point(gyms.lon, gyms.lat) <-> point(listed.lon, listed.lat))`;

/** Two lists that both count from 1 would overwrite each other, and move members to another gym. */
async function refuseClashingIds(db: Db, listed: SQL): Promise<void> {
  const { rows } = await db.execute<{ id: string; stored: string; listed: string }>(sql`
    select "providerId" as id, gyms.name as stored, listed.name as listed
    from ${listed} join gyms on provider_id = "providerId"
    where not starts_with(provider_id, ${`${OSM}:`})
      and name_key <> "nameKey" and ${apart} > ${ANOTHER_DISTRICT}
    limit 1`);
  const [clash] = rows;
  if (!clash) return;
  throw new Refusal(
    "conflict",
    `${clash.id} is “${clash.listed}” in this file, but “${clash.stored}”, somewhere else, in the database. Give this list a name of its own with --source.`,
  );
}

/** A gym known from another source takes the new id, and so is updated rather than doubled. */
const adoptTwins = (listed: SQL, now: number) => sql`
  update gyms as known set provider_id = "providerId"
  from ${listed}, lateral (
    select id from gyms
    where point(gyms.lon, gyms.lat) <@ circle(point(listed.lon, listed.lat), ${STARTER_ERROR})
      and name_key = "nameKey" and updated_at <> ${new Date(now)}
      and (approximate or ${apart} < ${SAME_SPOT})
    limit 1
  ) as twin
  where known.id = twin.id and not exists (select from gyms where provider_id = "providerId")`;

const upsert = (listed: SQL, now: number) => sql`
  insert into gyms (provider_id, name, name_key, address, lat, lon, credit, updated_at)
  select listed.*, ${new Date(now)} from ${listed}
  on conflict (provider_id) do update set
    name = excluded.name, name_key = excluded.name_key, address = excluded.address,
    lat = excluded.lat, lon = excluded.lon, credit = excluded.credit,
    updated_at = excluded.updated_at, approximate = false, added_by = null`;

/** Stores all of a list or none of it. Rows keep their ids, so members keep their gyms. */
export async function storeGyms(
  db: Db,
  list: ImportedGym[],
  now: number,
  onProgress?: (stored: number) => void,
) {
  const added = await db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('samebar:gym-import'))`);
    const before = await tx.$count(gyms);
    for (let stored = 0; stored < list.length; stored += GYMS_PER_BATCH) {
      const batch = list.slice(stored, stored + GYMS_PER_BATCH);
      const listed = asTable(batch);
      await refuseClashingIds(tx, listed);
      await tx.execute(adoptTwins(listed, now));
      await tx.execute(upsert(listed, now));
      onProgress?.(stored + batch.length);
    }
    return (await tx.$count(gyms)) - before;
  });
  // Until a vacuum, a search by name would have to look up every new row in the table.
  await db.execute(sql`vacuum analyze gyms`);
  return { added, updated: list.length - added };
}
