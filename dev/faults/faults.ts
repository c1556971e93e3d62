import { deepEqual, equal, rejects } from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { authApi } from "@samebar/core/auth/contract";
import { crewsApi } from "@samebar/core/crews/contract";
import { createApi } from "../../data/api";
import { waitOut } from "../simulation/agreement";
import type { Phone } from "../testing/phone";
import { generateWorkout } from "../testing/workouts";
import type { Member } from "../testing/world";
import type { ClusterServer } from "./cluster";
import type { Fault, Scene } from "./endure";

const apiOn = ({ process }: ClusterServer, { token }: Member) =>
  createApi({ apiUrl: process.url, token, isOnline: () => true });

const statusOf = async ({ process }: ClusterServer, path: string) =>
  (await fetch(process.url + path)).status;

async function admitsToOutage({ first, host, phones }: Scene): Promise<void> {
  const [health, readiness] = await Promise.all([
    statusOf(first, "/health"),
    statusOf(first, "/ready"),
    rejects(apiOn(first, host)(crewsApi.mine), { code: "try_again" }),
  ]);
  deepEqual({ health, readiness }, { health: 200, readiness: 503 });
  equal(Boolean(phones[0]?.shown.queued.length), true, "A set that is not stored shows as waiting");
}

async function allShowStorage(phones: Phone[], full: boolean): Promise<void> {
  const wrong = await waitOut(() => phones.filter(({ shown }) => shown.storageFull !== full));
  equal(wrong.length, 0, "Every phone says whether its storage is full");
}

export const FAULTS: Record<string, Fault> = {
  async "a server is killed"({ first, lift, allInStep }) {
    await first.process.stop("SIGKILL");
    lift();
    await allInStep();
    await first.startAgain();
  },

  async "a server is told to stop"({ second, lift, allInStep }) {
    equal(await second.process.stop("SIGTERM"), 0);
    lift();
    await allInStep();
    await second.startAgain();
  },

  async "one server's database connections are cut"(scene) {
    scene.first.database.cut();
    scene.lift();
    await admitsToOutage(scene);
    scene.first.database.restore();
  },

  async "the database stores sets, and is gone before it can say so"(scene) {
    const links = [scene.first.database, scene.second.database];
    for (const link of links) link.loseReplies();
    scene.lift();
    await statusOf(scene.first, "/health");
    for (const link of links) link.cut();
    await admitsToOutage(scene);
    for (const link of links) link.restore();
  },

  async "the model stalls"({ world, first, host, crewId, lift, allInStep }) {
    world.model.replyNext({ stall: "mid-body" });
    const generate = () => generateWorkout({ ...host, api: apiOn(first, host) }, crewId);
    lift();
    await Promise.all([rejects(generate(), { code: "model_failed" }), allInStep()]);
    await generate();
  },

  async "the mail server stops"({ world, first, host, lift, allInStep }) {
    const body = { email: `${randomUUID()}@example.com` };
    const requestCode = () => apiOn(first, host)(authApi.requestCode, { body });
    world.inbox.setDown(true);
    lift();
    await Promise.all([rejects(requestCode(), /couldn't send the e-mail/), allInStep()]);
    world.inbox.setDown(false);
    await requestCode();
    equal(world.inbox.mails.at(-1)?.to, body.email);
  },

  async "the phones' storage fills up"({ phones, lift, allInStep }) {
    for (const { faults } of phones) faults.storageFull = true;
    phones[0]?.link.cut();
    lift();
    await allShowStorage(phones, true);
    phones[0]?.link.restore();
    await allInStep();
    for (const { faults } of phones) faults.storageFull = false;
    await allShowStorage(phones, false);
  },

  // Last, because each connection that it silenced is found out only when it is next used.
  async "one server's database connections go silent"(scene) {
    scene.first.database.goSilent();
    scene.lift();
    await admitsToOutage(scene);
    scene.first.database.restore();
  },
};
