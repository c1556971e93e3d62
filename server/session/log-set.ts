import { Refusal } from "@samebar/core/contract/refusal";
import type { Receipt, SetReport } from "@samebar/core/session/events";
import { reportedSet } from "@samebar/core/session/pending";
import { withEstimates } from "@samebar/core/session/targets";
import type { Context } from "../context";
import { findExercise } from "../exercises/lookup";
import { settleSoon } from "../records/settle";
import { changeSession, reviewSession } from "./change";
import { checkSet } from "./check-set";
import { broadcast } from "./room";
import { storeSet } from "./store-set";

/** Crewmates' phones estimate a missing target themselves, unless that takes a bodyweight. */
async function shareEstimate(
  ctx: Context,
  { sessionId, userId, exerciseId }: SetReport,
): Promise<void> {
  if ((await findExercise(ctx.db, exerciseId))?.loading !== "bodyweight") return;
  await changeSession(ctx, sessionId, ({ state, crew }) => {
    const lifter = crew.find(({ attendee }) => attendee.userId === userId);
    return lifter ? withEstimates(state, userId, lifter.bodyweightKg) : state;
  });
}

/** Logs, corrects or undoes a set. All that follows from it is done after the crew has heard. */
export async function logSet(ctx: Context, senderId: string, report: SetReport): Promise<Receipt> {
  await checkSet(ctx.db, senderId, report);
  const outcome = await storeSet(ctx, senderId, report);
  if (!outcome) {
    throw senderId === report.userId
      ? new Refusal("not_found", "This set is not part of a session that you joined.")
      : new Refusal("forbidden", "They haven't allowed you to log this set for them.");
  }

  const { sessionId } = report;
  const { version, doneAt, mayBeLast, lacksTarget } = outcome;
  if (doneAt) {
    broadcast(ctx, {
      sessionId,
      version,
      set: { ...reportedSet(report, senderId), doneAt: doneAt.getTime() },
    });
    settleSoon(ctx);
    if (lacksTarget) ctx.background.run("sharing an estimate", () => shareEstimate(ctx, report));
    if (mayBeLast) ctx.background.run("ending a session", () => reviewSession(ctx, sessionId));
  }
  return { version };
}
