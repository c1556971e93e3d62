import type { Exercise } from "../catalogue/exercise";
import type { SessionsPage } from "./contract";

/** Raise the version when a key is removed or changes its meaning. */
const FORMAT = { format: "samebar-export", version: 1 };

const withReadableTimes = (key: string, value: unknown) =>
  typeof value === "number" && (key === "at" || key.endsWith("At"))
    ? new Date(value).toISOString()
    : value;

const toJson = (value: unknown) => JSON.stringify(value, withReadableTimes);

/** Writes one JSON object in pieces, with a line for each section and each session. */
export function beginJson(sections: Record<string, unknown>, append: (text: string) => void) {
  const exercises = new Map<string, Exercise>();
  let separator = "";

  append("{\n");
  for (const [name, section] of Object.entries({ ...FORMAT, ...sections }))
    append(`${toJson(name)}: ${toJson(section)},\n`);
  append(`"sessions": [\n`);

  return {
    add(page: SessionsPage): void {
      if (page.sessions.length === 0) return;
      append(separator + page.sessions.map(toJson).join(",\n"));
      separator = ",\n";
      for (const exercise of page.exercises) exercises.set(exercise.id, exercise);
    },
    end: () => append(`\n],\n"exercises": ${toJson([...exercises.values()])}\n}\n`),
  };
}
