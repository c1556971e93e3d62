import { Readable, Writable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { setTimeout } from "node:timers/promises";
import { sql } from "drizzle-orm";
import type { Context } from "../../context";
import type { Db } from "../../db/database";
import { cities, citySpellings } from "../../db/tables/gyms";
import { readPlaces } from "./geonames";

const PLACES_PER_BATCH = 1000;
const RETRY_MS = 250;
/** A place ranks as this many times smaller under another name than under its own. */
const ALIAS_DISCOUNT = 10;

async function* batchesOfJson() {
  const batch = [];
  for await (const place of readPlaces()) {
    if (batch.push(place) === PLACES_PER_BATCH) yield JSON.stringify(batch.splice(0));
  }
  yield JSON.stringify(batch);
}

const insertion = (json: string) => sql`
  with place as (
    select * from json_to_recordset(${json}) as place (
      id int, name text, region text, country text, whereabouts text,
      lat float8, lon float8, population int, spellings text[], aliases text[])
  ), stored as (
    insert into ${cities} (id, name, region, country, whereabouts, lat, lon, population)
    select id, name, region, country, whereabouts, lat, lon, population from place
  )
  insert into ${citySpellings} (spelling, prominence, city_id)
  select unnest(spellings), population, id from place
  union all
  select unnest(aliases), population / ${ALIAS_DISCOUNT}, id from place`;

/** False while another server is at it. */
function tryToFill(db: Db): Promise<boolean> {
  return db.transaction(async (tx) => {
    const { rowCount: hasLock } = await tx.execute(
      sql`select where pg_try_advisory_xact_lock(hashtext('samebar:cities'))`,
    );
    if (!hasLock) return false;
    const [any] = await tx.select({ id: cities.id }).from(cities).limit(1);
    if (any) return true;
    // As streams, so that the next batch is parsed while PostgreSQL stores the last.
    await pipeline(
      Readable.from(batchesOfJson()),
      new Writable({
        objectMode: true,
        highWaterMark: 2,
        write: (json: string, _encoding, done) =>
          void tx.execute(insertion(json)).then(() => done(), done),
      }),
    );
    await tx.execute(sql`analyze ${cities} (id), ${citySpellings}`);
    return true;
  });
}

// Waiting on the lock itself could outlast the time that a statement is allowed.
async function fillIfEmpty(db: Db): Promise<void> {
  while (!(await tryToFill(db))) await setTimeout(RETRY_MS);
}

const loads = new WeakMap<Db, Promise<void>>();

/** Resolves once the database holds the gazetteer. One server fills it, once, while others wait. */
export function loadCities(db: Db): Promise<void> {
  const load =
    loads.get(db) ??
    fillIfEmpty(db).catch((error: unknown) => {
      loads.delete(db);
      throw error;
    });
  loads.set(db, load);
  return load;
}

/** Spares the first member who searches the wait. */
export function preloadCities({ background, db }: Context): void {
  background.run("loading the gazetteer", () => loadCities(db));
}
