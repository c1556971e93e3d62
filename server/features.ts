import { accountFeature } from "./account/feature";
import { authFeature } from "./auth/feature";
import { crewsFeature } from "./crews/feature";
import { exercisesFeature } from "./exercises/feature";
import { deletionFeature } from "./deletion/feature";
import { exportFeature } from "./export/feature";
import type { Feature } from "./feature";
import { gymsFeature } from "./gyms/feature";
import { historyFeature } from "./history/feature";
import { importsFeature } from "./imports/feature";
import { invitesFeature } from "./invites/feature";
import { leaderboardsFeature } from "./leaderboards/feature";
import { notificationsFeature } from "./notifications/feature";
import { operationsFeature } from "./operations/feature";
import { passkeysFeature } from "./passkeys/feature";
import { peopleFeature } from "./people/feature";
import { plansFeature } from "./plans/feature";
import { recapFeature } from "./recap/feature";
import { recordsFeature } from "./records/feature";
import { referralsFeature } from "./referrals/feature";
import { sessionFeature } from "./session/feature";
import { workoutsFeature } from "./workouts/feature";

export const features: Feature[] = [
  operationsFeature,
  authFeature,
  passkeysFeature,
  accountFeature,
  exportFeature,
  deletionFeature,
  crewsFeature,
  invitesFeature,
  peopleFeature,
  exercisesFeature,
  workoutsFeature,
  gymsFeature,
  historyFeature,
  importsFeature,
  leaderboardsFeature,
  plansFeature,
  referralsFeature,
  recapFeature,
  notificationsFeature,
  sessionFeature,
  recordsFeature,
];
