import { readDecimal } from "../../csv/decimal";
import type { Row } from "../../csv/rows";
import type { Table } from "../../csv/table";
import type { Unit } from "../../weights/units";
import { dateOrder } from "../contract";
import { readTime } from "./dates";
import type { Field } from "./formats";
import type { Layout } from "./layout";

const MOST_COMMAS_IN_NAME = 8;
const UNIT_AFTER_WEIGHT = /\s?(kgs?|lbs?)$/i;

/** A row by its fields. One that the file lacks is empty. */
export interface Cells {
  line: number;
  get: (field: Field) => string;
  /** As the row or the header names it. */
  unit: Unit | undefined;
}

export function unitIn(cell: string): Unit | undefined {
  const text = cell.normalize("NFKC");
  if (/\b(kgs?|kilo\w*)\b/i.test(text)) return "kg";
  return /\b(lbs?|pounds?)\b/i.test(text) ? "lb" : undefined;
}

/** One storable line, without the apostrophe that keeps a spreadsheet from running it. */
export function plainText(cell: string, maxLength: number): string {
  return cell
    .replace(/^'(?='*[=+\-@])/, "")
    .normalize("NFC")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .slice(0, maxLength)
    .replace(/\p{Cs}/gu, "")
    .trim();
}

function isInPlace(cells: string[], { columns }: Layout): boolean {
  const cellOf = (field: Field) => cells[columns[field]?.[0] ?? -1] ?? "";
  return (
    [cellOf("weight"), cellOf("reps")].every((cell) => !cell || readDecimal(cell) !== null) &&
    dateOrder.options.some((order) => readTime(cellOf("start"), order))
  );
}

/** Gives the name as many of the row's spare cells as it takes to bring the rest into place. */
function withNameRejoined(cells: string[], { layout, names }: Table<Layout>): string[] {
  const [name = 0] = layout.columns.exercise ?? [];
  const spare = Math.min(cells.length - 1 - names.findLastIndex(Boolean), MOST_COMMAS_IN_NAME);
  if (spare <= 0) return cells;
  for (let parts = 1; parts <= spare + 1; parts++) {
    const joined = cells.toSpliced(name, parts, cells.slice(name, name + parts).join(", "));
    if (isInPlace(joined, layout)) return joined;
  }
  return cells;
}

const decimalsIn = (cell = "") => (cell ? (/[.,]\d*[1-9]/.exec(cell)?.[0].length ?? 0) : Infinity);

export function cellsOf(row: Row, table: Table<Layout>): Cells {
  const { format, columns } = table.layout;
  const cells = format.unquotedNames ? withNameRejoined(row.cells, table) : row.cells;
  // Of a weight given in both units, the rounder is the one that was typed.
  const weight = (columns.weight ?? []).reduce((rounder, column) =>
    decimalsIn(cells[column]) < decimalsIn(cells[rounder]) ? column : rounder,
  );
  const [amount = "", ownUnit = ""] = (cells[weight] ?? "").split(UNIT_AFTER_WEIGHT);
  const get = (field: Field) => {
    const column = columns[field]?.[0];
    if (field === "weight") return amount;
    return column === undefined ? "" : (cells[column] ?? "");
  };
  const unit = unitIn(ownUnit || get("unit")) ?? unitIn(table.names[weight] ?? "");
  return { line: row.line, get, unit };
}
