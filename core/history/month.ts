import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { getISODay } from "date-fns/getISODay";
import { startOfDay } from "date-fns/startOfDay";
import { startOfMonth } from "date-fns/startOfMonth";
import type { Period } from "../time/period";
import type { SessionTotals } from "./contract";

export const HEAT_LEVELS = 3;

/** The calendar month around `at`, or one some months later, in the device's time zone. */
export function monthAround(at: number, monthsLater = 0): Period {
  const firstAfter = (months: number) => startOfMonth(addMonths(at, months)).getTime();
  return { from: firstAfter(monthsLater), to: firstAfter(monthsLater + 1) };
}

/** Whole days from one to the other, whichever comes first. */
export function daysBetween(one: number, other: number): Period {
  return {
    from: startOfDay(Math.min(one, other)).getTime(),
    to: startOfDay(addDays(Math.max(one, other), 1)).getTime(),
  };
}

export interface CalendarDay {
  startsAt: number;
  date: number;
  sessions: number;
  /** 0 for a rest day, up to `HEAT_LEVELS` for one near the month's highest volume. */
  heat: number;
}

export function sumOf(sessions: readonly SessionTotals[], total: "volumeKg" | "records"): number {
  return sessions.reduce((sum, session) => sum + session[total], 0);
}

/** A month as rows from Monday to Sunday. A session falls on the day on which it started. */
export function weeksOfMonth(month: Period, sessions: readonly SessionTotals[]) {
  const days = Array.from({ length: getDaysInMonth(month.from) }, (_, index) => {
    const day = addDays(month.from, index).getTime();
    const { from, to } = daysBetween(day, day);
    const held = sessions.filter(({ startedAt }) => startedAt >= from && startedAt < to);
    return { startsAt: from, date: index + 1, sessions: held.length, kg: sumOf(held, "volumeKg") };
  });
  const mostKg = Math.max(...days.map((day) => day.kg), 1);
  const heated = days.map(({ kg, ...day }): CalendarDay => ({
    ...day,
    heat: day.sessions === 0 ? 0 : Math.max(1, Math.round((kg / mostKg) * HEAT_LEVELS)),
  }));

  const blanks = getISODay(month.from) - 1;
  return Array.from({ length: Math.ceil((blanks + days.length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => heated[week * 7 + weekday - blanks]),
  );
}
