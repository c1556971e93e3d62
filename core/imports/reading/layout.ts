import { Refusal } from "../../contract/refusal";
import { readTable, type Table } from "../../csv/table";
import { fold } from "../../text/fold";
import { FORMATS, type Field, type Format } from "./formats";

export interface Layout {
  format: Format;
  /** Where each field stands. Only a weight may stand twice, once in each unit. */
  columns: Partial<Record<Field, number[]>>;
}

const ESSENTIAL: Field[] = ["start", "exercise", "weight", "reps"];
const UNIT_AFTER = / (kgs?|lbs?|s|se[ckg]|m|km|mi|miles|meters?|metres)$/;
const EXPECTED =
  "Samebar expects the CSV export of your workouts from Strong, Hevy, FitNotes or Samebar, with columns for the date, exercise, weight and reps.";

const SPELLINGS = FORMATS.map((format) => ({
  format,
  fields: Object.entries(format.headers).map(
    ([field, headers]) => [field, new Set(headers.split("|").map(fold))] as const,
  ),
}));

function layoutsOf(names: string[]): Layout[] {
  const placesOf = (spellings: Set<string>) =>
    names.flatMap((name, column) =>
      spellings.has(name) || spellings.has(name.replace(UNIT_AFTER, "")) ? [column] : [],
    );
  return SPELLINGS.map(({ format, fields }) => ({
    format,
    columns: Object.fromEntries(fields.map(([field, spellings]) => [field, placesOf(spellings)])),
  }));
}

/** Finds which app's export a text is, or refuses it with what is missing. */
export function openExport(text: string): Table<Layout> {
  let fault = /\S/.test(text) ? "This file isn't a workout export." : "This file is empty.";
  const table = readTable(text, (names) =>
    layoutsOf(names).find(({ format, columns }) => {
      const has = (field: Field) => Boolean(columns[field]?.length);
      if (format.signs && !format.signs.some(has)) return false;
      const [missing, ...alsoMissing] = ESSENTIAL.filter((field) => !has(field));
      if (missing && alsoMissing.length === 0) {
        fault = `This file has no “${format.headers[missing]?.split("|")[0]}” column.`;
      }
      return !missing;
    }),
  );
  if (!table) throw new Refusal("invalid", `${fault} ${EXPECTED}`);
  return table;
}
