import { accountApi } from "@samebar/core/account/contract";
import { authApi } from "@samebar/core/auth/contract";
import { useWorld } from "@samebar/dev/testing/use-world";
import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import { devices } from "../db/tables/auth";
import { admitDevice, issueToken, signOutDevices } from "./devices";

const world = useWorld();

const another = async (member, name) => world.actAs(await admitDevice(world.ctx, member.id, name));
const expectSignedOut = (device) =>
  expect(device.api(accountApi.me)).rejects.toMatchObject({ code: "signed_out" });

test("a member sees their devices, this one first, and signs a lost one out", async () => {
  const phone = await world.member("Ada");
  const tablet = await another(phone, "iPad");
  const listed = await phone.api(authApi.devices);
  expect(listed).toMatchObject([
    { name: "Test phone", isThisDevice: true },
    { name: "iPad", isThisDevice: false },
  ]);

  await phone.api(authApi.signOutDevice, { params: { deviceId: listed[1].id } });
  await expectSignedOut(tablet);
  expect(await phone.api(authApi.devices)).toEqual([listed[0]]);
});

test("signing out everywhere closes the member's sockets on every server, and nobody else's", async () => {
  const otherServer = await world.addServer();
  const [phone, bystander] = [await world.member("Ada"), await world.member("Bo")];
  const tablet = await another(phone, "iPad");
  const sockets = [
    await phone.connect(),
    await tablet.connect(otherServer.url),
    await bystander.connect(),
  ];

  await phone.api(authApi.signOutEverywhere);

  await expect
    .poll(() => sockets.map(({ connected }) => connected.getState()))
    .toEqual([false, false, true]);
  await expectSignedOut(phone);
  await expectSignedOut(tablet);
  await otherServer.stop();
});

test("a sign-out in the middle of a handshake still closes that socket", async () => {
  const server = await world.addServer();
  const ada = await world.member("Ada");
  server.ctx.realtime.io.use((_socket, next) =>
    signOutDevices(server.ctx, eq(devices.userId, ada.id)).then(() => next()),
  );

  const { connected } = await ada.connect(server.url);

  await expect.poll(connected.getState).toBe(false);
  await server.stop();
});

test("a fifty-first device signs out the one that was unused longest", async () => {
  const oldest = await world.member("Ada");
  world.clock.advance(1);
  for (let count = 1; count < 50; count++) await issueToken(world.ctx, oldest.id, "Phone");
  const newest = await another(oldest, "Newest");
  await expectSignedOut(oldest);
  expect(await newest.api(authApi.devices)).toHaveLength(50);
});
