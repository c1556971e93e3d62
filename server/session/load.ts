import { Refusal } from "@samebar/core/contract/refusal";
import { withRecordSets } from "@samebar/core/session/changes";
import { inJoiningOrder } from "@samebar/core/session/people";
import type { SessionState } from "@samebar/core/session/state";
import { workoutTitle } from "@samebar/core/workouts/splits";
import type { Db } from "../db/database";
import { lookUpExercises } from "../exercises/lookup";
import { readStoredSession, type SessionPerson } from "./stored-session";

export interface LoadedSession {
  state: SessionState;
  /** The crew as it is now, whether or not they are in the session. */
  crew: SessionPerson[];
}

/** An outsider can't tell a session from one that doesn't exist. */
export const noSuchSession = () =>
  new Refusal("not_found", "This session is not in any of your crews.");

export function requireCrewmate({ crew }: LoadedSession, userId: string): SessionPerson {
  const profile = crew.find(({ attendee }) => attendee.userId === userId);
  if (!profile) throw noSuchSession();
  return profile;
}

export async function loadSession(db: Db, sessionId: string): Promise<LoadedSession> {
  const stored = await readStoredSession(db, sessionId);
  if (!stored) throw noSuchSession();

  const exerciseOf = await lookUpExercises(
    db,
    stored.items.flatMap((item) => [item.exerciseId, ...item.everExerciseIds]),
  );
  const items = stored.items.map(({ exerciseId, everExerciseIds, ...item }) => ({
    ...item,
    exercise: exerciseOf(exerciseId),
    swappedFrom: everExerciseIds.filter((id) => id !== exerciseId).map(exerciseOf),
  }));
  const members = stored.profiles.flatMap(({ attendee }) => {
    const seat = stored.seats.find(({ userId }) => userId === attendee.userId);
    return seat ? { ...attendee, ...seat, recordSets: [] } : [];
  });
  const state = { ...stored.session, title: workoutTitle(stored.workout), items, members };

  return {
    state: withRecordSets(inJoiningOrder(state), stored.recordSets),
    crew: stored.profiles.filter((profile) => profile.inCrew),
  };
}
