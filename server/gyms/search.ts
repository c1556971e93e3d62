import type { GymList, GymSearch } from "@samebar/core/gyms/contract";
import { gymNameKey } from "@samebar/core/gyms/lookalike";
import { sql, type SQL } from "drizzle-orm";
import { getDistance } from "geolib";
import type { Db } from "../db/database";
import { prepared } from "../db/prepared";
import { bandOf, gyms } from "../db/tables/gyms";
import { boxesAround } from "./boxes";
import { gymColumns } from "./columns";

const given = (name: string) => sql`${sql.placeholder(name)}::float8`;
const [south, west, north, east] = [given("south"), given("west"), given("north"), given("east")];
const center = sql`point(${given("lon")}, ${given("lat")})`;
// A subquery hides the number from the planner, which would otherwise plan anew for every search.
const pageSize = sql`(select ${sql.placeholder("limit")}::int)`;

const inBox = sql`point(lon, lat) <@ box(point(${west}, ${south}), point(${east}, ${north}))`;

/** The cosine of the arc to the centre, which ranks gyms as geolib does. */
const closeness = sql`(select sind(${given("lat")})) * sin(radians(lat))
  + (select cosd(${given("lat")})) * cos(radians(lat)) * cos(radians(lon - ${given("lon")}))`;

/** A page and one more, which tells whether there are more. */
const nearestAmong = (name: string, candidates: SQL) =>
  prepared(name, (db) =>
    db.select(gymColumns).from(gyms).where(sql`id = any(array(
      select id from gyms where ${candidates} order by ${closeness} desc, id limit ${pageSize} + 1))`),
  );

// The index ranks by degrees, and a degree of longitude is shorter by the cosine of the latitude.
// So the truly nearest lie within the degrees that a page reaches, divided by that cosine.
const nearestOfAll = nearestAmong(
  "nearest-gyms",
  sql`${inBox} and point(lon, lat) <@ circle(${center}, coalesce(
    (select point(lon, lat) <-> ${center} from gyms where ${inBox} order by 1 offset ${pageSize} limit 1)
      / nullif(least(cosd(${south}), cosd(${north})), 0),
    'infinity'))`,
);

// A rare name fills no page, so every name in the area is tried, in an index that holds them.
const nearestByName = nearestAmong(
  "nearest-gyms-by-name",
  sql`${bandOf(sql`lat`)} = any(array(select generate_series(${bandOf(south)}, ${bandOf(north)})))
    and lon between ${west} and ${east} and strpos(name_key, ${sql.placeholder("nameKey")}) > 0`,
);

export async function searchGyms(db: Db, viewerId: string, search: GymSearch): Promise<GymList> {
  const { limit, radiusMeters } = search;
  const nameKey = gymNameKey(search.name);
  const nearest = nameKey ? nearestByName : nearestOfAll;
  const found = await Promise.all(
    boxesAround(search).map((box) => nearest(db, { ...box, viewerId, nameKey, limit })),
  );
  const inside = found
    .flat()
    .map((gym) => ({ ...gym, distanceMeters: getDistance(search.center, gym) }))
    .filter(({ distanceMeters }) => distanceMeters <= radiusMeters)
    .sort((a, b) => a.distanceMeters - b.distanceMeters || (a.id < b.id ? -1 : 1));
  return { gyms: inside.slice(0, limit), hasMore: inside.length > limit };
}
