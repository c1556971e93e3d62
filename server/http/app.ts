import { randomUUID } from "node:crypto";
import cors from "@fastify/cors";
import formbody from "@fastify/formbody";
import helmet from "@fastify/helmet";
import swagger from "@fastify/swagger";
import { checked, Refusal, REFUSAL_STATUS } from "@samebar/core/contract/refusal";
import { SECOND } from "@samebar/core/time/durations";
import {
  fastify,
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
} from "fastify";
import { jsonSchemaTransform, serializerCompiler } from "fastify-type-provider-zod";
import type * as z from "zod";
import type { Context } from "../context";
import type { Feature } from "../feature";
import { refusalFor } from "../refusals";
import { serveRoute } from "./serve-route";
import { refuseConnection, unreadableRequest } from "./unreadable";

const MAX_BODY_BYTES = 64 * 1024;
const SLOWEST_UPLOAD = 300 * SECOND;

function refuse(reply: FastifyReply, error: Error & { statusCode?: number }): void {
  const refusal = unreadableRequest(error) ?? refusalFor(error, reply.log);
  void reply.code(REFUSAL_STATUS[refusal.code]).send(refusal.body);
}

export async function createHttpApp(ctx: Context, features: Feature[]): Promise<FastifyInstance> {
  const { trustedProxies, browserOrigins } = ctx.settings;
  const loggerInstance: FastifyBaseLogger = ctx.log;
  const app = fastify({
    loggerInstance,
    // Its lines hold the URL, and so codes, names and positions.
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: SLOWEST_UPLOAD,
    // A request that has reached a stopping server is served like those under way.
    return503OnClosing: false,
    clientErrorHandler: refuseConnection,
    frameworkErrors: (error, _request, reply) => refuse(reply, error),
  });

  app.decorateRequest("caller");
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => ({
    value: checked(schema, input),
  }));
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler<Error>((error, _request, reply) => refuse(reply, error));
  app.setNotFoundHandler((_request, reply) =>
    refuse(reply, new Refusal("not_found", "There is nothing at this address.")),
  );
  app.addHook("onResponse", ({ log, method, routeOptions }, { statusCode, elapsedTime }, done) => {
    const served = { method, route: routeOptions.url ?? "unknown", status: statusCode };
    log.info({ ...served, ms: Math.round(elapsedTime) }, "request");
    ctx.metrics.requests.observe(served, elapsedTime / SECOND);
    done();
  });
  app.addHook("onSend", (request, reply, _payload, done) => {
    // A phone's own HTTP cache would keep answers on its disk, past a sign-out.
    void reply.header("x-request-id", request.id).header("cache-control", "no-store");
    // A connection that was kept alive would hold up a server that is stopping.
    if (!app.server.listening) void reply.header("connection", "close");
    done();
  });

  await app.register(helmet);
  await app.register(cors, {
    origin: browserOrigins,
    methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
    maxAge: 7200,
  });
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      info: { title: "Samebar API", version: "1" },
      components: { securitySchemes: { token: { type: "http", scheme: "bearer" } } },
    },
  });

  for (const route of features.flatMap((feature) => feature.routes ?? []))
    serveRoute(app, ctx, route);
  await app.register(async (pages) => {
    await pages.register(formbody);
    for (const feature of features) feature.pages?.(pages, ctx);
  });
  return app;
}
