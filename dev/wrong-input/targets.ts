import type { AnyRequest, Endpoint } from "@samebar/core/contract/endpoint";
import type { ClientEvent } from "@samebar/core/contract/event";
import { REFUSAL_STATUS, refusalBody, type Refusal } from "@samebar/core/contract/refusal";
import * as z from "zod";
import type { LiveSocket } from "../../data/socket";
import { routeName } from "../testing/access/entry";
import type { Member, World } from "../testing/world";
import { UNREADABLE_BODIES } from "./values";
import type { Variant } from "./variants";

export interface Answer {
  status: number;
  /** What the member is told, if it is a refusal. */
  message?: string;
}

/** A route, event or page, as something to send wrong input to. */
export interface Target {
  schema: z.ZodType;
  send: (sent: unknown) => Promise<Answer>;
  /** False where the way there changes what was sent, as a URL makes text of everything. */
  mustRefuse: (sent: unknown) => boolean;
  extraVariants?: Variant[];
}

type Sent = AnyRequest & { rawBody?: string; path?: string; form?: unknown };

const partsOf = (sent: unknown) => Object(sent) as Sent;

const asFields = (values: unknown) =>
  new URLSearchParams(
    Object.entries(typeof values === "object" ? (values ?? {}) : {}).flatMap(([key, value]) =>
      [value]
        .flat()
        .flatMap((one: unknown) =>
          one === undefined ? [] : [[key, typeof one === "string" ? one : JSON.stringify(one)]],
        ),
    ),
  );

function urlOf(world: World, route: string, { params, query }: Sent): string {
  const fill = (_: string, name: string) => encodeURIComponent(asFields(params).get(name) ?? "");
  return `${world.url}${route.replace(/:(\w+)/g, fill)}?${asFields(query)}`;
}

export function routeTarget(world: World, { token }: Member, endpoint: Endpoint): Target {
  const [method, route = ""] = routeName(endpoint).split(" ");
  const { params, query } = endpoint;
  const body = "body" in endpoint ? endpoint.body : undefined;
  return {
    schema: z.object({ ...(params && { params }), ...(query && { query }), ...(body && { body }) }),
    extraVariants:
      body &&
      UNREADABLE_BODIES.map((rawBody, index) => ({
        label: `unreadable body ${index}`,
        spoil: (valid) => ({ ...partsOf(valid), rawBody }),
      })),
    mustRefuse: (sent) => body?.safeParse(partsOf(sent).body).success === false,
    async send(sent) {
      const parts = partsOf(sent);
      const text = body && (parts.rawBody ?? JSON.stringify(parts.body));
      const response = await fetch(urlOf(world, route, parts), {
        method,
        headers: {
          authorization: `Bearer ${token}`,
          ...(body && { "content-type": "application/json" }),
        },
        body: text,
      });
      const answer: unknown = await response.json().catch(() => undefined);
      return { status: response.status, message: refusalBody.safeParse(answer).data?.message };
    },
  };
}

export const eventTarget = (socket: LiveSocket, event: ClientEvent): Target => ({
  schema: event.payload,
  mustRefuse: (sent) => !event.payload.safeParse(sent).success,
  send: (sent) =>
    socket.send(event, sent).then(
      () => ({ status: 200 }),
      ({ code, message }: Refusal) => ({ status: REFUSAL_STATUS[code], message }),
    ),
});

/** A page has no contract, so its places are its route's parameters and the fields of a valid form. */
export function pageTarget(world: World, name: string, valid: unknown): Target {
  const [method, route = ""] = name.split(" ");
  const texts = (keys: string[]) =>
    z.object(Object.fromEntries(keys.map((key) => [key, z.string()])));
  return {
    schema: z.object({
      params: texts(route.match(/(?<=:)\w+/g) ?? []).optional(),
      form: texts([...asFields(partsOf(valid).form).keys()]).optional(),
    }),
    mustRefuse: () => false,
    async send(sent) {
      const body = method === "POST" ? asFields(partsOf(sent).form) : undefined;
      const response = await fetch(urlOf(world, route, partsOf(sent)), { method, body });
      return { status: response.status, message: await response.text() };
    },
  };
}
