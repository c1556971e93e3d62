import { referralsApi } from "@samebar/core/referrals/contract";
import { DAY } from "@samebar/core/time/durations";
import { button } from "./support/controls";
import { signIn } from "./support/sign-up";
import { expect, test } from "./support/test";

test("referral: a shared link becomes 30 days of Pro when the friend upgrades", async ({
  world,
  openPhone,
}) => {
  const ada = await openPhone(await world.member("Ada"), "/settings", {
    permissions: ["clipboard-read", "clipboard-write"],
  });
  await button(ada, /^Refer a friend/).click();
  await button(ada, "Share your link").click();
  await expect(ada.getByRole("status", { name: "Notification" })).toBeVisible();
  const message = await ada.evaluate(() => navigator.clipboard.readText());

  const ben = await openPhone(null, message.slice(message.indexOf("http")));
  await button(ben, "Get started").click();
  await signIn(ben, world, "ben@example.com");
  await expect(ben.getByText("Invited by Ada")).toBeVisible();
  await ben.getByRole("textbox", { name: "Name" }).fill("Ben");
  await ben.getByRole("textbox", { name: "Bodyweight" }).fill("80");
  await button(ben, "Continue").click();
  await expect(ben).toHaveURL(/setup\/lifts/);
  await expect(ada.getByText("not upgraded yet")).toBeVisible();

  await ben.goto("/upgrade");
  await button(ben, /^Upgrade for/).click();
  await expect(ada.getByRole("group").filter({ hasText: "Ben" })).toContainText("+30 days");
  await expect(ada.getByText("30 days banked for when your trial ends.")).toBeVisible();

  world.clock.advance(15 * DAY);
  await ada.goto("/");
  await expect(ada.getByText("Pro: 30 days left")).toBeVisible();
});

test("referral: a code typed at sign-up is checked beside its field", async ({
  world,
  openPhone,
}) => {
  const { code } = await (await world.member("Ada")).api(referralsApi.mine);
  const phone = await openPhone(null);
  await signIn(phone, world, "ben@example.com");

  const field = phone.getByRole("textbox", { name: "Referral code" });
  await field.fill("ZZZZ-ZZZZ");
  await expect(phone.getByText("No one has that code.")).toBeVisible();
  await field.fill(code.toLowerCase());
  await expect(phone.getByText("Invited by Ada")).toBeVisible();
});
