import type { CheckedRequestOf, Endpoint, ResponseOf } from "@samebar/core/contract/endpoint";
import type { Caller } from "../auth/devices";
import type { Context } from "../context";

type RequestTo<E> = CheckedRequestOf<E> & { ip: string } & (E extends { public: true }
    ? unknown
    : Caller);

export interface Route {
  endpoint: Endpoint;
  handle: (ctx: Context, request: never) => unknown;
}

/** Serves an endpoint. The request arrives validated and, unless it is public, signed in. */
export function route<E extends Endpoint>(
  endpoint: E,
  handle: (ctx: Context, request: RequestTo<E>) => Promise<ResponseOf<E>> | ResponseOf<E>,
): Route {
  return { endpoint, handle };
}
