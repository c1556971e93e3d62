import type { Route } from "@playwright/test";
import { FREE_PER_MONTH } from "@samebar/core/plans/limits";
import { makeFree } from "@samebar/dev/stand-ins/store/make-free";
import { generateWorkouts } from "@samebar/dev/testing/plans";
import { startSession } from "@samebar/dev/testing/sessions";
import { openTab } from "../../support/controls";
import { doneButton, logSet } from "../../support/live";
import { expect } from "../../support/test";
import type { Leg } from "../leg";
import { sampleCrew } from "../sample-crew";

export const trouble: Leg = {
  name: "loading, failed, limited and offline",
  routes: [],
  async walk(outset) {
    const { world, open } = outset;
    const { maya, crewmates, crewId } = await sampleCrew(outset);
    await makeFree(world.db, maya.email, world.clock.now());
    const { phone, press, stop, stopAsItIs, sheet, screen } = await open(maya, "/");
    await stop("home-free", "left this month");

    await press("Start session");
    world.model.replyNext({ json: { items: [] } });
    await press("Generate");
    await stop("generator-failed", "Couldn't build a workout");
    await generateWorkouts(maya, crewId, FREE_PER_MONTH.generations);
    await screen("upgrade-at-limit", "Generate", "Yearly");
    await press("Back");

    // Until the reload, because React logs the crash.
    await phone.evaluate("console.error = () => {}; undefined");
    await phone.route(/leaderboard/, (request) => request.fulfill({ json: {} }));
    await press(/^Sample Crew/);
    await stop("crash", "Your sets are safe");
    await press("Try again");
    await expect(phone.getByText("left this month")).toBeVisible();
    await phone.reload();

    await phone.route(/leaderboard/, (request) => request.fulfill({ status: 502 }));
    await screen("crew-failed", /^Sample Crew/, "Can't reach Samebar");
    await phone.unrouteAll();

    const held: Route[] = [];
    await phone.route(/leaderboard/, (request) => void held.push(request));
    await press(/^Sample Crew/);
    await expect(phone.getByRole("progressbar", { name: "Loading" })).toBeVisible();
    await stopAsItIs("crew-loading");
    await phone.goOffline();
    await Promise.all(held.map((request) => request.abort()));
    await phone.unrouteAll();
    await stop("crew-offline", "You're offline");
    await press("Back");
    await openTab(phone, "History");
    await stop("history-offline", "Sample Crew");
    await openTab(phone, "Home");

    await startSession(world, crewId, [maya, ...crewmates], ["pull-up", "dumbbell-curl"]);
    await phone.goOnline();
    await press("Back to session");
    await expect(doneButton(phone)).toBeEnabled();
    await phone.goOffline();
    await logSet(phone);
    await stop("live-offline", "1 set saved on this phone");
    await sheet("swap-offline", "Swap", "Swap");
  },
};
