import { importsApi } from "@samebar/core/imports/contract";
import type { Feature } from "../feature";
import { route } from "../http/route";
import { sweep } from "../jobs/job";
import { listImports, previewImport, startImport } from "./imports";
import { failInterrupted } from "./run";
import { undoImport } from "./undo";

export const importsFeature: Feature = {
  routes: [
    route(importsApi.preview, (ctx, { userId, body }) => previewImport(ctx, userId, body)),
    route(importsApi.start, (ctx, { userId, body }) => startImport(ctx, userId, body)),
    route(importsApi.list, (ctx, { userId }) => listImports(ctx.db, userId)),
    route(importsApi.undo, (ctx, { userId, params }) => undoImport(ctx, userId, params.importId)),
  ],
  sweeps: [sweep("fail-interrupted-imports", "minute", failInterrupted)],
};
