import { API_PREFIX, type Endpoint } from "@samebar/core/contract/endpoint";
import { refusalBody } from "@samebar/core/contract/refusal";
import type { FastifyInstance, FastifySchema } from "fastify";
import * as z from "zod";
import { identify, type Caller } from "../auth/devices";
import type { Context } from "../context";
import type { Route } from "./route";

declare module "fastify" {
  interface FastifyRequest {
    caller?: Caller;
  }
}

function schemaOf(endpoint: Endpoint): FastifySchema {
  const { summary, params, query, response } = endpoint;
  return {
    summary,
    security: endpoint.public ? [] : [{ token: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...("body" in endpoint && { body: endpoint.body }),
    response: { ...(response ? { 200: response } : { 204: z.null() }), default: refusalBody },
  };
}

export function serveRoute(app: FastifyInstance, ctx: Context, { endpoint, handle }: Route): void {
  app.route({
    method: endpoint.method,
    url: API_PREFIX + endpoint.path,
    schema: schemaOf(endpoint),
    bodyLimit: "maxBodyBytes" in endpoint ? endpoint.maxBodyBytes : undefined,
    // Before the body is read, so that a stranger can't make the server parse a large one.
    async onRequest(request) {
      if (endpoint.public) return;
      request.caller = await identify(ctx, request.headers.authorization?.replace(/^Bearer /i, ""));
      await ctx.limiter.countRequest(request.caller.userId);
    },
    async handler({ params, query, body, ip, caller }, reply) {
      const answer = await handle(ctx, { params, query, body, ip, ...caller } as never);
      return endpoint.response ? answer : reply.code(204).send();
    },
  });
}
