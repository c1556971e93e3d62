import { expect, test } from "vitest";
import { readDecimal } from "./decimal";
import { readTable } from "./table";

function read(text: string) {
  const table = readTable(text, (names) => (names.includes("site name") ? names : undefined));
  return table && [...table.rows].map(({ line, cells }) => [line, ...cells]);
}

test.each([
  ["commas", 'site_name,town\n"Iron, Inc",Sale', 2],
  ["semicolons and CRLF", "site_name;town\r\nIron, Inc;Sale\r\n", 2],
  ["a space after each comma", 'site_name, town\n"Iron, Inc", "Sale"', 2],
  ["tabs and CR", "site_name\ttown\rIron, Inc\tSale\r", 2],
  ["a declared separator", "sep=~\nsite_name~town\nIron, Inc~Sale", 3],
  ["a byte-order mark and loose spelling", '\uFEFF" SITE  Name";Town\n Iron, Inc ; Sale', 2],
  ["a title and empty rows", "Gyms, all of them\n;\n\nsite_name;town\n;\nIron, Inc;Sale\n;\n", 6],
  ["a repeated header", "site_name;town\nIron, Inc;Sale\nsite_name;town\n", 2],
])("a table with %s", (_, text, line) => {
  expect(read(text)).toEqual([[line, "Iron, Inc", "Sale"]]);
});

test("a long table keeps every row and counts the lines inside cells", () => {
  const rows = Array.from({ length: 1000 }, (_, index) => [2 + 2 * index, `${index}`, "a\nb"]);
  const text = rows.map(([, name, note]) => `${name},"${note}"`).join("\n");
  expect(read(`site_name,note\n${text}`)).toEqual(rows);
});

test("what is no table says why", () => {
  expect(read("")).toBeUndefined();
  expect(read("name,town\nIron,Sale")).toBeUndefined();
  expect(() => read("site_name\nS\uFFFDhest")).toThrow("isn't UTF-8");
  expect(() => read('site_name,town\nA,B\n"Iron,Sale\nC,D')).toThrow("Line 3 has a quotation");
  expect(() => read('site_name,town\n"Iron,Sale\n"C",D')).toThrow("Line 2 has a quotation");
});

test("numbers are read with either decimal mark", () => {
  const cells = ["62.5", "62,5", "−2,322", "1.234,5", "1,234.5", "1 234,5", "6.25E+01", ",5"];
  expect(cells.map((cell) => readDecimal(cell))).toEqual([
    62.5, 62.5, -2.322, 1234.5, 1234.5, 1234.5, 62.5, 0.5,
  ]);
  expect(readDecimal("1,000", ".")).toBe(1000);
  for (const cell of ["", "NA", "-", "1.2.3", "0x10", "e5"]) expect(readDecimal(cell)).toBeNull();
});

test("a spreadsheet's empty tail is ignored, and an endless gap or line is refused", () => {
  const [top, gap] = ["site_name;town\nIron;Sale\n", ";\n".repeat(1_000_000)];
  expect(read(top + gap)).toEqual([[2, "Iron", "Sale"]]);
  expect(() => read(`${top}${gap}Anvil;Sale`)).toThrow("empty rows");
  expect(() => read(`${top}"Anvil${gap}Sale`)).toThrow("Line 3 never ends");
});
