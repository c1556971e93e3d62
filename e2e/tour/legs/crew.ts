import { invitesApi } from "@samebar/core/invites/contract";
import { PROGRAMME } from "@samebar/dev/seed/programme";
import { plannedItem } from "@samebar/dev/testing/workouts";
import type { Guide } from "../guide";
import type { Leg } from "../leg";
import { LONG_NAME, sampleCrew } from "../sample-crew";

export const crew: Leg = {
  name: "a crew and its workout",
  routes: ["(tabs)/index", "crews/[crewId]", "generate", "workouts/[workoutId]"],
  async walk(outset) {
    const { world, open } = outset;
    const { maya } = await sampleCrew(outset);
    const guide = await open(maya, "/");
    const { press, stop, sheet } = guide;
    await stop("home", "This month");

    const stranger = await world.member(LONG_NAME);
    const params = { crewId: await world.crew(stranger) };
    await stranger.api(invitesApi.invitePerson, { params, body: { personId: maya.id } });
    await stop("home-invited", "invites you");
    await sheet("block", `Block ${LONG_NAME}`, "Block");
    await press("Accept");
    await press("Back");
    await guide.openSheet("which-crew", "Start session", "Which crew?");
    await guide.closeSheet();

    await press(/^Sample Crew/);
    await manageCrew(guide);
    world.model.replyNext({ json: { items: PROGRAMME[0]?.slots.map(plannedItem) } });
    await press("Generate");
    await buildWorkout(guide);
    await keepRoutine(guide);
  },
};

async function manageCrew({ phone, choose, stop, sheet, openSheet, reopen, closeSheet }: Guide) {
  await stop("crew", "This week");
  await openSheet("invite-by-code", "Invite", "Invite to");
  await choose("Find by name");
  await phone.getByRole("searchbox").fill("Max");
  await stop("invite-by-name", LONG_NAME);
  await closeSheet();
  await openSheet("member", /^Jonas/, "Jonas");
  await sheet("remove-member", "Remove from crew", "Remove Jonas");
  await reopen(/^Jonas/);
  await sheet("hand-over", "Make owner", "the owner?");
  await openSheet("crew-settings", "Crew settings", "Crew settings");
  await sheet("rename-crew", "Rename", "Rename crew");
  await reopen("Crew settings");
  await sheet("leave-crew", "Leave crew", "Leave Sample Crew?");
  await reopen("Crew settings");
  await sheet("delete-crew", "Delete crew", "Delete Sample Crew?");
}

async function buildWorkout({ press, choose, stop, sheet, openSheet, closeSheet }: Guide) {
  await stop("generator", "Suggested");
  await sheet("routines-empty", "Routines", "Routines");
  await choose("Custom");
  await stop("generator-custom", /^Muscle groups/);
  await choose("Push");
  await press("Generate");
  await stop("workout", "Start live");
  await sheet("reorder", "Reorder", "Reorder");
  await sheet("prescription", "Edit Barbell bench press", "Barbell bench press");
  await openSheet("swap", "Swap Barbell bench press", "Swap");
  await sheet("exercise-picker", "Browse all exercises", "Choose an exercise");
  await closeSheet();
}

async function keepRoutine({ phone, press, sheet, openSheet }: Guide) {
  await openSheet("save-routine", "Save as a routine", "Save as a routine");
  await press("Save routine");
  await phone.getByRole("dialog").waitFor({ state: "detached" });
  await openSheet("routine", "Rename or delete routine", "Routine");
  await sheet("delete-routine", "Delete routine", "Delete Push?");
  await press("Back");
  await sheet("routines", "Routines", "Routines");
}
