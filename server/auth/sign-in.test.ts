import { accountApi } from "@samebar/core/account/contract";
import { authApi } from "@samebar/core/auth/contract";
import { DAY, MINUTE } from "@samebar/core/time/durations";
import { useWorld } from "@samebar/dev/testing/use-world";
import { expect, test } from "vitest";
import { devices, emailCodes } from "../db/tables/auth";

const world = useWorld();

const requestCode = (email) => world.publicApi(authApi.requestCode, { body: { email } });
const signIn = (email, code) =>
  world.publicApi(authApi.signIn, { body: { email, code, deviceName: "Phone" } });
const mailedCode = (email) => requestCode(email).then(() => world.inbox.codeFor(email));
const otherThan = (code) => (code === "000000" ? "000001" : "000000");

test("a mailed code signs in once, and the address ignores case and spaces", async () => {
  await requestCode("  Ada@Example.com ");
  const code = world.inbox.codeFor("ada@example.com");
  const first = await signIn("ADA@example.com", code);

  expect(await world.actAs(first).api(accountApi.me)).toMatchObject({
    email: "ada@example.com",
    hasProfile: false,
  });
  await expect(signIn("ada@example.com", code)).rejects.toMatchObject({ code: "expired" });
  const again = await signIn("ada@example.com", await mailedCode("ada@example.com"));
  expect(again.me.id).toBe(first.me.id);
});

test("codes and tokens are stored hashed", async () => {
  const code = await mailedCode("hash@example.com");
  const stored = await world.db.select().from(emailCodes);
  expect(stored.flatMap(Object.values)).not.toContain(code);
  const { token } = await signIn("hash@example.com", code);
  expect(JSON.stringify(await world.db.select().from(devices))).not.toContain(token);
});

test("a code allows five tries, also when they come at once", async () => {
  const code = await mailedCode("guess@example.com");
  const guesses = await Promise.allSettled(
    Array.from({ length: 8 }, () => signIn("guess@example.com", otherThan(code))),
  );
  expect(guesses.filter(({ reason }) => reason.code === "invalid")).toHaveLength(5);
  await expect(signIn("guess@example.com", code)).rejects.toMatchObject({ code: "expired" });
});

test("a code works until its tenth minute ends", async () => {
  world.clock.freeze();
  const [early, late] = [
    await mailedCode("early@example.com"),
    await mailedCode("late@example.com"),
  ];
  world.clock.advance(10 * MINUTE - 1);
  await expect(signIn("early@example.com", early)).resolves.toHaveProperty("token");
  world.clock.advance(1);
  await expect(signIn("late@example.com", late)).rejects.toMatchObject({ code: "expired" });
});

test("the sixth code in a row is refused with the time to wait", async () => {
  for (let sent = 0; sent < 5; sent++) await requestCode("eager@example.com");
  await expect(requestCode("eager@example.com")).rejects.toThrow(
    "Too many codes for this address. Try again in 15 minutes.",
  );
});

test("a mail server that is down gets an honest message, and the last code still works", async () => {
  const code = await mailedCode("down@example.com");
  world.inbox.setDown(true);
  await expect(requestCode("down@example.com")).rejects.toThrow("We couldn't send the e-mail");
  world.inbox.setDown(false);
  await expect(signIn("down@example.com", code)).resolves.toHaveProperty("token");
});

test("signing out revokes the token and closes its socket", async () => {
  const member = await world.member("Ada");
  const socket = await member.connect();
  await member.api(authApi.signOut);
  await expect.poll(() => socket.connected.getState()).toBe(false);
  await expect(member.api(accountApi.me)).rejects.toMatchObject({ code: "signed_out" });
  await expect(member.connect()).rejects.toThrow("refused");
});

test("a token lasts while it is used, and expires after 180 days unused", async () => {
  const [regular, absent] = [await world.member("Regular"), await world.member("Absent")];
  for (const days of [100, 80]) {
    world.clock.advance(days * DAY);
    await expect(regular.api(accountApi.me)).resolves.toHaveProperty("id", regular.id);
  }
  await expect(absent.api(accountApi.me)).rejects.toMatchObject({ code: "signed_out" });
  await world.runTimedWork();
  expect(await world.db.$count(devices)).toBe(1);
  expect(await world.db.$count(emailCodes)).toBe(0);
});
