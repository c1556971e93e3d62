import { readFile } from "node:fs/promises";
import { accountApi } from "@samebar/core/account/contract";
import { recordsApi } from "@samebar/core/records/contract";
import { DAY } from "@samebar/core/time/durations";
import { benchCrew } from "@samebar/dev/testing/lifters";
import { startSession } from "@samebar/dev/testing/sessions";
import { openAccount } from "@samebar/server/account/open-account";
import { admitDevice } from "@samebar/server/auth/devices";
import { field, openTab, tap } from "./support/controls";
import { addAuthenticator } from "./support/phone";
import { signIn, signUp } from "./support/sign-up";
import { expect, test } from "./support/test";

const confirm = (phone, name) => tap(phone.getByRole("dialog"), name);
const expectSignInScreen = (phone) => expect(field(phone, "E-mail address")).toBeVisible();

async function signOut(phone) {
  await openTab(phone, "Settings");
  await tap(phone, "Sign out");
  await confirm(phone, "Sign out");
  await expectSignInScreen(phone);
}

async function crewWithHistory(world) {
  const { crewId, members } = await benchCrew(world, { Ada: 100, Ben: 60 });
  const session = await startSession(world, crewId, members);
  for (const member of members) await session.log(member);
  await session.end();
  return { ada: members[0], ben: members[1], session };
}

test("check 1: a new account with a bench of 100 kg lands on an empty Home, on trial", async ({
  world,
  openPhone,
}) => {
  const phone = await openPhone(null);
  await signUp(phone, world, { email: "ada@example.com", name: "Ada" });
  await field(phone, "Barbell bench press weight").fill("100");
  await tap(phone, "Continue");

  await expect(phone.getByText("Create your first crew").first()).toBeVisible();
  await expect(phone.getByText("Trial: 15 days left")).toBeVisible();
  const ada = world.actAs(
    await admitDevice(world.ctx, await openAccount(world.ctx, "ada@example.com"), "Tablet"),
  );
  expect(await ada.api(recordsApi.listLifts)).toMatchObject([{ oneRepMax: { valueKg: 100 } }]);
});

test("mistakes on the way in are named beside the field, and nothing typed is lost", async ({
  world,
  openPhone,
}) => {
  const phone = await openPhone(null);
  await field(phone, "E-mail address").fill("ada@example");
  await tap(phone, "Send me a code");
  await expect(phone.getByRole("alert")).toHaveText(
    "Enter an e-mail address, like name@example.com.",
  );
  await field(phone, "E-mail address").fill("Ada@Example.com");
  await tap(phone, "Send me a code");

  await expect(field(phone, "Code")).toBeFocused();
  const code = world.inbox.codeFor("ada@example.com");
  await field(phone, "Code").fill(code === "000000" ? "111111" : "000000");
  await expect(phone.getByRole("alert")).toHaveText("That code isn't right. 4 tries left.");
  await field(phone, "Code").pressSequentially(`${code.slice(0, 3)} ${code.slice(3)}`);

  await field(phone, "Name").fill("Ada");
  await phone.getByRole("radio", { name: "lb", exact: true }).click();
  await field(phone, "Bodyweight").fill("1800");
  await tap(phone, "Continue");
  await expect(phone.getByRole("alert")).toHaveText("Enter 67–661 lb.");
  await expect(phone.getByRole("radio", { name: "45 lb" })).toBeChecked();
  await field(phone, "Bodyweight").fill("180,5");
  await tap(phone, "Continue");
  await expect(phone).toHaveURL(/setup\/lifts/);
  await phone.goto("/settings");
  await expect(phone.getByText("180.5 lb")).toBeVisible();
});

test("passkey: it is offered on Home, signs in without an address, and can be removed", async ({
  world,
  openPhone,
}) => {
  const ada = await world.member("Ada");
  const phone = await openPhone(null);
  await addAuthenticator(phone);
  await signIn(phone, world, ada.email);
  await tap(phone, "Add a passkey");
  await expect(phone.getByText("Skip the code next time")).toBeHidden();

  await signOut(phone);
  await tap(phone, "Sign in with a passkey");
  await openTab(phone, "Settings");
  await expect(phone.getByText(ada.email)).toBeVisible();

  await tap(phone, "Passkeys");
  await expect(phone.getByText(/ · used /)).toBeVisible();
  await tap(phone, /^Remove the passkey/);
  await confirm(phone, "Remove passkey");
  await expect(phone.getByText("No passkeys yet")).toBeVisible();
  await tap(phone, "Back");
  await signOut(phone);
  await tap(phone, "Sign in with a passkey");
  await expect(phone.getByText("That passkey no longer works.")).toBeVisible();
});

