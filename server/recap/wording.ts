import { tz } from "@date-fns/tz";
import { countOf } from "@samebar/core/text/count";
import { formatNumber, formatSet, formatVolume } from "@samebar/core/weights/format";
import { fromKg, type Unit } from "@samebar/core/weights/units";
import { format } from "date-fns/format";
import type { Week } from "../leaderboards/weeks";
import type { Recap } from "./recap";

const RECORDS_LISTED = 8;

export interface Figure {
  label: string;
  value: string;
  unit: string;
  change: string;
  rose: boolean;
}

export interface Listing {
  title: string;
  lines: { name: string; value: string }[];
}

function figure(label: string, amount: number, before: number, unit = ""): Figure {
  const difference = amount - before;
  const size = `${formatNumber(Math.abs(difference))} ${unit}`.trim();
  const change =
    difference === 0
      ? "Same as the week before"
      : `${difference > 0 ? "Up" : "Down"} ${size} on the week before`;
  return { label, value: formatNumber(amount), unit, change, rose: difference > 0 };
}

// A crew is too small for an 11th or a 21st.
const ordinal = (rank: number) => `${rank}${["st", "nd", "rd"][rank - 1] ?? "th"}`;

/** What the recap says, in the member's unit, for its HTML and its plain text alike. */
export function wordRecap(
  { totals, weekBefore, records, crews }: Recap,
  { unit, week, timeZone }: { unit: Unit; week: Week; timeZone: string },
) {
  const day = (at: number) => format(at, "d MMM", { in: tz(timeZone) });
  const volume = ({ volumeKg }: Recap["totals"]) => Math.round(fromKg(volumeKg, unit));
  const highlights = [countOf(totals.sessions, "session"), formatVolume(totals.volumeKg, unit)];
  if (totals.records > 0) highlights.push(countOf(totals.records, "PR"));

  const listings: Listing[] = [
    {
      title: "New PRs",
      lines: records.slice(0, RECORDS_LISTED).map(({ exercise, ...set }) => ({
        name: exercise.name,
        value: formatSet(set, unit, exercise.loading),
      })),
    },
    {
      title: "Crew ranks by volume",
      lines: crews.map(({ name, rank, size, sessions }) => ({
        name,
        value: sessions > 0 ? `${ordinal(rank)} of ${size}` : "No sessions",
      })),
    },
  ];

  return {
    summary: totals.sessions > 0 ? highlights.join(", ") : "a week off",
    dates: `${day(week.from)} – ${day(week.to - 1)}`,
    volume: figure("Volume", volume(totals), volume(weekBefore), unit),
    sessions: figure("Sessions", totals.sessions, weekBefore.sessions),
    records: figure("PRs", totals.records, weekBefore.records),
    listings: listings.filter(({ lines }) => lines.length > 0),
  };
}

export type RecapWording = ReturnType<typeof wordRecap>;
