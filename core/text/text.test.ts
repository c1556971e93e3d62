import { expect, test } from "vitest";
import { countOf } from "./count";
import { fold } from "./fold";
import { formatShareCode, shareCode } from "./share-code";

test.each([
  ["  München ", "munchen"],
  ["Søren O’Neil-Straße", "soren oneil strasse"],
  ["İSTANBUL", "istanbul"],
  ["東京", "東京"],
])("%s folds to %s", (text, folded) => {
  expect(fold(text)).toBe(folded);
});

test.each(["acde-fghj", " ACDE FGHJ ", "acde–fghj", formatShareCode("ACDEFGHJ")])(
  "%s is one code",
  (typed) => {
    expect(shareCode.parse(typed)).toBe("ACDEFGHJ");
  },
);

test("counts agree with their noun", () => {
  expect([0, 1, 1828].map((count) => countOf(count, "set"))).toEqual([
    "0 sets",
    "1 set",
    "1,828 sets",
  ]);
});
