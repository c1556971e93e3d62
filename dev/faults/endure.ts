import { auditSession, waitOut } from "../simulation/agreement";
import { createLedger } from "../simulation/ledger";
import { BENCH, benchCrew } from "../testing/lifters";
import { startPhone, type Phone } from "../testing/phone";
import { startSession } from "../testing/sessions";
import type { Member, World } from "../testing/world";
import type { Cluster } from "./cluster";

const CREW = { Ada: 100, Ben: 60, Cy: 80, Dee: 45 };

export interface Scene extends Cluster {
  world: World;
  crewId: string;
  host: Member;
  /** On the first and the second server in turn. */
  phones: Phone[];
  /** Everyone logs their next set. */
  lift: () => void;
  /** Resolves once every phone shows every set, and rejects if that never happens. */
  allInStep: () => Promise<void>;
}

/** Breaks something, checks what members are told meanwhile, and mends it. */
export type Fault = (scene: Scene) => Promise<void>;

/** Has a crew train through a fault, which strikes while sets are on their way. */
export async function endure(world: World, cluster: Cluster, fault: Fault) {
  const { crewId, members } = await benchCrew(world, CREW);
  const session = await startSession(world, crewId, members, [{ exerciseId: BENCH, sets: 10 }]);
  await session.disconnect();

  const clock = { now: Date.now };
  const ledger = createLedger();
  const [even, odd] = cluster.entrances;
  const phones = await Promise.all(
    members.map((member, at) => startPhone({ clock, server: at % 2 ? odd : even }, member)),
  );
  const audit = () => auditSession(world, session.id, phones, ledger);

  function lift(): void {
    for (const { shown, sessions, account } of phones) {
      const rows = shown.sessions[session.id]?.view.exercises.flatMap(({ rows }) => rows);
      const planned = rows?.find(({ userId }) => userId === account.userId)?.nextSet;
      const [now, lifted] = [clock.now(), { actualKg: ledger.unusedKg(), reps: 5 }];
      const set = planned && sessions.logSet(session.id, planned, lifted);
      if (!set) throw new Error("A phone would not log its next set");
      ledger.logged(set, undefined, now);
    }
  }

  async function allInStep(): Promise<void> {
    if ((await audit()).diverged > 0) throw new Error("The session has stopped moving");
  }

  try {
    for (const phone of phones) phone.sessions.follow(session.id);
    await waitOut(() => phones.filter(({ shown }) => !shown.sessions[session.id]));
    lift();
    await fault({ ...cluster, world, crewId, host: session.host, phones, lift, allInStep });
    lift();
    const { sets, lost, doubled, diverged } = await audit();
    const dead = [cluster.first, cluster.second].filter(({ process }) => !process.isRunning());
    return { sets, lost, doubled, diverged, died: dead.length };
  } finally {
    for (const phone of phones) phone.close();
  }
}
