import type { Feature } from "../feature";
import { sweep } from "../jobs/job";
import { queueDueRecaps } from "./schedule";
import { sendRecap } from "./send";
import { serveUnsubscribe } from "./unsubscribe";

export const recapFeature: Feature = {
  jobs: [sendRecap],
  sweeps: [sweep("queue-recaps", "hour", queueDueRecaps)],
  pages: serveUnsubscribe,
};
