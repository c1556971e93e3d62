export type DecimalMark = "." | ",";

const NUMBER = {
  ".": /^[+-]?(\d*|\d{1,3}([,'’\s]\d{3})+)(\.\d*)?(e[+-]?\d+)?$/i,
  ",": /^[+-]?(\d*|\d{1,3}([.'’\s]\d{3})+)(,\d*)?(e[+-]?\d+)?$/i,
};

/** The last point or comma, which is the decimal mark unless it sets off thousands. */
export function lastMarkIn(cell: string): DecimalMark {
  return cell.lastIndexOf(",") > cell.lastIndexOf(".") ? "," : ".";
}

/** Reads "62.5", "62,5", "1.234,5" or "6.25E+01". Null for an empty cell and for any other text. */
export function readDecimal(cell: string, mark = lastMarkIn(cell)): number | null {
  const text = cell.normalize("NFKC").replace("−", "-");
  if (!/\d/.test(text) || !NUMBER[mark].test(text)) return null;
  const value = Number(text.replace(/[.,'’\s]/g, (found) => (found === mark ? "." : "")));
  return Number.isFinite(value) ? value : null;
}
