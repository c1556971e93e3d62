import Papa from "papaparse";

export interface Row {
  /** Where the row begins, counted from 1 as an editor does. */
  line: number;
  /** Without the spaces around them. */
  cells: string[];
  /** A quotation mark that is never closed has swallowed what follows it. */
  hasOpenQuote: boolean;
}

const ROWS_PER_STEP = 200;

const countLineBreaks = (text: string) => text.split("\n").length - 1;

/** The rows that hold anything, parsed a few at a time so that a caller can pause among them. */
export function* rowsOf(text: string, delimiter: string): Generator<Row, void> {
  let [offset, line] = [0, 1];
  while (offset < text.length) {
    const [rows, start]: [Row[], number] = [[], offset];
    Papa.parse<string[]>(text.slice(start), {
      delimiter,
      newline: "\n",
      // Fast mode would split all the remaining text at every step.
      fastMode: false,
      step({ data, errors, meta }, parser) {
        const hasOpenQuote = errors.some(
          ({ code }) => code === "MissingQuotes" || data.some((cell) => cell.includes("\n")),
        );
        rows.push({ line, cells: data.map((cell) => cell.trim()), hasOpenQuote });
        line += countLineBreaks(text.slice(offset, start + meta.cursor));
        offset = start + meta.cursor;
        if (rows.length === ROWS_PER_STEP) parser.abort();
      },
    });
    yield* rows.filter(({ cells }) => cells.some(Boolean));
  }
}
