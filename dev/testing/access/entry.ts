import {
  API_PREFIX,
  type Endpoint,
  type RequestArgs,
  type RequestOf,
} from "@samebar/core/contract/endpoint";
import type { ClientEvent, PayloadOf } from "@samebar/core/contract/event";
import { Refusal, type RefusalCode } from "@samebar/core/contract/refusal";
import type { Member } from "../world";
import type { Scene } from "./scene";

type Role = "signedOut" | "stranger" | "removed" | "member" | "owner";
type Access = Record<Role, "allowed" | RefusalCode>;

export const ANYONE: Access = {
  signedOut: "allowed",
  stranger: "allowed",
  removed: "allowed",
  member: "allowed",
  owner: "allowed",
};
/** About the caller's own data. */
export const SIGNED_IN: Access = { ...ANYONE, signedOut: "signed_out" };
export const THE_CREW: Access = { ...SIGNED_IN, stranger: "not_found", removed: "not_found" };
/** In the scene, the owner is also the host. */
export const ITS_OWNER: Access = { ...THE_CREW, member: "forbidden" };
/** Something of the owner's that not even a crewmate knows to exist. */
export const PERSONAL: Access = { ...THE_CREW, member: "not_found" };

/** Makes a valid request, changing the scene first if it has to. */
type Prepare<Request> = (scene: Scene, caller: Member) => Request | Promise<Request>;

/** A line of the access table. */
export interface Entry {
  name: string;
  access: Access;
  /** What a valid call sends. */
  request?: Prepare<unknown>;
  prepare: Prepare<() => Promise<unknown>>;
}

export const routeName = ({ method, path }: Endpoint) => `${method} ${API_PREFIX}${path}`;

export function call<E extends Endpoint>(
  endpoint: E,
  access: Access,
  request?: Prepare<RequestOf<NoInfer<E>>>,
): Entry {
  return {
    name: routeName(endpoint),
    access,
    request,
    async prepare(scene, caller) {
      const args = [await request?.(scene, caller)] as RequestArgs<E>;
      return () => caller.api(endpoint, ...args);
    },
  };
}

export function send<E extends ClientEvent>(
  event: E,
  access: Access,
  payload: Prepare<PayloadOf<NoInfer<E>>>,
): Entry {
  return {
    name: event.name,
    access,
    request: payload,
    async prepare(scene, caller) {
      const sent = await payload(scene, caller);
      return async () => {
        const socket = await caller.connect().catch(({ message }: Error) => {
          throw new Refusal("signed_out", message);
        });
        return socket.send(event, sent).finally(() => socket.close());
      };
    },
  };
}

/** A web page, which takes no token. `name` is its method and route. */
export function visit(
  name: string,
  request?: Prepare<{ path?: string; form?: Record<string, string> }>,
): Entry {
  const [method, route] = name.split(" ");
  return {
    name,
    access: ANYONE,
    request,
    async prepare(scene, caller) {
      const { path = route, form } = (await request?.(scene, caller)) ?? {};
      return async () => {
        const body = form && new URLSearchParams(form);
        const response = await fetch(`${scene.world.url}${path}`, { method, body });
        if (!response.ok) throw new Error(`${name} answered ${response.status}`);
        return response.text();
      };
    },
  };
}
