import { exportApi } from "@samebar/core/export/contract";
import type { Feature } from "../feature";
import { route } from "../http/route";
import { exportSections } from "./sections";
import { exportSessions } from "./sessions";

export const exportFeature: Feature = {
  routes: [
    route(exportApi.sections, (ctx, { userId }) => exportSections(ctx, userId)),
    route(exportApi.sessions, (ctx, { userId, query }) => exportSessions(ctx, userId, query.after)),
  ],
};
