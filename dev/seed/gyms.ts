import type { Context } from "@samebar/server/context";
import { chooseHomeGym } from "@samebar/server/gyms/home-gym";
import { inventGym } from "../testing/gyms";

const HOME_GYM = { lat: 55.6912, lon: 12.5531, address: "Old Boiler House, Copenhagen" };

/** Invents a gym, and makes it every one of these members' own. */
export async function shareSampleGym(ctx: Context, members: { id: string }[]): Promise<void> {
  const gymId = await inventGym(ctx, "Anvil Barbell Club", HOME_GYM);
  for (const { id } of members) await chooseHomeGym(ctx, id, gymId);
}
