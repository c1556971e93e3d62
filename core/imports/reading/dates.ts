import { readDecimal } from "../../csv/decimal";
import { fold } from "../../text/fold";
import { DAY, HOUR, MINUTE, SECOND } from "../../time/durations";
import type { DateOrder } from "../contract";
import type { FileTime } from "../log";
import { monthNamed } from "./months";

const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
const SERIAL_NUMBER = /^\d{5}([.,]\d+)?$/;
/** Earlier dates come from clocks that were never set. */
const EARLIEST = Date.UTC(1971, 0);
const CLOCK =
  /T?(\d{1,2}):([0-5]\d)(?::([0-5]\d(?:\.\d+)?))?(?: ?([ap])\.? ?m\b\.?)?(?: ?(Z|UTC|[+-]\d\d(?::?\d\d)?)$)?/i;
const LONGEST_DATE = 80;

type Parts = (string | number | undefined)[];

function yearMonthDay(date: string, order: DateOrder): Parts {
  const eastAsianMonth = /(\d+) ?[月월]/.exec(date);
  const rest = eastAsianMonth ? date.replace(eastAsianMonth[0], " ") : date;
  const words = fold(rest).match(/\p{L}+/gu) ?? [];
  // The last, since a weekday may look like a month: "mar., 3 feb. 2026".
  const month = eastAsianMonth
    ? Number(eastAsianMonth[1])
    : words.map(monthNamed).findLast(Boolean);
  const numbers: string[] = rest.match(/\d+/g) ?? [];
  if (numbers.length !== (month ? 2 : 3)) return [];
  const [first, second, third] = numbers;
  const yearLeads = first?.length === 4;
  if (month) return yearLeads ? [first, month, second] : [second, month, first];
  if (yearLeads) return [first, second, third];
  // No country writes the month first with dots.
  const dayLeads = order === "day-first" || /\d\. ?\d/.test(date);
  return dayLeads ? [third, second, first] : [third, first, second];
}

function startOfDay(parts: Parts): number {
  const [year = NaN, month = NaN, day = NaN] = parts.map(Number);
  const century = String(parts[0]).length === 2 ? 2000 : 0;
  const date = new Date(Date.UTC(century + year, month - 1, day));
  return date.getUTCMonth() === month - 1 && date.getUTCDate() === day ? date.getTime() : NaN;
}

function timeOfDay([, hours, minutes, seconds = "0", half, zone = ""]: RegExpExecArray): number {
  const hour = half ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours);
  const [, sign, zoneHours = 0, zoneMinutes = 0] = /([+-])(\d\d):?(\d\d)?/.exec(zone) ?? [];
  const offset =
    (sign === "-" ? -1 : 1) * (Number(zoneHours) * HOUR + Number(zoneMinutes) * MINUTE);
  if (hour > 24) return NaN;
  return hour * HOUR + Number(minutes) * MINUTE + Math.round(Number(seconds) * SECOND) - offset;
}

/** Reads a date with or without a time. `order` matters only for the likes of 03/04/2026. */
export function readTime(cell: string, order: DateOrder): FileTime | undefined {
  const text = cell.slice(0, LONGEST_DATE).normalize("NFKC");
  const clock = CLOCK.exec(text);
  const at = SERIAL_NUMBER.test(text)
    ? SPREADSHEET_EPOCH + Math.round(((readDecimal(text) ?? NaN) * DAY) / SECOND) * SECOND
    : startOfDay(yearMonthDay(text.replace(CLOCK, " "), order)) + (clock ? timeOfDay(clock) : 0);
  return at >= EARLIEST ? { at, hasZone: Boolean(clock?.[5]) } : undefined;
}

/** Reads "1h 7min", "52m", "1:07:00" or a number of seconds. 0 for anything else. */
export function readDuration(cell: string): number {
  const count = (pattern: RegExp) => Number(pattern.exec(cell)?.[1] ?? 0);
  const hours = count(/^(\d{1,4}):/) + count(/(\d{1,4}) ?(h|std)/i);
  const minutes = count(/^\d{1,4}:(\d\d)/) + count(/(\d{1,4}) ?m/i);
  const seconds = Math.round(readDecimal(cell) ?? 0);
  return Math.max(0, hours * HOUR + minutes * MINUTE + seconds * SECOND);
}
