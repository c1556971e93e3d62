import { execFileSync } from "node:child_process";
import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { crewsApi } from "@samebar/core/crews/contract";
import { MINUTE } from "@samebar/core/time/durations";
import { castMembers, setScene } from "../testing/access/scene";
import { exportFile } from "../testing/export";
import { importHistory } from "../testing/imports";
import { startPhone, type Phone } from "../testing/phone";
import { startWorld } from "../testing/world";

// Stores what this version leaves in a database, on a phone and in an export, for later ones to open.

const QUEUED_WEIGHTS_KG = [101, 102, 103];

function logNextSet(phone: Phone, sessionId: string, actualKg: number): void {
  const view = phone.shown.sessions[sessionId]?.view;
  const rows = view?.exercises.find(({ item }) => item.id === view.myItemId)?.rows;
  const nextSet = rows?.find(({ userId }) => userId === phone.account.userId)?.nextSet;
  if (!nextSet) throw new Error("The member has no set left");
  phone.sessions.logSet(sessionId, nextSet, { actualKg, reps: 5 });
}

const world = await startWorld();
const { owner, live } = await setScene(world, await castMembers(world));
await importHistory(world, owner);

const phone = await startPhone(world, owner);
const { cache, socket } = phone.account;
if (!socket.connected.getState()) await new Promise(socket.connected.subscribe);
await phone.sessions.join(live.id);
await cache.client.fetchQuery(cache.read(crewsApi.mine));
phone.link.cut();
for (const actualKg of QUEUED_WEIGHTS_KG) {
  world.clock.advance(MINUTE);
  logNextSet(phone, live.id, actualKg);
}
await phone.sessions.saved();
await world.finishPendingWork();

// The job queue is empty, and migrates its own schema.
const dumpOptions = ["--inserts", "--no-owner", "--no-acl", "--exclude-schema=graphile_worker"];
const files = {
  "export.json": await exportFile(owner, "json"),
  "export.csv": await exportFile(owner, "csv"),
  "phone.json": JSON.stringify(
    {
      at: world.clock.now(),
      signedIn: { token: owner.token, me: owner.me },
      storage: Object.fromEntries(phone.stored),
    },
    null,
    2,
  ),
  // Without comments and psql's own commands, so that any client can run it.
  "database.sql": execFileSync("pg_dump", [...dumpOptions, world.databaseUrl], {
    encoding: "utf8",
  }).replace(/^(--.*|\\.*|)\n/gm, ""),
};

const folder = join(import.meta.dirname, "fixtures", process.env.npm_package_version ?? "");
mkdirSync(folder, { recursive: true });
for (const [name, text] of Object.entries(files)) writeFileSync(join(folder, name), text);
phone.close();
await world.close();
console.log(`Wrote ${folder}`);
process.exit();
