import { invitesApi } from "@samebar/core/invites/contract";
import { BENCH, enterOneRepMaxes } from "@samebar/dev/testing/lifters";
import { openLobby } from "@samebar/dev/testing/sessions";
import { pushTargets } from "@samebar/server/notifications/push-tokens";
import { button } from "./support/controls";
import { expect, test } from "./support/test";

test("notifications: offered once there is a crew, and each opens its screen", async ({
  world,
  openPhone,
}) => {
  const [ada, ben] = [await world.member("Ada"), await world.member("Ben")];
  await enterOneRepMaxes(ada, { [BENCH]: 100 });
  const phone = await openPhone(ada);
  const tap = (hasText: string) =>
    phone.getByRole("status", { name: "Notification" }).filter({ hasText }).click();

  await expect(phone.getByText("Trial: 15 days left")).toBeVisible();
  await expect(button(phone, "Notify me")).toBeHidden();
  const crewId = await world.crew(ben, ada);
  await phone.reload();
  await button(phone, "Notify me").click();
  await expect.poll(() => pushTargets(world.db, ada.id)).toHaveLength(1);

  await phone.getByRole("tab", { name: "Records" }).click();
  await ben.api(invitesApi.invitePerson, {
    params: { crewId: await world.crew(ben) },
    body: { personId: ada.id },
  });
  await tap("Ben invites you");
  await expect(button(phone, /^Accept/)).toBeVisible();

  const session = await openLobby(world, crewId, [ben, ada]);
  await tap("Iron Circle is starting");
  await expect(phone).toHaveURL(`/session/${session.id}`);

  await session.join(ada);
  await session.start();
  await session.log(ada, { actualKg: 105, reps: 3 });
  await tap("New PR");
  await expect(phone).toHaveURL(`/exercises/${BENCH}`);
});
