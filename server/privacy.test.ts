import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";
import { authApi } from "@samebar/core/auth/contract";
import { listenOnLoopback, LOOPBACK } from "@samebar/dev/loopback";
import { castMembers, PRIVATE, privateFactsIn, setScene } from "@samebar/dev/testing/access/scene";
import { ACCESS_TABLE } from "@samebar/dev/testing/access/table";
import { useWorld } from "@samebar/dev/testing/use-world";
import { beforeAll, expect, test } from "vitest";
import { createApi } from "../data/api";

const world = useWorld({ LOG_LEVEL: "debug" });

/** The member behind a relay that keeps every byte that the server sends them. */
async function recorded(member) {
  const chunks = [];
  const relay = createServer({ noDelay: true }, (phone) => {
    const server = connect({ port: world.server.port, host: LOOPBACK, noDelay: true });
    server.on("data", (chunk) => chunks.push(chunk));
    pipeline(phone, server, phone, () => server.destroy());
  }).unref();
  const apiUrl = `http://${LOOPBACK}:${await listenOnLoopback(relay)}`;
  return {
    ...member,
    api: createApi({ apiUrl, token: member.token, isOnline: () => true }),
    connect: () => member.connect(apiUrl),
    received: () => Buffer.concat(chunks).toString(),
  };
}

let scene;

beforeAll(async () => {
  const cast = await castMembers(world);
  for (const role of Object.keys(cast)) cast[role] = await recorded(cast[role]);
  await cast.stranger.connect();
  scene = await setScene(world, cast);

  const reads = ACCESS_TABLE.filter(({ name }) => name.startsWith("GET /v1"));
  async function everyoneReadsEverything() {
    for (const reader of [scene.owner, scene.member, scene.removed, scene.stranger])
      await Promise.allSettled(reads.map(async ({ prepare }) => (await prepare(scene, reader))()));
  }
  await everyoneReadsEverything();
  await scene.live.log(scene.owner, { actualKg: 133.75, heartRate: PRIVATE.heartRate });
  await scene.live.end();
  await everyoneReadsEverything();
});

test("the recording would show a leak: its owner receives every private fact", () => {
  expect(privateFactsIn(scene.owner.received())).toEqual(Object.keys(PRIVATE));
});

test.each(["member", "removed", "stranger"])(
  "through two sessions, the %s receives no one else's address, bodyweight, heart rate or 1RM",
  (role) => {
    const received = scene[role].received();
    expect(privateFactsIn(received)).toEqual([]);
    expect(new Set(received.match(/[\w.-]+@example\.com/g))).toEqual(new Set([scene[role].email]));
  },
);

test("a crewmate receives the crew's sets, and a stranger nothing of its sessions", () => {
  for (const ofTheCrew of ["session:changed", "133.75", scene.live.id, scene.past.id]) {
    expect(scene.member.received()).toContain(ofTheCrew);
    expect(scene.stranger.received()).not.toContain(ofTheCrew);
  }
});

test("no answer may be kept by a phone's HTTP cache", () => {
  const heads = scene.owner.received().match(/HTTP\/1\.1 [2-5]\d\d .*?\r\n\r\n/gs);
  expect(heads.length).toBeGreaterThan(50);
  expect(heads.filter((head) => !head.includes("cache-control: no-store"))).toEqual([]);
});

test("the log holds no code, token, address or name, also when things go wrong", async () => {
  const { email } = scene.owner;
  const requestCode = (address) =>
    world.publicApi(authApi.requestCode, { body: { email: address } });
  const signIn = (code) =>
    world.publicApi(authApi.signIn, { body: { email, code, deviceName: "Phone" } });
  await requestCode(email);
  const code = world.inbox.codeFor(email);
  const { token } = await signIn(code);
  await expect(signIn(code)).rejects.toThrow("no longer works");
  world.inbox.refusedAddresses.add("bounces@example.com");
  await expect(requestCode("bounces@example.com")).rejects.toThrow("couldn't send");
  for (const path of [
    `/join/${scene.sharedCode.code}`,
    `/nowhere/${token}?email=${email}`,
    `/%zz/${token}`,
  ])
    await fetch(world.url + path);

  const log = world.logLines.join("");
  expect(log).toContain("a code could not be mailed");
  expect(log).not.toMatch(new RegExp(`(?<!"pid":)\\b${code}\\b`));
  for (const secret of ["@example.com", token, scene.owner.token, scene.sharedCode.code, "Olga"])
    expect(log).not.toContain(secret);
});
