import * as z from "zod";
import { id, lineOfText } from "../contract/fields";
import { barLimit, bodyweightLimit, plateLimit } from "../weights/limits";
import { unit } from "../weights/units";

export const goal = z.enum(["strength", "hypertrophy", "endurance"]);
export type Goal = z.infer<typeof goal>;

export const profile = z.object({
  name: lineOfText(1, 30),
  unit,
  bodyweightKg: bodyweightLimit.kg,
  goal,
  daysPerWeek: z.int().min(1).max(7),
  barKg: barLimit.kg,
  minPlateKg: plateLimit.kg,
});
export type Profile = z.infer<typeof profile>;

export const preferences = z.object({
  timeZone: z.string(),
  recapOptIn: z.boolean(),
  findableByName: z.boolean(),
  warmUpSets: z.boolean(),
  notifyRecords: z.boolean(),
  notifyInvites: z.boolean(),
  notifySessions: z.boolean(),
});

/** The signed-in member, as only they see it. */
export const me = z.object({
  id,
  email: z.string(),
  hasProfile: z.boolean(),
  ...profile.shape,
  name: z.string(),
  ...preferences.shape,
});
export type Me = z.infer<typeof me>;
