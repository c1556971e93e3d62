import { sql } from "drizzle-orm";
import { gyms, homeGyms } from "../db/tables/gyms";
import { noBlockBetween } from "../people/blocks";

export const viewerId = sql.placeholder("viewerId");

/** A gym as `viewerId` sees it. The count leaves out whom the list would, so that a block stays private. */
export const gymColumns = {
  id: gyms.id,
  name: gyms.name,
  address: gyms.address,
  lat: gyms.lat,
  lon: gyms.lon,
  credit: gyms.credit,
  approximate: gyms.approximate,
  memberCount: sql<number>`(
    select count(*)::int from ${homeGyms} as home
    where home.gym_id = gyms.id and ${noBlockBetween(viewerId, sql`home.user_id`)})`,
};
