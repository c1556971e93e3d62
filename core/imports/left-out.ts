import type { LeftOut } from "./contract";

const LINES_NAMED = 5;

const REASONS: Record<LeftOut["reason"], { title: string; why?: string }> = {
  rest: { title: "Rest timers and notes", why: "They aren't sets" },
  timed: { title: "Cardio and holds", why: "They have a time or distance, but no reps" },
  empty: { title: "Sets without reps" },
  impossible: { title: "Impossible weights or reps" },
  unreadable: { title: "Unreadable dates, names or numbers" },
  future: { title: "Dates in the future" },
};

export function leaveOut(tally: LeftOut[], reason: LeftOut["reason"], line: number): void {
  const entry = tally.find((counted) => counted.reason === reason);
  if (!entry) return void tally.push({ reason, rows: 1, lines: [line] });
  entry.rows += 1;
  if (entry.lines.length < LINES_NAMED) entry.lines.push(line);
}

/** Rows that the member may want to mend are named by their lines. */
export function describeLeftOut({ reason, rows, lines }: LeftOut) {
  const { title, why } = REASONS[reason];
  const more = rows > lines.length ? " and more" : "";
  return { title, detail: why ?? `${rows === 1 ? "Line" : "Lines"} ${lines.join(", ")}${more}` };
}
