import type * as z from "zod";
import type { Topic } from "./endpoint";
import type { RefusalBody } from "./refusal";

/** A Socket.IO event that a phone sends. Every one is acknowledged. */
export interface ClientEvent {
  name: string;
  summary: string;
  payload: z.ZodType;
  reply?: z.ZodType;
}

export function clientEvents<const T extends Record<string, ClientEvent>>(declared: T): T {
  return declared;
}

export type PayloadOf<E extends ClientEvent> = z.input<E["payload"]>;
export type CheckedPayloadOf<E extends ClientEvent> = z.output<E["payload"]>;
export type ReplyOf<E> = E extends { reply: infer R } ? z.output<R> : void;
export type Acknowledgement<Reply = unknown> =
  { ok: true; reply: Reply } | { ok: false; error: RefusalBody };

/** A Socket.IO event that the server sends. */
export interface ServerEvent<Payload> {
  name: string;
  /** Carries the type alone; never set. */
  payload?: Payload;
}

export function serverEvent<Payload>(name: string): ServerEvent<Payload> {
  return { name };
}

/** Tells a member's phones which of their cached reads to fetch again. */
export const topicsChanged = serverEvent<readonly Topic[]>("topics:changed");
