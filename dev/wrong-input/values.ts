const nested = (depth: number, wrap: (inner: unknown) => unknown) =>
  Array.from({ length: depth }).reduce<unknown>(wrap, 0);

/** The field is left out. */
const MISSING = undefined;

/** By kind. Some are right for some fields, and those reach furthest into the server. */
export const WRONG_VALUES: Record<string, unknown[]> = {
  type: [MISSING, null, true, 7, "7", [], [null], [[]], {}, { toString: 1, length: 1e9 }],
  characters: [
    ...[
      "",
      " ",
      "a\0b",
      "ab\uD800",
      "a\r\nBcc: b",
      "\u202Eabc",
      "\u200B\u200B\u200B",
      "é\u0301\u0301",
    ],
    ...["🏋️🏋️🏋️", "ﷺ".repeat(25), "%_\\", "'\"; --", "{a,b}", "<b>&", "-1", "1e999", "NaN"],
  ],
  names: [
    ...["__proto__", "constructor", "no-such-thing", "0000-00", "9999-12", "0000-01-01", "+23:59"],
    ...["00000000-0000-0000-0000-000000000000", "0B1D2C3A-4E5F-4A6B-8C7D-9E0F1A2B3C4D"],
  ],
  numbers: [
    ...[0, -1, 0.5, 5e-324, 90, -180, 2 ** 15, 2 ** 31, 253_402_300_799_999],
    ...[Number.MAX_SAFE_INTEGER, -Number.MAX_SAFE_INTEGER, 1e308],
  ],
  nesting: [nested(1500, (inner) => [inner]), nested(1500, (inner) => ({ a: inner }))],
  size: ["x".repeat(3000), "x".repeat(70_000), Array<number>(5000).fill(1)],
};

/** Bodies that no JSON value would give. */
export const UNREADABLE_BODIES = [
  "",
  '{"a":',
  '{"__proto__":{"a":1}}',
  "[".repeat(30_000) + "]".repeat(30_000),
];
