import { accountFeature } from "./account/feature";
import { authFeature } from "./auth/feature";
import { crewsFeature } from "./crews/feature";
import { exercisesFeature } from "./exercises/feature";
import type { Feature } from "./feature";
import { historyFeature } from "./history/feature";
import { leaderboardsFeature } from "./leaderboards/feature";
import { invitesFeature } from "./invites/feature";
import { peopleFeature } from "./people/feature";
import { notificationsFeature } from "./notifications/feature";
import { operationsFeature } from "./operations/feature";
import { passkeysFeature } from "./passkeys/feature";
import { recordsFeature } from "./records/feature";
import { sessionFeature } from "./session/feature";
import { workoutsFeature } from "./workouts/feature";
import { plansFeature } from "./plans/feature";
import { referralsFeature } from "./referrals/feature";

export const features: Feature[] = [
  operationsFeature,
  authFeature,
  passkeysFeature,
  accountFeature,
  crewsFeature,
  invitesFeature,
  peopleFeature,
  exercisesFeature,
  workoutsFeature,
  historyFeature,
  leaderboardsFeature,
  plansFeature,
  referralsFeature,
  notificationsFeature,
  sessionFeature,
  recordsFeature,
];
