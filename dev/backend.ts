import { readSettings } from "@samebar/server/settings";
import { startServer, type RunningServer, type ServerParts } from "@samebar/server/start";
import { LOOPBACK } from "./loopback";
import { createMovableClock } from "./stand-ins/clock";
import { startInbox } from "./stand-ins/inbox/inbox";
import { startModel } from "./stand-ins/model/server";
import { createMemoryNotifier } from "./stand-ins/notifier";
import { createStore } from "./stand-ins/store/store";

export type Variables = Record<string, string | undefined>;
export type StandIns = Awaited<ReturnType<typeof startStandIns>>;

export async function startStandIns() {
  const inbox = await startInbox();
  const model = await startModel();
  const clock = createMovableClock();
  return {
    inbox,
    model,
    clock,
    store: createStore(clock),
    notifier: createMemoryNotifier(),
    /** The settings that point a server at these stand-ins. */
    variables: {
      SMTP_URL: inbox.url,
      MAIL_FROM: "Samebar <hello@samebar.test>",
      AI_BASE_URL: model.url,
      AI_MODEL: "standard",
      AI_PRIORITY_MODEL: "priority",
    },
    close: async () => void (await Promise.all([inbox.close(), model.close()])),
  };
}

/** The server's dev entry: the real server, with stand-ins for whatever `variables` don't name. */
export async function startDevServer(
  standIns: StandIns,
  variables: Variables,
  { extraFeatures = [], ...parts }: Pick<ServerParts, "logTo" | "timetable" | "extraFeatures"> = {},
) {
  const { clock, notifier, store } = standIns;
  const settings = readSettings({ ...standIns.variables, ...variables });
  const starting: Promise<RunningServer> = startServer({
    ...parts,
    settings,
    clock,
    notifier: notifier.through(() => starting),
    extraFeatures: [store.feature, ...extraFeatures],
  });
  const server = await starting;
  return { ...server, url: `http://${LOOPBACK}:${server.port}` };
}