test("settings are saved, the time zone follows the phone, and the next account sees none of it", async ({
  world,
  openPhone,
}) => {
  const { ada } = await crewWithHistory(world);
  const phone = await openPhone(ada, "/history", { timezoneId: "Europe/Berlin" });
  await expect(phone.getByText("Iron Circle").first()).toBeVisible();
  await openTab(phone, "Settings");

  await tap(phone, /^Units, bar and plates/);
  await phone.getByRole("radio", { name: "lb", exact: true }).click();
  await confirm(phone, "Save");
  await expect(phone.getByText("45 lb bar · plates from 2.5 lb")).toBeVisible();
  await tap(phone, "Edit profile");
  await field(phone, "Name").fill("Ada Lovelace");
  await confirm(phone, "Save");
  await phone.getByRole("switch", { name: "Weekly recap e-mail" }).click();
  await expect
    .poll(() => ada.api(accountApi.me))
    .toMatchObject({
      name: "Ada Lovelace",
      unit: "lb",
      bodyweightKg: 80,
      recapOptIn: true,
      timeZone: "Europe/Berlin",
    });

  await tap(phone, "Signed-in devices");
  await expect(phone.getByText("This device")).toBeVisible();
  await tap(phone, "Sign out everywhere");
  await confirm(phone, "Sign out everywhere");
  await signIn(phone, world, (await world.member("Cleo")).email);
  await openTab(phone, "History");
  await expect(phone.getByText("No sessions yet")).toBeVisible();
  await expect(phone.getByText(/Iron Circle|Ada/)).toHaveCount(0);
});

test("export: both files hold a session from before the free plan's 30 days", async ({
  world,
  openPhone,
}) => {
  world.clock.advance(-60 * DAY);
  const { ada } = await crewWithHistory(world);
  world.clock.reset();
  const phone = await openPhone(ada, "/settings");
  await tap(phone, "Export your data");
  async function download(button) {
    const [file] = await Promise.all([phone.waitForEvent("download"), tap(phone, button)]);
    expect(file.suggestedFilename()).toMatch(/^samebar-\d{4}-\d\d-\d\d\.(csv|json)$/);
    return readFile(await file.path(), "utf8");
  }

  expect(await download("Export CSV")).toContain(
    ",Iron Circle,Barbell bench press,1,false,75,kg,5,",
  );
  expect(JSON.parse(await download("Export JSON"))).toMatchObject({
    version: 1,
    account: { email: ada.email },
    plan: { entitlement: { plan: "free" } },
    sessions: [{ sets: [{ actualKg: 75, reps: 5 }] }],
  });
});

test("deletion: in the app it clears the phone and leaves a Former member; on the web it takes a code", async ({
  world,
  openPhone,
}) => {
  const { ada, ben, session } = await crewWithHistory(world);
  const adasPhone = await openPhone(ada);
  await openTab(adasPhone, "Settings");
  await tap(adasPhone, "Delete account");
  await tap(adasPhone, "Delete my account");
  await confirm(adasPhone, "Delete everything");
  await expectSignInScreen(adasPhone);
  await expect
    .poll(() => adasPhone.evaluate("JSON.stringify(localStorage)"))
    .not.toMatch(new RegExp(`${ada.id}|Ada`));

  await world.finishPendingWork();
  const bensPhone = await openPhone(ben, `/history/${session.id}`);
  await expect(bensPhone.getByText("Former member").first()).toBeVisible();
  await expect(bensPhone.getByText("Barbell bench press").first()).toBeVisible();

  const web = await openPhone(null, `${world.url}/delete-account`);
  await field(web, "E-mail address").fill(ben.email);
  await tap(web, "Send me a code");
  await field(web, "Code").fill("12");
  await tap(web, "Delete my account");
  await expect(web.getByRole("alert")).toHaveText("Enter the 6 digits from the e-mail.");
  await field(web, "Code").fill(world.inbox.codeFor(ben.email));
  await tap(web, "Delete my account");
  await expect(web.getByRole("heading", { name: "Your account is deleted" })).toBeVisible();
  await expectSignInScreen(bensPhone);
});
