import { gymsApi } from "@samebar/core/gyms/contract";
import { cities } from "@samebar/server/db/tables/gyms";
import { inventGym } from "../../gyms";
import { call, SIGNED_IN } from "../entry";
import type { Scene } from "../scene";

const position = { lat: 56.003, lon: 10.001 };
const WHO_ADDED_IT = {
  ...SIGNED_IN,
  stranger: "forbidden",
  removed: "forbidden",
  member: "forbidden",
} as const;

const ownersGym = async ({ world, owner }: Scene) => ({
  gymId: await inventGym(world.ctx, "Anvil Barbell Club", { ...position, addedBy: owner.id }),
});

/** With a place in it already, the gazetteer takes no seconds to load. */
async function searchOfOneTown({ world }: Scene) {
  const town = { id: 1, name: "Exampleby", country: "Denmark", whereabouts: "", population: 900 };
  await world.db
    .insert(cities)
    .values({ ...town, ...position })
    .onConflictDoNothing();
  return { body: { name: town.name } };
}

export const entries = [
  call(gymsApi.search, SIGNED_IN, () => ({ body: { center: position, radiusMeters: 5000 } })),
  call(gymsApi.cities, SIGNED_IN, searchOfOneTown),
  call(gymsApi.detail, SIGNED_IN, async (scene) => ({ params: await ownersGym(scene) })),
  call(gymsApi.add, SIGNED_IN, () => ({ body: { name: "Chalk Hall", position, anyway: true } })),
  call(gymsApi.remove, WHO_ADDED_IT, async (scene) => ({ params: await ownersGym(scene) })),
  call(gymsApi.mine, SIGNED_IN),
  call(gymsApi.choose, SIGNED_IN, async (scene) => ({ body: await ownersGym(scene) })),
  call(gymsApi.clear, SIGNED_IN),
];
