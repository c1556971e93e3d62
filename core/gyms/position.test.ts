import { expect, test } from "vitest";
import { formatDistance, typedPosition } from "./position";

test.each([
  "53.5, -2.25",
  "53.5,-2.25",
  " (53.5 -2.25) ",
  "53,5, -2,25",
  "53,5 -2,25",
  "53,5; −2,25",
  "53.5° N, 2.25° W",
  "53.5 n 2.25 w",
  "５３.５, -２.２５",
  "53°30′0″N 2°15′0″W",
  `53°30'00.0"N 2°15'00.0"W`,
])("%j is a position", (typed) => {
  expect(typedPosition.parse(typed)).toEqual({ lat: 53.5, lon: -2.25 });
});

test.each(["", "53.5", "91, 0", "0, 181", "High Street 5", "1, 2, 3"])("%j is none", (typed) => {
  expect(typedPosition.safeParse(typed).success).toBe(false);
});

test("distances read in metres, then in kilometres", () => {
  expect([79, 999, 1000, 1668].map(formatDistance)).toEqual(["79 m", "999 m", "1 km", "1.7 km"]);
});
