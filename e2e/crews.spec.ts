import { invitesApi } from "@samebar/core/invites/contract";
import { DAY } from "@samebar/core/time/durations";
import { tap } from "./support/controls";
import { expect, test } from "./support/test";

async function inviteByName(phone, typed, name) {
  await tap(phone, "Invite");
  await phone.getByRole("radio", { name: "Find by name" }).click();
  await phone.getByRole("searchbox").fill(typed);
  await tap(phone, `Invite ${name} to Iron Circle`);
  await expect(phone.getByText("Invited")).toBeVisible();
  await tap(phone, "Close");
}

test("check 3: an invite left for 7 days shows expired and can't be accepted", async ({
  world,
  openPhone,
}) => {
  const [ada, ben] = [await world.member("Ada"), await world.member("Ben Okafor")];
  const owner = await openPhone(ada, `/crews/${await world.crew(ada)}`);
  const invitee = await openPhone(ben);
  await inviteByName(owner, "oka", "Ben Okafor");
  await expect(invitee.getByText("Ada invites you", { exact: true })).toBeVisible();

  world.clock.advance(7 * DAY);
  await tap(invitee, "Accept");
  await expect(invitee.getByText("This invite has expired")).toBeVisible();
  await expect(invitee.getByText("Expired", { exact: true })).toBeVisible();
  await expect(invitee.getByRole("button", { name: "Accept" })).toBeHidden();
  await expect(invitee.getByText("Create your first crew")).toBeVisible();

  await owner.reload();
  await expect(owner.getByRole("group").filter({ hasText: "Ben Okafor" })).toContainText("Expired");
  await expect(owner.getByText("1 of 8")).toBeVisible();
});

test("crews: create, join by code, rename, hand over and remove, seen live on the other phone", async ({
  world,
  openPhone,
}) => {
  const ada = await openPhone(await world.member("Ada"));
  await tap(ada, "Create a crew");
  await ada.getByLabel("Crew name").fill("x");
  await tap(ada, "Create crew");
  await expect(ada.getByText("Use 2–30 characters.")).toBeVisible();
  await ada.getByLabel("Crew name").fill("Dawn Patrol");
  await tap(ada, "Create crew");
  await tap(ada, "Invite");
  const code = await ada.getByTestId("invite-code").innerText();
  await tap(ada, "Close");

  const ben = await openPhone(await world.member("Ben"));
  await tap(ben, "Join by code");
  await ben.getByLabel("Invite code").fill("AAAA AAAA");
  await tap(ben, "Join crew");
  await expect(ben.getByText("No crew has that code")).toBeVisible();
  await ben.getByLabel("Invite code").fill(code.toLowerCase());
  await tap(ben, "Join crew");
  await expect(ada.getByText("2 of 8")).toBeVisible();

  await tap(ada, "Crew settings");
  await tap(ada, "Rename");
  await ada.getByLabel("Crew name").fill("Night Shift");
  await tap(ada, "Save");
  await expect(ben.getByRole("heading", { name: "Night Shift" })).toBeVisible();

  await tap(ada, "Ben");
  await tap(ada, "Make owner");
  await tap(ada.getByRole("dialog", { name: "Make Ben the owner?" }), "Make owner");
  await tap(ben, "Ada");
  await tap(ben, "Remove from crew");
  await tap(ben, "Remove");
  await expect(ada.getByRole("heading", { name: "You are not in this crew" })).toBeVisible();
});

test("crews: blocking an inviter removes the invite, and after unblocking a new one can be accepted", async ({
  world,
  openPhone,
}) => {
  const [ada, ben] = [await world.member("Ada"), await world.member("Ben")];
  const params = { crewId: await world.crew(ada) };
  const invite = () => ada.api(invitesApi.invitePerson, { params, body: { personId: ben.id } });
  const phone = await openPhone(ben);
  await invite();
  await tap(phone, "Block Ada");
  await tap(phone, "Block");
  await expect(phone.getByRole("button", { name: "Accept" })).toBeHidden();
  await expect(phone.getByText("Ada is blocked")).toBeVisible();

  await phone.goto("/settings/blocked");
  await tap(phone, "Unblock Ada");
  await expect(phone.getByText("Nobody is blocked")).toBeVisible();
  await invite();
  await phone.goto("/");
  await tap(phone, "Accept");
  await expect(phone.getByText("2 of 8")).toBeVisible();
});
