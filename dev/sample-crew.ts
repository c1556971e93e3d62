import { issueToken, signOutDevices } from "@samebar/server/auth/devices";
import type { Context } from "@samebar/server/context";
import { devices } from "@samebar/server/db/tables/auth";
import { eq } from "drizzle-orm";
import { startCrewmates } from "./crewmates/crewmates";
import { seedSampleCrew } from "./seed/seed";

const SIMULATED_PHONE = "Simulated crewmate";
/** One for each of the two phones. */
const ACCOUNTS_FOR_PEOPLE = 2;

/** Seeds the sample crew, and has the members whom nobody will sign in as lift by themselves. */
export async function startSampleCrew(ctx: Context, apiUrl: string) {
  const members = await seedSampleCrew(ctx);
  const simulated = members.slice(ACCOUNTS_FOR_PEOPLE);
  await signOutDevices(ctx, eq(devices.name, SIMULATED_PHONE));
  const tokens = await Promise.all(simulated.map(({ id }) => issueToken(ctx, id, SIMULATED_PHONE)));
  return {
    ...(await startCrewmates(apiUrl, tokens)),
    addresses: members.slice(0, ACCOUNTS_FOR_PEOPLE).map(({ email }) => email),
    simulatedNames: simulated.map(({ name }) => name),
  };
}
