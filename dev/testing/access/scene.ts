import { crewsApi } from "@samebar/core/crews/contract";
import { exercisesApi } from "@samebar/core/exercises/contract";
import { invitesApi } from "@samebar/core/invites/contract";
import { passkeysApi } from "@samebar/core/passkeys/contract";
import { recordsApi } from "@samebar/core/records/contract";
import { workoutsApi } from "@samebar/core/workouts/contract";
import { createAuthenticator } from "../authenticator";
import { BENCH, enterOneRepMaxes } from "../lifters";
import { openLobby, startSession } from "../sessions";
import { makeWorkout } from "../workouts";
import type { Member, World } from "../world";

export type Cast = Awaited<ReturnType<typeof castMembers>>;
export type Scene = Awaited<ReturnType<typeof setScene>>;

/** What the owner alone may know. */
export const PRIVATE = {
  email: "olga.quist@example.com",
  bodyweightKg: 83.37,
  heartRate: 187,
  benchKg: 141.3,
  note: "Mind the left shoulder",
  /** Bodyweight and 20 kg on a belt. */
  pullUpLoadKg: 103.37,
};

/** Which of those are in `text`. A number counts where it stands alone, not inside an id or a time. */
export function privateFactsIn(text: string): string[] {
  const holds = (value: string | number) =>
    typeof value === "string"
      ? text.includes(value)
      : new RegExp(`[:,["]${String(value).replace(".", "\\.")}0*[,}\\]"]`).test(text);
  return Object.entries(PRIVATE).flatMap(([fact, value]) => (holds(value) ? fact : []));
}

export async function castMembers(world: World) {
  const { email, bodyweightKg } = PRIVATE;
  return {
    owner: await world.member("Olga Quist", { email, bodyweightKg }),
    member: await world.member("Mia"),
    removed: await world.member("Rex"),
    stranger: await world.member("Sam"),
    /** Has no phone with him, and lets the crew log his sets. */
    latecomer: await world.member("Lars"),
  };
}

export async function addPasskey(member: Member) {
  const passkey = createAuthenticator();
  const credential = passkey.create(await member.api(passkeysApi.beginAdding));
  await member.api(passkeysApi.add, { body: { credential, deviceName: `${member.name}'s phone` } });
  return passkey;
}

async function furnishAccount(owner: Member) {
  await owner.api(recordsApi.addWeighIn, { body: PRIVATE });
  await enterOneRepMaxes(owner, { [BENCH]: PRIVATE.benchKg, "pull-up": 10 });
  await owner.api(recordsApi.saveNote, {
    params: { exerciseId: BENCH },
    body: { text: PRIVATE.note },
  });
  await addPasskey(owner);
  const ownExercise = await owner.api(exercisesApi.create, {
    body: {
      name: `${owner.name} press`,
      primaryMuscle: "chest",
      equipment: "machine",
      loading: "single",
    },
  });
  return { ownExercise };
}

/**
 * A crew with a finished session, a routine, a draft, a shared code and a live session that the
 * owner hosts. One member was removed in the middle of it.
 */
export async function setScene(world: World, cast: Cast) {
  const { owner, member, removed, latecomer } = cast;
  const belongings = await furnishAccount(owner);
  const crewId = await world.crew(owner, member, removed, latecomer);
  const params = { crewId };
  await latecomer.api(crewsApi.allowLogging, { params, body: { crewMayLog: true } });

  const lifters = [owner, member, removed];
  const past = await startSession(world, crewId, lifters, [
    { exerciseId: BENCH, sets: 1 },
    "pull-up",
  ]);
  for (const lifter of lifters) {
    const heartRate = lifter === owner ? PRIVATE.heartRate : null;
    await past.log(lifter, { heartRate });
    await past.log(lifter, { item: 1, actualKg: 20, heartRate });
  }
  await past.end();

  const routine = await makeWorkout(owner, crewId);
  await owner.api(workoutsApi.save, {
    params: { workoutId: routine.id },
    body: { name: "Monday" },
  });

  const live = await openLobby(world, crewId, [...lifters, latecomer]);
  for (const lifter of lifters) await live.join(lifter);
  await live.start();
  const ownersSet = await live.log(owner, { heartRate: PRIVATE.heartRate });
  await owner.api(crewsApi.removeMember, { params: { crewId, memberId: removed.id } });

  const draft = await makeWorkout(owner, crewId);
  const sharedCode = await owner.api(invitesApi.shareCode, { params });
  await world.finishPendingWork();
  return {
    world,
    ...cast,
    ...belongings,
    crewId,
    past,
    live,
    ownersSet,
    routine,
    draft,
    sharedCode,
  };
}
