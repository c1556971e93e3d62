import { issueToken } from "@samebar/server/auth/devices";
import { rateLimits } from "@samebar/server/db/tables/plumbing";
import type { Dice } from "../dice";
import { routeName, type Entry } from "../testing/access/entry";
import { castMembers, setScene } from "../testing/access/scene";
import { dumpTables, listTables, restoreTables } from "../testing/tables";
import type { World } from "../testing/world";
import { eventTarget, pageTarget, routeTarget, type Answer, type Target } from "./targets";
import { variantsOf, type Variant } from "./variants";

const TOO_FREQUENT = 429;

function complaintAbout({ status, message }: Answer, mustRefuse: boolean): string | undefined {
  if (status >= 500) return `failed with ${status}`;
  if (status >= 400) return message ? undefined : `was refused with ${status} and no reason`;
  return mustRefuse ? "was accepted against the contract" : undefined;
}

/** As many that the contract lets through as that it stops, since only those meet the code behind it. */
function sampleOf(variants: Variant[], { schema }: Target, dice: Dice, count: number): Variant[] {
  const shuffled = variants
    .map((variant) => ({ ...variant, place: dice.between(0, 2 ** 30) }))
    .sort((a, b) => a.place - b.place);
  const passing = new Set(shuffled.filter(({ sent }) => schema.safeParse(sent).success));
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

  return async ({ name, request }: Entry, dice: Dice, count: number) => {
    const valid = (await request?.(scene, owner)) ?? {};
    let target = await aimAt(name, valid);
    const extras = (target.extraVariants ?? []).map(({ label, sent }) => ({
      label,
      sent: Object.assign({}, valid, sent),
    }));
    const variants = [
      ...extras,
      ...sampleOf(variantsOf(target.schema, valid), target, dice, count),
    ];
    const complaints: string[] = [];
    let slowestMs = 0;

    for (const { label, sent } of variants) {
      const startedAt = performance.now();
      let answer = await target.send(sent);
      if (answer.status >= 400) slowestMs = Math.max(slowestMs, performance.now() - startedAt);
      if (answer.status === TOO_FREQUENT) {
        await ctx.db.delete(rateLimits);
        target = await aimAt(name, valid);
        answer = await target.send(sent);
      }
      const complaint = complaintAbout(answer, target.mustRefuse(sent));
      if (complaint) complaints.push(`${name} with ${label} ${complaint}`);
    }

    await world.finishPendingWork();
    await restoreTables(ctx, asSet);
    // A sign-out closes the scene's sockets for good.
    await scene.live.disconnect();
    return { sent: variants.length, complaints, slowestMs };
  };
}
