import type { Context } from "@samebar/server/context";
import { cities } from "@samebar/server/db/tables/gyms";

/** With a place in it already, the gazetteer takes no seconds to load. Resolves to the place's name. */
export async function gazetteerOfOneTown({ db }: Context): Promise<string> {
  const town = { id: 1, name: "Exampleby", country: "Denmark", whereabouts: "", population: 900 };
  await db
    .insert(cities)
    .values({ ...town, lat: 56.003, lon: 10.001 })
    .onConflictDoNothing();
  return town.name;
}
