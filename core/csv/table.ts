import { Refusal } from "../contract/refusal";
import { fold } from "../text/fold";
import { NOT_UTF8 } from "./not-utf8";
import { rowsOf, type Row } from "./rows";

export interface Table<Layout> {
  /** What the caller made of the header. */
  layout: Layout;
  separator: string;
  /** The header's cells, folded: "Weight (kg)" and "weight_kg" are both "weight kg". */
  names: string[];
  /** The rows below the header. They can be walked once. */
  rows: Iterable<Row>;
}

const SEPARATORS = [",", ";", "\t", "|"];
/** The header is looked for in this many characters from the top. */
const TOP_LENGTH = 16_000;

function findHeader<Layout>(top: string, recognise: (names: string[]) => Layout | undefined) {
  const declared = /^"?sep=([^"\n])/i.exec(top)?.[1];
  for (const separator of declared ? [declared, ...SEPARATORS] : SEPARATORS) {
    for (const header of rowsOf(top, separator)) {
      const names = header.cells.map(fold);
      const layout = recognise(names);
      if (layout !== undefined) return { header, layout, separator, names };
    }
  }
  return undefined;
}

function* rowsBelow(header: Row, rows: Iterable<Row>): Generator<Row, void> {
  for (const row of rows) {
    // Files that were joined end to end repeat their header.
    const isHeader = header.cells.every((name, column) => name === row.cells[column]);
    if (row.line <= header.line || isHeader) continue;
    if (row.hasOpenQuote) {
      throw new Refusal("invalid", `Line ${row.line} has a quotation mark that is never closed.`);
    }
    yield row;
  }
}

/**
 * Reads a table as people and spreadsheets save it. Its header is the first row, under any
 * separator, for which `recognise` gives a layout. Without such a row there is no table.
 */
export function readTable<Layout>(
  saved: string,
  recognise: (names: string[]) => Layout | undefined,
): Table<Layout> | undefined {
  // What decoding leaves of bytes that are no UTF-8 text.
  if (saved.includes("\uFFFD") || saved.includes("\0")) throw new Refusal("invalid", NOT_UTF8);
  const text = saved.replaceAll("\uFEFF", "").replace(/\r\n?/g, "\n");
  const top = text.slice(0, TOP_LENGTH);
  const found = findHeader(top, recognise);
  if (!found) return undefined;
  const { header, separator, ...table } = found;
  // A quotation mark opens a cell only straight after the separator.
  const isSpaced = top.split("\n")[header.line - 1]?.includes(`${separator} `);
  const body = isSpaced ? text.replaceAll(`${separator} "`, () => `${separator}"`) : text;
  return { ...table, separator, rows: rowsBelow(header, rowsOf(body, separator)) };
}
