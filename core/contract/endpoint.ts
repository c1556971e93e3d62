import type * as z from "zod";

/** A kind of data that goes stale together. Reads belong to one; writes name those they change. */
export type Topic =
  | "account"
  | "crews"
  | "invites"
  | "exercises"
  | "workouts"
  | "sessions"
  | "records"
  | "history"
  | "plan"
  | "gyms"
  | "cities"
  | "imports";

interface EndpointBase {
  /** Below `/v1`, with `:name` for each key of `params`. */
  path: string;
  summary: string;
  /** Open to signed-out callers. */
  public?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** Left out when there is nothing to answer. The server sends only the keys named here. */
  response?: z.ZodType;
  /** For the few calls that may outlast `REQUEST_TIMEOUT_MS`. */
  timeoutMs?: number;
}

export interface ReadEndpoint extends EndpointBase {
  /** POST keeps the question out of the URL, which proxies log. */
  method: "GET" | "POST";
  body?: z.ZodType;
  topic: Topic;
  /** The phone stores the last answer, to show it at once and offline. */
  offline?: true;
}

export interface WriteEndpoint extends EndpointBase {
  method: "POST" | "PUT" | "PATCH" | "DELETE";
  body?: z.ZodType;
  maxBodyBytes?: number;
  changes?: readonly Topic[];
}

export type Endpoint = ReadEndpoint | WriteEndpoint;

export const API_PREFIX = "/v1";
export const REQUEST_TIMEOUT_MS = 15_000;

/** Declares a feature's HTTP calls. Validation, client types and OpenAPI all come from these. */
export function endpoints<const T extends Record<string, Endpoint>>(declared: T): T {
  return declared;
}

type Part = "params" | "query" | "body";

/** What a caller passes. */
export type RequestOf<E> = { [P in Part & keyof E]: z.input<E[P]> };
/** What a handler receives, once validated. */
export type CheckedRequestOf<E> = { [P in Part & keyof E]: z.output<E[P]> };
export type ResponseOf<E> = E extends { response: infer R } ? z.output<R> : void;
/** The request as an argument list, empty for an endpoint that takes nothing. */
export type RequestArgs<E> = Part & keyof E extends never
  ? [request?: undefined]
  : [request: RequestOf<E>];

export interface AnyRequest {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

export function urlPath(endpoint: Endpoint, params: AnyRequest["params"] = {}): string {
  const fill = (_: string, name: string) => encodeURIComponent(String(params[name]));
  return API_PREFIX + endpoint.path.replace(/:(\w+)/g, fill);
}
