import { accountApi } from "@samebar/core/account/contract";
import { crewsApi } from "@samebar/core/crews/contract";
import { usualRack } from "@samebar/core/weights/rack";
import { seedSampleCrew } from "@samebar/dev/seed/seed";
import { issueToken } from "@samebar/server/auth/devices";
import { onlyRow } from "@samebar/server/db/database";
import type { Outset } from "./leg";

/** As long as a name may be. */
export const LONG_NAME = "Maximiliana Wolfeschlegelstein";

/** Seeds the sample crew. Its owner, Maya, holds the phone. */
export async function sampleCrew({ world, unit }: Outset) {
  const members = await Promise.all(
    (await seedSampleCrew(world.ctx)).map(async (me) =>
      world.actAs({ me, token: await issueToken(world.ctx, me.id, "Pixel 9") }),
    ),
  );
  const [owner, ...crewmates] = members;
  if (!owner) throw new Error("The sample crew has no members");
  const rack = usualRack(unit);
  await owner.api(accountApi.update, { body: rack });
  await world.finishPendingWork();
  const maya = world.actAs({ token: owner.token, me: { ...owner.me, ...rack } });
  return { maya, crewmates, crewId: onlyRow(await maya.api(crewsApi.mine)).id };
}
