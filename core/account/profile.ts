import * as z from "zod";
import { id, lineOfText } from "../contract/fields";
import { barLimit, bodyweightLimit, plateLimit } from "../weights/limits";
import { unit, type Unit } from "../weights/units";

export const goal = z.enum(["strength", "hypertrophy", "endurance"]);
export type Goal = z.infer<typeof goal>;

export const DAYS_PER_WEEK = { min: 1, max: 7 };
const DAYS_MESSAGE = `Choose ${DAYS_PER_WEEK.min}–${DAYS_PER_WEEK.max} days.`;

export const profile = z.object({
  name: lineOfText(1, 30),
  unit,
  bodyweightKg: bodyweightLimit.kg,
  goal,
  daysPerWeek: z
    .int(DAYS_MESSAGE)
    .min(DAYS_PER_WEEK.min, DAYS_MESSAGE)
    .max(DAYS_PER_WEEK.max, DAYS_MESSAGE),
  barKg: barLimit.kg,
  minPlateKg: plateLimit.kg,
});
export type Profile = z.infer<typeof profile>;

/** The profile without the rack, as typed in `typedIn`. */
export const profileForm = (typedIn: Unit) =>
  profile
    .pick({ name: true, goal: true, daysPerWeek: true })
    .extend({ bodyweightKg: bodyweightLimit.typed(typedIn) });

const preferences = z.object({
  recapOptIn: z.boolean(),
  findableByName: z.boolean(),
  warmUpSets: z.boolean(),
  notifyRecords: z.boolean(),
  notifyInvites: z.boolean(),
  notifySessions: z.boolean(),
});
export type Preference = keyof z.infer<typeof preferences>;

/** An IANA name. The server knows which ones exist. */
const timeZone = z.string().max(64);

export const accountChanges = z
  .object({ ...profile.shape, ...preferences.shape, timeZone })
  .partial();
export type AccountChanges = z.infer<typeof accountChanges>;

/** The signed-in member, as only they see it. */
export const me = z.object({
  id,
  email: z.string(),
  hasProfile: z.boolean(),
  ...profile.shape,
  name: z.string(),
  ...preferences.shape,
  timeZone,
});
export type Me = z.infer<typeof me>;
