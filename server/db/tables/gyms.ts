import { sql, type SQL } from "drizzle-orm";
import { boolean, doublePrecision, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant, primaryId } from "../columns";
import { mentionsUser, ownedByUser } from "../references";

const position = () => ({ lat: doublePrecision().notNull(), lon: doublePrecision().notNull() });

/** Numbers the strips of the globe, each a tenth of a degree from south to north. */
export const bandOf = (latitude: SQL) => sql`(floor(${latitude} * 10)::int)`;

export const gyms = pgTable(
  "gyms",
  {
    id: primaryId(),
    /** The source and its own id, such as `osm:node/42`. Null if a member added the gym. */
    providerId: text().unique(),
    name: text().notNull(),
    /** `gymNameKey(name)` */
    nameKey: text().notNull(),
    address: text(),
    ...position(),
    credit: text().notNull(),
    approximate: boolean().notNull().default(false),
    addedBy: mentionsUser(),
    updatedAt: instant().notNull(),
  },
  (gym) => [
    index("gyms_by_position").using("gist", sql`point(lon, lat)`),
    index("gym_names_by_band").on(bandOf(sql`lat`), gym.lon, gym.lat, gym.id, gym.nameKey),
    index()
      .on(gym.addedBy)
      .where(sql`${gym.addedBy} is not null`),
  ],
);

export const homeGyms = pgTable(
  "home_gyms",
  {
    userId: ownedByUser().primaryKey(),
    gymId: uuid()
      .notNull()
      .references(() => gyms.id, { onDelete: "cascade" }),
    chosenAt: instant().notNull(),
  },
  (home) => [index().on(home.gymId)],
);

/** The gazetteer, by GeoNames id. */
export const cities = pgTable("cities", {
  id: integer().primaryKey(),
  name: text().notNull(),
  region: text(),
  country: text().notNull(),
  /** The folded names and codes of its region and country, each word after a space. */
  whereabouts: text().notNull(),
  ...position(),
  population: integer().notNull(),
});

/** Every folded spelling of a city. A foreign key would double the time that loading takes. */
export const citySpellings = pgTable(
  "city_spellings",
  { spelling: text().notNull(), prominence: integer().notNull(), cityId: integer().notNull() },
  (row) => [index("cities_by_spelling").on(sql`spelling collate "C"`, row.prominence)],
);
