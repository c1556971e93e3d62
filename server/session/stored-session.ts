import type { Attendee } from "@samebar/core/session/people";
import type { SetRef } from "@samebar/core/session/set";
import type { SessionMember, SessionState } from "@samebar/core/session/state";
import type { workoutTitle } from "@samebar/core/workouts/splits";
import type { Prescription } from "@samebar/core/workouts/workout";
import { eq, sql } from "drizzle-orm";
import type { Db } from "../db/database";
import { prepared } from "../db/prepared";
import { sessions } from "../db/tables/session";

/** Someone in the session or its crew. Only `attendee` is for crewmates' eyes. */
export interface SessionPerson {
  attendee: Attendee;
  inCrew: boolean;
  bodyweightKg: number;
  likesWarmUps: boolean;
}

interface StoredSession {
  session: Omit<SessionState, "title" | "items" | "members">;
  workout: Parameters<typeof workoutTitle>[0];
  items: (Prescription & { id: string; exerciseId: string; everExerciseIds: string[] })[];
  seats: Pick<SessionMember, "userId" | "presence" | "joinedAt" | "broughtAlong" | "assignments">[];
  profiles: SessionPerson[];
  recordSets: SetRef[];
}

export const epochMs = (time: string) => `(extract(epoch from ${time}) * 1000)::bigint`;
export const jsonRows = (query: string) => `(select coalesce(json_agg(r), '[]') from (${query}) r)`;
const jsonRow = (query: string) => `(select to_json(r) from (${query}) r)`;

const SETS = jsonRows(`
  select user_id as "userId", item_id as "itemId", set_no as "setNo", warm_up as "warmUp",
    exercise_id as "exerciseId", target_kg as "targetKg", actual_kg as "actualKg", reps, rpe,
    per_side as "perSide", ${epochMs("done_at")} as "doneAt", ${epochMs("edited_at")} as "editedAt",
    undone, logged_by as "loggedBy"
  from set_logs join session_members using (session_id, user_id)
  where session_id = sessions.id order by done_at`);

const SESSION = jsonRow(`
  select sessions.id, sessions.crew_id as "crewId", workout_id as "workoutId", equipment, status,
    (select name from crews where crews.id = sessions.crew_id) as "crewName",
    host_id as "hostId", one_bar as "oneBar", version, ${SETS} as sets,
    case when went_live then ${epochMs("started_at")} end as "startedAt",
    ${epochMs("ended_at")} as "endedAt"
  from workouts where workouts.id = workout_id`);

const WORKOUT = jsonRow(`
  select name, split, muscle_groups as "muscleGroups" from workouts where id = workout_id`);

const ITEMS = jsonRows(`
  select id, sets, reps, pct_1rm as "pct1rm", rest_sec as "restSec", exercise_id as "exerciseId",
    coalesce(item_exercises -> id::text, '[]') as "everExerciseIds"
  from workout_items where workout_id = sessions.workout_id order by position`);

const SEATS = jsonRows(`
  select user_id as "userId", presence, ${epochMs("joined_at")} as "joinedAt",
    brought_along as "broughtAlong", assignments
  from session_members where session_id = sessions.id`);

const PROFILES = jsonRows(`
  select crew_members.user_id is not null as "inCrew", bodyweight_kg as "bodyweightKg",
    warm_up_sets as "likesWarmUps",
    json_build_object('userId', users.id, 'name', name, 'crewMayLog', crew_may_log is true,
      'rack', json_build_object('unit', unit, 'barKg', bar_kg, 'minPlateKg', min_plate_kg)) as attendee
  from users left join crew_members on user_id = users.id and crew_members.crew_id = sessions.crew_id
  where users.id = any(array(
    select user_id from session_members where session_id = sessions.id
    union all select user_id from crew_members where crew_id = sessions.crew_id))`);

export const RECORD_SETS = jsonRows(`
  select distinct set_logs.user_id as "userId", item_id as "itemId", set_no as "setNo", warm_up as "warmUp"
  from personal_records join set_logs on set_logs.id = set_log_id
  where personal_records.session_id = sessions.id order by 2, 3`);

const EVERYTHING = sql<StoredSession>`${sql.raw(`json_build_object(
  'session', ${SESSION}, 'workout', ${WORKOUT}, 'items', ${ITEMS}, 'seats', ${SEATS},
  'profiles', ${PROFILES}, 'recordSets', ${RECORD_SETS})`)}`;

/** One prepared statement, so it sees one version and stays cheap when every phone reconnects. */
const readSession = prepared("read-session", (db) =>
  db
    .select({ stored: EVERYTHING })
    .from(sessions)
    .where(eq(sessions.id, sql.placeholder("sessionId"))),
);

export async function readStoredSession(
  db: Db,
  sessionId: string,
): Promise<StoredSession | undefined> {
  const [row] = await readSession(db, { sessionId });
  return row?.stored;
}
