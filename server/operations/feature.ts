import { lt, sql } from "drizzle-orm";
import { rateLimits } from "../db/tables/plumbing";
import type { Feature } from "../feature";
import { sweep } from "../jobs/job";
import { forgetFailedJobs, freeOrphanedJobs } from "../jobs/upkeep";

export const operationsFeature: Feature = {
  pages(app, ctx) {
    app.get("/health", () => ({ status: "ok" }));
    app.get("/ready", async () => {
      await ctx.db.execute(sql`select 1`);
      return { status: "ok" };
    });
    app.get("/openapi.json", () => app.swagger());
  },
  sweeps: [
    sweep("free-orphaned-jobs", "minute", freeOrphanedJobs),
    sweep("forget-failed-jobs", "hour", forgetFailedJobs),
    // The limiter's library keeps real time, not the handed-in clock's.
    sweep("forget-spent-rate-limits", "hour", (ctx) =>
      ctx.db.delete(rateLimits).where(lt(rateLimits.expire, Date.now())),
    ),
  ],
};
