import { authApi } from "@samebar/core/auth/contract";
import { notificationsApi } from "@samebar/core/notifications/contract";
import { useWorld } from "@samebar/dev/testing/use-world";
import type { Member } from "@samebar/dev/testing/world";
import { expect, test } from "vitest";
import { notify } from "./notify";
import { pushTargets } from "./push-tokens";

const world = useWorld({ LOG_LEVEL: "silent" });

const register = (member: Member, token: string) =>
  member.api(notificationsApi.register, { body: { token } });
const tokensOf = async ({ id }: Member) =>
  (await pushTargets(world.db, id)).map(({ token }) => token);

test.each([
  ["notifyRecords", ["invite", "session"]],
  ["notifyInvites", ["record", "session"]],
  ["notifySessions", ["invite", "record"]],
])("switching off %s silences that kind alone", async (setting, stillSent) => {
  const { id } = await world.member("Ada", { [setting]: false });
  for (const kind of ["record", "invite", "session"] as const)
    notify(world.ctx, [id], { kind, title: kind, body: "", path: "/" });
  await world.finishPendingWork();
  const sent = world.notifier.sent.filter(({ userId }) => userId === id);
  expect(sent.map(({ title }) => title).sort()).toEqual(stillSent);
});

test("a push that fails holds up no other", async () => {
  const [ada, ben] = [await world.member("Ada"), await world.member("Ben")];
  const reached: string[] = [];
  const send = (userId: string) =>
    userId === ada.id
      ? Promise.reject(new Error("Unregistered"))
      : Promise.resolve(void reached.push(userId));
  notify({ ...world.ctx, notifier: { send } }, [ada.id, ben.id], {
    kind: "session",
    title: "Your crew is starting",
    body: "",
    path: "/",
  });
  await world.finishPendingWork();
  expect(reached).toEqual([ben.id]);
});

test("a push token is replaced, follows the phone to the next account, and goes at sign-out", async () => {
  const [ada, ben] = [await world.member("Ada"), await world.member("Ben")];
  await register(ada, "old");
  await register(ada, "new");
  expect(await tokensOf(ada)).toEqual(["new"]);

  await register(ben, "new");
  expect([await tokensOf(ada), await tokensOf(ben)]).toEqual([[], ["new"]]);

  await ben.api(authApi.signOut);
  expect(await tokensOf(ben)).toEqual([]);
});
