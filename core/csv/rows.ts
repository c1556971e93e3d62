import Papa from "papaparse";
import { Refusal } from "../contract/refusal";

export interface Row {
  /** Where the row begins, counted from 1 as an editor does. */
  line: number;
  /** Without the spaces around them. */
  cells: string[];
  /** A quotation mark that is never closed has swallowed what follows it. */
  hasOpenQuote: boolean;
}

// Together these bound the work between two rows, whatever the text.
const ROWS_PER_STEP = 100;
const LONGEST_ROW = 250_000;
const LONGEST_GAP = 5000;

const countLineBreaks = (text: string) => text.split("\n").length - 1;

/** A spreadsheet may save every one of its million empty rows. */
function endOfContent(text: string, delimiter: string): number {
  const blank = ` "\n${delimiter}`;
  let end = text.length;
  while (end > 0 && blank.includes(text.charAt(end - 1))) end -= 1;
  return end;
}

/** The rows that hold anything, parsed a few at a time so that a caller can pause among them. */
export function* rowsOf(text: string, delimiter: string): Generator<Row, void> {
  const end = endOfContent(text, delimiter);
  let [offset, line, lastFilled] = [0, 1, 0];
  while (offset < end) {
    const [rows, start]: [Row[], number] = [[], offset];
    Papa.parse<string[]>(text.slice(start, start + LONGEST_ROW), {
      delimiter,
      newline: "\n",
      // Fast mode would split all of the slice at every step.
      fastMode: false,
      step({ data, errors, meta: { cursor } }, parser) {
        if (rows.length === ROWS_PER_STEP || cursor === LONGEST_ROW) return parser.abort();
        const hasOpenQuote = errors.some(
          ({ code }) => code === "MissingQuotes" || data.some((cell) => cell.includes("\n")),
        );
        rows.push({ line, cells: data.map((cell) => cell.trim()), hasOpenQuote });
        line += countLineBreaks(text.slice(offset, start + cursor));
        offset = start + cursor;
      },
    });
    if (offset === start) {
      throw new Refusal("invalid", `Line ${line} never ends. A quotation mark may be missing.`);
    }
    const filled = rows.filter(({ cells }) => cells.some(Boolean));
    if (filled.length > 0) lastFilled = line;
    if (line - lastFilled > LONGEST_GAP) {
      throw new Refusal("invalid", `Remove the thousands of empty rows around line ${line}.`);
    }
    yield* filled;
  }
}
