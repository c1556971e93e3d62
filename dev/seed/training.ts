import { createHash } from "node:crypto";
import type { Me } from "@samebar/core/account/profile";
import { catalogueExercise } from "@samebar/core/catalogue/catalogue";
import { weekAround } from "@samebar/core/leaderboards/week";
import { DAY, HOUR, MINUTE } from "@samebar/core/time/durations";
import { targetKg } from "@samebar/core/weights/target";
import { warmUpRamp } from "@samebar/core/weights/warm-up";
import type { PastSession, PastSet } from "../testing/past-sessions";
import type { SamplePerson } from "./people";
import { PROGRAMME, type Slot } from "./programme";

export const WEEKS_OF_HISTORY = 26;
const EASY_WEEK_EVERY = 7;

export type SampleLifter = Me & SamplePerson;

/** Between 0 and 1, and the same for the same keys, so that every database gets the same story. */
export const luck = (...keys: unknown[]) =>
  createHash("sha256").update(keys.join()).digest().readUInt32BE() / 2 ** 32;

/** Fast gains at first and slower ones later, with good days, bad days and an easy week now and then. */
function formOf({ name, strength, gain }: SampleLifter, week: number, exerciseId: string): number {
  const trained = 1 + gain * (week / WEEKS_OF_HISTORY) ** 0.8;
  const effort = (week + 1) % EASY_WEEK_EVERY === 0 ? 0.92 : 1;
  return strength * trained * effort * (0.99 + 0.02 * luck(name, week, exerciseId));
}

function setsOf(lifter: SampleLifter, slot: Slot, week: number, warmsUp: boolean): PastSet[] {
  const exercise = catalogueExercise(slot.exerciseId);
  const oneRepMaxKg = slot.oneRepMaxKg * formOf(lifter, week, exercise.id);
  const actualKg = targetKg({ ...slot, exercise }, oneRepMaxKg, lifter) ?? 0;
  const theirs = { userId: lifter.id, bodyweightKg: lifter.bodyweightKg };
  const fellShort = luck(lifter.name, week, exercise.id, "last set") < 0.2;

  const warmUps = (warmsUp ? warmUpRamp(actualKg, exercise.loading, lifter).slice(-2) : []).map(
    ({ kg, reps }) => ({ ...theirs, actualKg: kg, reps, warmUp: true }),
  );
  const working = { ...theirs, actualKg, targetKg: actualKg };
  const last = fellShort ? { ...working, reps: slot.reps - 1, rpe: 10 } : working;
  return [...warmUps, ...Array.from({ length: slot.sets - 1 }, () => working), last];
}

/** The crew's sessions from `WEEKS_OF_HISTORY` weeks ago until now, in this machine's time zone. */
export function trainingUntil(now: number, crewId: string, crew: SampleLifter[]): PastSession[] {
  return Array.from({ length: WEEKS_OF_HISTORY + 1 }, (_, week) => week).flatMap((week) =>
    PROGRAMME.flatMap(({ split, weekday, hour, slots }): PastSession[] => {
      const monday = weekAround(now, WEEKS_OF_HISTORY - week).from;
      const delay = Math.round(25 * luck(week, split, "start")) * MINUTE;
      const startedAt = monday + weekday * DAY + hour * HOUR + delay;
      const present = crew.filter(({ name, attendance }) => luck(name, week, split) < attendance);
      if (startedAt > now - 2 * HOUR || present.length < 2) return [];

      const cutShort = split === "upper" && week % 12 === 0;
      const items = slots.slice(0, cutShort ? 2 : undefined).map((slot, position) => ({
        ...slot,
        lifted: present.flatMap((lifter) => setsOf(lifter, slot, week, position === 0)),
      }));
      const endedAt =
        startedAt + Math.round(12 * items.length + 14 * luck(week, split, "end")) * MINUTE;
      return [
        { crewId, split, startedAt, endedAt, items, status: cutShort ? "abandoned" : "ended" },
      ];
    }),
  );
}
