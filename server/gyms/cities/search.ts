import { cityRadiusMeters } from "@samebar/core/gyms/area";
import type { City } from "@samebar/core/gyms/contract";
import type { Context } from "../../context";
import type { cities } from "../../db/tables/gyms";
import { loadCities } from "./load";
import { spellingOf } from "./spelling";

const CITIES_SHOWN = 15;
const MAX_WORDS = 8;

const PLACES_SPELT_SO = `
  select id, name, region, country, lat, lon, population
  from (
    select city_id, bool_or(whole) as whole,
      coalesce(max(prominence) filter (where whole), max(prominence)) as prominence
    from (
      select city_id, prominence, true as whole from city_spellings where spelling collate "C" = $1
      union all
      select city_id, prominence, false from city_spellings
      where spelling collate "C" > $1 and spelling collate "C" < $1 || chr(1114111) and prominence >= $2
    ) as spelt
    group by city_id
  ) as found
  join cities on cities.id = city_id
  where whereabouts like all ($3)
  order by whole desc, prominence desc, id
  limit ${CITIES_SHOWN}`;

/** Thousands of places begin with the same few letters, so those suggest only the large ones. */
function leastProminence(beginning: string): number {
  if (beginning.length <= 3) return 100_000;
  return beginning.length <= 5 ? 10_000 : 0;
}

async function placesCalled({ pool }: Context, typed: string): Promise<City[]> {
  // Folding leaves only letters, digits and spaces, so nothing typed acts as a wildcard.
  const spelling = spellingOf(typed).replace(/^ft /, "fort ").replace(/^mt /, "mount ");
  const words = spelling.split(" ").filter(Boolean).slice(0, MAX_WORDS);

  // Words that are no part of any name may tell the region or country: "Paris, Texas".
  for (let inName = words.length; inName > 0; inName--) {
    const name = words.slice(0, inName).join(" ");
    const whereabouts = words.slice(inName).map((word) => `% ${word}%`);
    const { rows } = await pool.query<Omit<typeof cities.$inferSelect, "whereabouts">>({
      name: "places-spelt-so",
      text: PLACES_SPELT_SO,
      values: [name, leastProminence(name), whereabouts],
    });
    if (rows.length === 0) continue;
    return rows.map(({ lat, lon, population, ...city }) => ({
      ...city,
      center: { lat, lon },
      radiusMeters: cityRadiusMeters(population),
    }));
  }
  return [];
}

/** Whole names before beginnings, and the largest first. */
export async function searchCities(ctx: Context, typed: string): Promise<City[]> {
  await loadCities(ctx.db);
  const found = await placesCalled(ctx, typed);
  // Regions and countries are known in English only: "München, Deutschland".
  const name = typed.replace(/,.*/, "");
  return found.length > 0 || name === typed ? found : placesCalled(ctx, name);
}
