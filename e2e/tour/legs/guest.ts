import { crewsApi } from "@samebar/core/crews/contract";
import { MINUTE } from "@samebar/core/time/durations";
import { BENCH } from "@samebar/dev/testing/lifters";
import { openLobby } from "@samebar/dev/testing/sessions";
import { onlyRow } from "@samebar/server/db/database";
import { field } from "../../support/controls";
import { doneButton, logSet, mySet } from "../../support/live";
import { expect } from "../../support/test";
import type { Leg } from "../leg";
import { sampleCrew } from "../sample-crew";

export const guest: Leg = {
  name: "a session that a crewmate hosts",
  routes: [],
  async walk(outset) {
    const { world, open } = outset;
    const { maya, crewmates, crewId } = await sampleCrew(outset);
    const host = onlyRow(crewmates.slice(0, 1));
    const allowLogging = (crewMayLog: boolean) =>
      host.api(crewsApi.allowLogging, { params: { crewId }, body: { crewMayLog } });
    await allowLogging(true);
    const lobby = await openLobby(world, crewId, [host, maya], [BENCH, "dumbbell-fly"]);
    await lobby.join(maya);
    const { phone, press, stop, sheet, reopen } = await open(maya, `/session/${lobby.id}`);
    await stop("lobby-guest", "Leave the lobby");

    await lobby.start();
    await expect(doneButton(phone)).toBeEnabled();
    await field(mySet(phone), "Reps").fill("12");
    await logSet(phone);
    await stop("live-record", "New PR");

    await phone.goOffline();
    await press(`Log a set for ${host.name}`);
    await allowLogging(false);
    await lobby.disconnect();
    world.clock.advance(10 * MINUTE);
    await phone.goOnline();
    await phone.getByText("Take over as host").waitFor();
    await stop("live-set-refused", "is not saved yet");
    await sheet("fix-set", "Fix this set", "Set 1");

    await press("Look ahead");
    await stop("live-no-target", "Dumbbell fly");
    await reopen("Session menu");
    await sheet("leave-session", "Leave session", "Leave the session?");
  },
};
