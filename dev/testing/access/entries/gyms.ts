import { gymsApi } from "@samebar/core/gyms/contract";
import { gazetteerOfOneTown } from "../../gazetteer";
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

export const entries = [
  call(gymsApi.search, SIGNED_IN, () => ({ body: { center: position, radiusMeters: 5000 } })),
  call(gymsApi.cities, SIGNED_IN, async ({ world }) => ({
    body: { name: await gazetteerOfOneTown(world.ctx) },
  })),
  call(gymsApi.detail, SIGNED_IN, async (scene) => ({ params: await ownersGym(scene) })),
  call(gymsApi.add, SIGNED_IN, () => ({ body: { name: "Chalk Hall", position, anyway: true } })),
  call(gymsApi.remove, WHO_ADDED_IT, async (scene) => ({ params: await ownersGym(scene) })),
  call(gymsApi.mine, SIGNED_IN),
  call(gymsApi.choose, SIGNED_IN, async (scene) => ({ body: await ownersGym(scene) })),
  call(gymsApi.clear, SIGNED_IN),
];
