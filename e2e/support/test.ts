import { test as base, expect, type BrowserContextOptions, type Page } from "@playwright/test";
import type { SignedIn } from "@samebar/core/auth/contract";
import { MINUTE } from "@samebar/core/time/durations";
import { LOOPBACK } from "@samebar/dev/loopback";
import { startLink } from "@samebar/dev/testing/link";
import { startWorld, type World } from "@samebar/dev/testing/world";
import { newPhone } from "./phone";

export interface Phone extends Page {
  /** Cuts the phone off from the API and tells it so. The app itself still reloads, as an installed one does. */
  goOffline: () => Promise<void>;
  goOnline: () => Promise<void>;
}

export interface Fixtures {
  /** This test's own server, database, inbox, model and clock. */
  world: World;
  /** Opens the app at `path` on a new phone, signed in unless `member` is null. */
  openPhone: (
    member: SignedIn | null,
    path?: string,
    options?: BrowserContextOptions,
  ) => Promise<Phone>;
}

const appUrl = () => process.env.E2E_APP_URL ?? "";

/** Chromium itself logs every refused or failed request. */
const NETWORK_NOISE = /^(Failed to load resource|WebSocket connection to)/;

const FOLLOW_OFFLINE_FLAG = `Object.defineProperty(navigator, "onLine", { get: () => !document.cookie.includes("offline=true") })`;
const announceNetwork = (page: Page, state: "online" | "offline") =>
  page.evaluate<void>(
    `document.cookie = "offline=${state === "offline"}; path=/"; dispatchEvent(new Event("${state}"))`,
  );

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  world: async ({}, provide) => {
    const world = await startWorld({ PUBLIC_URL: appUrl(), BROWSER_ORIGINS: appUrl() });
    await provide(world);
    await world.close();
  },

  openPhone: async ({ browser, contextOptions, world }, provide) => {
    const complaints: string[] = [];
    const cleanUps: (() => unknown)[] = [];

    await provide(async (member, path = "/", options) => {
      const link = await startLink({ host: LOOPBACK, port: world.server.port });
      const apiUrl = `http://${LOOPBACK}:${link.port}`;
      const page = await newPhone(browser, {
        appUrl: appUrl(),
        apiUrl,
        signedIn: member ?? undefined,
        reducedMotion: "reduce",
        ...contextOptions,
        ...options,
      });
      cleanUps.push(
        () => page.context().close(),
        () => link.close(),
      );

      page.on("pageerror", (error) => complaints.push(error.stack ?? error.message));
      page.on("console", (message) => {
        if (["error", "warning"].includes(message.type()) && !NETWORK_NOISE.test(message.text()))
          complaints.push(message.text());
      });
      await page.addInitScript(FOLLOW_OFFLINE_FLAG);
      if (Math.abs(world.clock.now() - Date.now()) > MINUTE)
        await page.clock.install({ time: world.clock.now() });
      await page.goto(path);

      return Object.assign(page, {
        goOffline() {
          link.cut();
          return announceNetwork(page, "offline");
        },
        goOnline() {
          link.restore();
          return announceNetwork(page, "online");
        },
      });
    });

    const whileInUse = [...complaints];
    for (const cleanUp of cleanUps) await cleanUp();
    expect(whileInUse, "errors and warnings in the console").toEqual([]);
  },
});

export { expect };
