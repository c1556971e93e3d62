import { invitesApi } from "@samebar/core/invites/contract";
import { button, field, heading, tap } from "./support/controls";
import { signIn, signUp } from "./support/sign-up";
import { expect, test } from "./support/test";

test.use({ contextOptions: { reducedMotion: "no-preference" } });

test("an invite link outlasts sign-up and restarts, and Back from it leads Home", async ({
  world,
  openPhone,
}) => {
  const ada = await world.member("Ada");
  const { code } = await ada.api(invitesApi.shareCode, {
    params: { crewId: await world.crew(ada) },
  });

  const phone = await openPhone(null, `/join/${code}`);
  await expect(phone).toHaveURL("/sign-in");
  await phone.goto("/");
  await signUp(phone, world, { email: "ben@example.com", name: "Ben" });
  await phone.reload();
  await button(phone, "Continue").click();
  await expect(heading(phone, "Ada invites you")).toBeVisible();

  await button(phone, "Back").click();
  await expect(heading(phone, "Hey, Ben")).toBeVisible();
  await phone.reload();
  await expect(heading(phone, "Create your first crew")).toBeVisible();
});

test("a member who signs in lands on the link, and a dead link leads Home", async ({
  world,
  openPhone,
}) => {
  const ada = await world.member("Ada");
  const phone = await openPhone(null, "/records");
  await signIn(phone, world, ada.email);
  await expect(phone.getByRole("tab", { selected: true })).toHaveText("Records");

  await phone.goto("/no/such/page");
  await expect(heading(phone, "This link leads nowhere")).toBeVisible();
  await button(phone, "Go to Home").click();
  await expect(heading(phone, "Hey, Ada")).toBeVisible();
});

test("a sheet closes by a drag or a tap outside, but asks before it drops typed text", async ({
  world,
  openPhone,
}) => {
  const ada = await world.member("Ada");
  const phone = await openPhone(ada, `/crews/${await world.crew(ada)}`);
  const sheet = phone.getByRole("dialog");
  const tapOutside = () => phone.getByTestId("sheet-scrim").click({ position: { x: 20, y: 20 } });

  await button(phone, "Crew settings").click();
  await heading(sheet, "Crew settings").hover();
  await phone.mouse.down();
  await phone.mouse.move(200, 840, { steps: 10 });
  await phone.mouse.up();
  await expect(sheet).toBeHidden();

  await button(phone, "Crew settings").click();
  await tapOutside();
  await expect(sheet).toBeHidden();

  await button(phone, "Crew settings").click();
  await button(sheet, "Rename").click();
  await sheet.getByRole("textbox").fill("Dawn patrol");
  await tapOutside();
  await button(sheet, "Keep editing").click();
  await expect(sheet.getByRole("textbox")).toHaveValue("Dawn patrol");
  await phone.keyboard.press("Escape");
  await button(sheet, "Discard").click();
  await expect(sheet).toBeHidden();
});

test("when the keyboard opens over a form's last field, the field and its button stay in view", async ({
  world,
  openPhone,
}) => {
  const phone = await openPhone(await world.member("Ada", { hasProfile: false }), "/", {
    viewport: { width: 320, height: 568 },
  });
  const field = phone.getByRole("textbox", { name: "Bodyweight" });
  await field.click();

  await phone.setViewportSize({ width: 320, height: 300 });
  await expect(button(phone, "Continue")).toBeInViewport({ ratio: 1 });
  await expect(field).toBeInViewport({ ratio: 1 });
});

test("Back asks before it drops typed text", async ({ world, openPhone }) => {
  const phone = await openPhone(await world.member("Ada"), "/crews/new");
  await field(phone, "Crew name").fill("Iron Circle");

  await tap(phone, "Back");
  await tap(phone, "Keep editing");
  await expect(field(phone, "Crew name")).toHaveValue("Iron Circle");

  await tap(phone, "Back");
  await tap(phone, "Discard");
  await expect(heading(phone, "Create your first crew")).toBeVisible();
});
