import { exercisesApi } from "@samebar/core/exercises/contract";
import { peopleApi } from "@samebar/core/people/contract";
import { referralsApi } from "@samebar/core/referrals/contract";
import { issueToken } from "@samebar/server/auth/devices";
import { field } from "../../support/controls";
import { addAuthenticator } from "../../support/phone";
import type { Leg } from "../leg";
import { LONG_NAME, sampleCrew } from "../sample-crew";

export const settings: Leg = {
  name: "settings",
  routes: [
    "(tabs)/settings",
    ...["settings/referrals", "settings/exercises", "settings/watch", "settings/blocked"],
    ...["settings/privacy", "settings/export", "settings/passkeys", "settings/devices"],
    ...["settings/credits", "settings/delete"],
  ],
  async walk(outset) {
    const { world, open } = outset;
    const { maya } = await sampleCrew(outset);
    const other = await world.member(LONG_NAME);
    const { code } = await maya.api(referralsApi.mine);
    await other.api(referralsApi.enterCode, { body: { code } });
    await maya.api(peopleApi.block, { params: { personId: other.id } });
    await maya.api(exercisesApi.create, {
      body: { name: "Sled drag", primaryMuscle: "quads", equipment: "machine", loading: "single" },
    });
    await issueToken(world.ctx, maya.id, "iPhone 15");
    const { phone, press, stop, sheet, screen, openSheet } = await open(maya, "/settings");

    await stop("settings", "Refer a friend");
    await openSheet("edit-profile", "Edit profile", "Your profile");
    await field(phone, "Name").fill("Maya S");
    await press("Close");
    await stop("discard-question", "Discard what you typed?");
    await press("Discard");
    await screen("referrals", /^Refer a friend/, "Pro earned");
    await sheet("units", /^Units, bar and plates/, "Units, bar and plates");
    await press("Your exercises");
    await stop("own-exercises", "Sled drag");
    await sheet("new-exercise", "New exercise", "New exercise");
    await sheet("remove-own-exercise", "Remove Sled drag", "Remove Sled drag?");
    await press("Back");
    await screen("watch", /^Watch/, "Heart rate and workouts");
    await screen("blocked", "Blocked people", "Unblock");
    await screen("privacy", /^What we store/, "Only you see");
    await screen("export", "Export your data", "Sets for a spreadsheet");
    await press("Passkeys");
    await stop("passkeys-empty", "No passkeys yet");
    await addAuthenticator(phone);
    await press("Add a passkey");
    await stop("passkeys", "not used yet");
    await sheet("remove-passkey", /^Remove the passkey/, "Remove this passkey?");
    await press("Back");
    await press("Signed-in devices");
    await stop("devices", "This device");
    await sheet("sign-out-everywhere", "Sign out everywhere", "Sign out everywhere?");
    await press("Back");
    await screen("credits", "Credits and licences", "Typeface");
    await sheet("sign-out", "Sign out", "Sign out?");
    await press("Delete account");
    await stop("delete-account", "What goes");
    await sheet("delete-for-good", "Delete my account", "Delete for good?");
  },
};
