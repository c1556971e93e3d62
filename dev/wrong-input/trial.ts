import { REFUSAL_STATUS } from "@samebar/core/contract/refusal";
import { issueToken } from "@samebar/server/auth/devices";
import { rateLimits } from "@samebar/server/db/tables/plumbing";
import type { Dice } from "../dice";
import { routeName, type Entry } from "../testing/access/entry";
import { castMembers, setScene } from "../testing/access/scene";
import { dumpTables, listTables, restoreTables } from "../testing/tables";
import type { World } from "../testing/world";
import { eventTarget, pageTarget, routeTarget, type Answer, type Target } from "./targets";
import { variantsOf, type Variant } from "./variants";

/** An earlier variant that succeeded may be the cause of these, and would shield the code from the rest. */
const USED_UP = new Set<number>([REFUSAL_STATUS.conflict, REFUSAL_STATUS.expired]);

interface Call {
  target: Target;
  valid: unknown;
}

function complaintAbout({ status, message }: Answer, mustRefuse: boolean): string | undefined {
  if (status >= 500) return `failed with ${status}`;
  if (status >= 400) return message ? undefined : `was refused with ${status} and no reason`;
  return mustRefuse ? "was accepted against the contract" : undefined;
}

/** As many that the contract lets through as that it stops, since only those meet the code behind it. */
function sampleFor({ target: { schema }, valid }: Call, dice: Dice, count: number): Variant[] {
  const shuffled = variantsOf(schema)
    .map((variant) => ({ ...variant, place: dice.between(0, 2 ** 30) }))
    .sort((a, b) => a.place - b.place);
  const passing = new Set(shuffled.filter(({ spoil }) => schema.safeParse(spoil(valid)).success));
  const stopped = shuffled.filter((variant) => !passing.has(variant));
  return [...stopped.slice(0, count / 2), ...[...passing].slice(0, count / 2)];
}

/** Sets a scene in which every call can succeed. The function that it gives tries one with wrong input. */
export async function prepareTrial(world: World) {
  const scene = await setScene(world, await castMembers(world));
  const { owner } = scene;
  const { ctx, features } = world.server;
  const tables = (await listTables(ctx)).filter((name) => name.startsWith("public."));
  await ctx.db.delete(rateLimits);
  const asSet = await dumpTables(ctx, tables);

  /** Each time as a new device, which has sent no events yet. */
  async function aimAt(name: string, valid: unknown): Promise<Target> {
    const caller = world.actAs({ me: owner.me, token: await issueToken(ctx, owner.id, "Phone") });
    for (const { routes = [], events = [] } of features) {
      const route = routes.find(({ endpoint }) => routeName(endpoint) === name);
      if (route) return routeTarget(world, caller, route.endpoint);
      const handler = events.find(({ event }) => event.name === name);
      if (handler) return eventTarget(await caller.connect(), handler.event);
    }
    return pageTarget(world, name, valid);
  }

  async function prepareCall({ name, request }: Entry): Promise<Call> {
    const valid = (await request?.(scene, owner)) ?? {};
    return { valid, target: await aimAt(name, valid) };
  }

  async function restoreScene(): Promise<void> {
    await world.finishPendingWork();
    await restoreTables(ctx, asSet);
    // A sign-out closes the scene's sockets for good.
    await scene.live.disconnect();
  }

  return async (entry: Entry, dice: Dice, count: number) => {
    let call = await prepareCall(entry);
    const variants = [...(call.target.extraVariants ?? []), ...sampleFor(call, dice, count)];
    const result = { sent: variants.length, accepted: 0, slowestMs: 0, complaints: [] as string[] };
    let isFresh = true;

    for (const { label, spoil } of variants) {
      const startedAt = performance.now();
      let answer = await call.target.send(spoil(call.valid));
      if (answer.status >= 400)
        result.slowestMs = Math.max(result.slowestMs, performance.now() - startedAt);
      if (
        answer.status === REFUSAL_STATUS.too_frequent ||
        (USED_UP.has(answer.status) && !isFresh)
      ) {
        await restoreScene();
        [call, isFresh] = [await prepareCall(entry), true];
        answer = await call.target.send(spoil(call.valid));
      }
      if (answer.status < 400) [result.accepted, isFresh] = [result.accepted + 1, false];
      const complaint = complaintAbout(answer, call.target.mustRefuse(spoil(call.valid)));
      if (complaint) result.complaints.push(`${entry.name} with ${label} ${complaint}`);
    }
    await restoreScene();
    return result;
  };
}
