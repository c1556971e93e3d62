import { crewsApi } from "@samebar/core/crews/contract";
import { HOUR, MINUTE } from "@samebar/core/time/durations";
import { PROGRAMME } from "@samebar/dev/seed/programme";
import { BENCH, enterOneRepMaxes } from "@samebar/dev/testing/lifters";
import { openLobby } from "@samebar/dev/testing/sessions";
import { admit } from "@samebar/server/crews/membership";
import { field } from "../../support/controls";
import { doneButton, logSet, mySet } from "../../support/live";
import { expect } from "../../support/test";
import type { Leg } from "../leg";
import { LONG_NAME, sampleCrew } from "../sample-crew";

const LATECOMERS = { [LONG_NAME]: 182.5, Bo: 55, "Ingrid Sample": 70, "Tariq Sample": 140 };

export const session: Leg = {
  name: "a live session",
  routes: ["session/[sessionId]", "summary/[sessionId]"],
  async walk(outset) {
    const { world, open } = outset;
    const { maya, crewmates, crewId } = await sampleCrew(outset);
    const lobby = await openLobby(world, crewId, [maya, ...crewmates], PROGRAMME[0]?.slots);
    for (const crewmate of crewmates.slice(1)) await lobby.join(crewmate);
    const { phone, press, stop, sheet, openSheet, reopen, closeSheet } = await open(
      maya,
      `/session/${lobby.id}`,
    );
    const stopLive = async (name: string, shown: string) => {
      await expect(doneButton(phone)).toBeEnabled();
      await stop(name, shown);
    };

    await stop("lobby", "Start lifting");
    await sheet("call-off", "Call off the session", "Call off the session?");
    for (const crewmate of crewmates) await lobby.join(crewmate);
    // To the phone, the session is then a few minutes old.
    world.clock.advance(-6 * MINUTE);
    await press("Start lifting");
    await stopLive("live-start", "Last time");

    world.clock.advance(6 * MINUTE);
    for (const crewmate of crewmates) await lobby.log(crewmate);
    await logSet(phone);
    await expect(phone.getByRole("timer")).toBeVisible();
    await stopLive("live", "Set 2 of");
    await sheet("correct-set", /^Set 1,/, "Set 1");
    await sheet("crewmate-sets", /^Jonas/, "Jonas");
    await openSheet("exercises", "Exercises", "Exercises");
    await press("Remove");
    await sheet("remove-exercise", "Remove Barbell overhead press", "Remove Barbell");
    await closeSheet();
    await press("Minimise");
    await stop("home-live", "Live now");
    await press("Back to session");

    for (const [name, benchKg] of Object.entries(LATECOMERS)) {
      const latecomer = await world.member(name);
      await enterOneRepMaxes(latecomer, { [BENCH]: benchKg });
      await admit(world.db, crewId, latecomer.id, world.clock.now());
      const body = { crewMayLog: name === LONG_NAME };
      await latecomer.api(crewsApi.allowLogging, { params: { crewId }, body });
      await lobby.join(latecomer);
    }
    await stopLive("live-eight", "Tariq Sample");
    await openSheet("session-menu", "Session menu", "Session");
    await phone.getByRole("switch", { name: "One bar" }).click();
    await closeSheet();
    await stopLive("live-one-bar", "Makes");

    await field(mySet(phone), "Weight").fill("2000");
    await press("Done");
    await stop("live-refused", mySet(phone).getByRole("alert"));
    await field(mySet(phone), "Weight").fill("450");
    await sheet("typo-question", "Done", "right?");
    for (let setNo = 2; setNo <= 4; setNo++) await lobby.log(maya);
    await stop("live-finished", "You finished this one");

    await reopen("Session menu");
    await openSheet("end-session", "End session", "End the session?");
    await press("Leave and pass on hosting");
    await stop("left", "Rejoin");
    world.clock.advance(4 * HOUR);
    await world.runTimedWork();
    await stop("summary-unfinished", "Crew volume");
  },
};
