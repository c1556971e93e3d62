import { serverEvent } from "@samebar/core/contract/event";
import { startDatabaseLink } from "@samebar/dev/testing/link";
import { useWorld } from "@samebar/dev/testing/use-world";
import { expect, onTestFinished, test } from "vitest";
import { signOutEverywhere } from "../auth/devices";
import { userRoom } from "./realtime";

const world = useWorld();
const note = serverEvent<string>("note");

async function serverBehindLink() {
  const link = await startDatabaseLink(world.databaseUrl);
  const server = await world.addServer({ DATABASE_URL: link.url, DATABASE_TIMEOUT_SECONDS: "2" });
  onTestFinished(async () => {
    // Or stopping would wait for each silenced connection to time out.
    link.cut();
    link.restore();
    await expect.poll(async () => (await fetch(`${server.url}/ready`)).status).toBe(200);
    await server.stop().then(link.close);
  });
  return { link, server };
}

async function notesOf(member, url) {
  const notes = [];
  (await member.connect(url)).on(note, (text) => notes.push(text));
  return notes;
}

test("messages of any size reach another server's phones once, and in order", async () => {
  const [{ server }, ada] = [await serverBehindLink(), await world.member("Ada")];
  const [here, there] = [await notesOf(ada, world.url), await notesOf(ada, server.url)];
  const sent = ["one", "🏋️ é\0".repeat(9000), "same", "same"];

  for (const text of sent) world.ctx.realtime.emit(userRoom(ada.id), note, text);

  await expect.poll(() => there).toEqual(sent);
  expect(here).toEqual(sent);
});

test("what a server could not tell the others, it tells them once it can", async () => {
  const [{ server, link }, ada] = [await serverBehindLink(), await world.member("Ada")];
  const notes = await notesOf(ada, world.url);

  link.cut();
  server.ctx.realtime.emit(userRoom(ada.id), note, "late");
  await expect.poll(() => world.logLines.join()).toContain("could not reach the other servers");
  link.restore();

  await expect.poll(() => notes).toEqual(["late"]);
});

test.each(["cut", "goSilent"])(
  "a sign-out that a server missed (%s) still closes its socket",
  async (fault) => {
    const [{ server, link }, ada] = [await serverBehindLink(), await world.member("Ada")];
    const witness = await world.addServer();
    const [socket, witnessed] = [await ada.connect(server.url), await ada.connect(witness.url)];

    link[fault]();
    await signOutEverywhere(world.ctx, ada.id);
    await expect.poll(() => witnessed.connected.getState()).toBe(false);
    link.restore();

    await expect.poll(() => socket.connected.getState()).toBe(false);
    await witness.stop();
  },
);
