import { resolve } from "node:path";
import { gymsApi } from "@samebar/core/gyms/contract";
import { inventGym } from "@samebar/dev/testing/gyms";
import { field, openTab } from "../../support/controls";
import type { Guide } from "../guide";
import type { Leg } from "../leg";
import { LONG_NAME, sampleCrew } from "../sample-crew";

const MY_POSITION = { latitude: 56.156, longitude: 10.195 };
const HEVY_EXPORT = resolve(import.meta.dirname, "../../../core/imports/fixtures/hevy-lb.csv");

export const gymsAndImport: Leg = {
  name: "gyms and import",
  routes: ["(tabs)/gyms", "gyms/[gymId]", "import"],
  async walk(outset) {
    const { world, open } = outset;
    const { maya } = await sampleCrew(outset);
    const gymId = await inventGym(world.ctx, "Harbour Strength", {
      lat: 56.168,
      lon: 10.222,
      address: "Havnegade 4, Århus",
    });
    await inventGym(world.ctx, "Chalk Hall", {
      lat: 56.139,
      lon: 10.16,
      address: "Åbyvej 12, Århus",
    });
    await (await world.member(LONG_NAME)).api(gymsApi.choose, { body: { gymId } });

    const guide = await open(maya, "/gyms", { geolocation: MY_POSITION });
    await findGyms(guide);
    await addGym(guide);
    await openTab(guide.phone, "Settings");
    await importHistory(guide);
  },
};

async function findGyms({ phone, press, stop, sheet, openSheet }: Guide) {
  await stop("gyms-ask", "See who lifts near you");
  await phone.context().grantPermissions(["geolocation"]);
  await press("Use my location");
  await stop("gyms", phone.getByTestId("gym-row"));
  await phone.getByTestId("gym-row").filter({ hasText: "Harbour Strength" }).click();
  await stop("gym", "Who trains here");
  await sheet("choose-gym", "Make it my gym", "Make it your gym?");
  await openSheet("gym-member", `Invite ${LONG_NAME}`, LONG_NAME);
  await sheet("gym-new-crew", "Invite to a new crew", "New crew");
  await press("Back");
}

async function addGym({ phone, press, sheet, openSheet }: Guide) {
  await openSheet("add-gym", "Add a missing gym", "Add a gym");
  await field(phone, "Gym name").fill("Chalk House");
  await field(phone, "Position").fill("56.14, 10.16");
  await openSheet("gym-lookalikes", "Add gym", "Is it listed already?");
  await press("No, add mine");
  await phone.getByRole("dialog").first().waitFor({ state: "detached" });
  await sheet("remove-gym", "Remove this gym", "Remove Chalk House?");
  await press("Back");
}

async function importHistory({ phone, press, choose, stop, sheet, openSheet }: Guide) {
  await press("Import from another app");
  await stop("import", "Export from your old app");
  const chooser = phone.waitForEvent("filechooser");
  await press("Choose a file");
  await (await chooser).setFiles(HEVY_EXPORT);
  await stop("import-review", "From Hevy");
  await choose("Use them");
  await openSheet("import-match", /^Bench Press \(Barbell\)/, "Bench Press");
  await press("Keep it as my own exercise");
  await sheet("import-discard", "Back", "Discard your changes?");
  await press(/^Import \d/);
  await stop("import-done", "Your history is in");
  await phone.goto("/import");
  await stop("past-imports", "Your imports");
  await sheet("undo-import", "Undo hevy-lb.csv", "Undo this import?");
}
