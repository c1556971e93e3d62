import type { Area } from "@samebar/core/gyms/area";
import type { GymList, GymSearch } from "@samebar/core/gyms/contract";
import { gymNameKey } from "@samebar/core/gyms/lookalike";
import { sql } from "drizzle-orm";
import { getBoundsOfDistance, getDistance } from "geolib";
import type { Db } from "../db/database";
import { prepared } from "../db/prepared";
import { gyms } from "../db/tables/gyms";
import { gymColumns } from "./columns";

const point = (lon: string, lat: string) =>
  sql`point(${sql.placeholder(lon)}, ${sql.placeholder(lat)})`;

const gymsInBox = prepared("gyms-in-box", (db) =>
  db
    .select(gymColumns)
    .from(gyms)
    .where(
      sql`point(lon, lat) <@ box(${point("west", "south")}, ${point("east", "north")})
        and strpos(${gyms.nameKey}, ${sql.placeholder("nameKey")}) > 0`,
    )
    .orderBy(sql`point(lon, lat) <-> ${point("lon", "lat")}`)
    .limit(sql.placeholder("most")),
);

/** One box that covers the area, or two where it crosses the 180th meridian. */
function boxesAround({ center, radiusMeters }: Area) {
  // A metre more, because distances are rounded.
  const corners = getBoundsOfDistance(center, radiusMeters + 1);
  const [south, north] = corners.map(({ latitude }) => latitude);
  const [west = -180, east = 180] = corners.map(({ longitude }) => longitude);
  const box = { south, west, north, east };
  if (west <= east) return [box];
  return [
    { ...box, east: 180 },
    { ...box, west: -180 },
  ];
}

export async function searchGyms(db: Db, viewerId: string, search: GymSearch): Promise<GymList> {
  const { center, limit } = search;
  const values = { ...center, viewerId, nameKey: gymNameKey(search.name) };

  async function nearestFirst(radiusMeters: number, most: number | null) {
    const found = await Promise.all(
      boxesAround({ center, radiusMeters }).map((box) =>
        gymsInBox(db, { ...values, ...box, most }),
      ),
    );
    return found
      .flat()
      .map((gym) => ({ ...gym, distanceMeters: getDistance(center, gym) }))
      .sort((a, b) => a.distanceMeters - b.distanceMeters || (a.id < b.id ? -1 : 1));
  }

  // The index ranks by degrees, which is only roughly by distance. Yet none of the truly nearest
  // lies beyond the last of its picks, so a crowded area is read again only that far.
  const picks = await nearestFirst(search.radiusMeters, limit + 1);
  const last = picks[limit];
  const candidates = last
    ? await nearestFirst(Math.min(last.distanceMeters, search.radiusMeters), null)
    : picks;
  const inside = candidates.filter(({ distanceMeters }) => distanceMeters <= search.radiusMeters);
  return { gyms: inside.slice(0, limit), hasMore: inside.length > limit };
}
