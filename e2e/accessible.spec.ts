import { audit } from "./audit/audit";
import { expect, test } from "./support/test";
import { ROUTES } from "./tour/routes";
import { LEGS, walk } from "./tour/tour";

test("accessible: the tour stops at every route", () => {
  expect(LEGS.flatMap(({ routes }) => routes).sort()).toEqual(ROUTES.toSorted());
});

for (const leg of LEGS) {
  test(`accessible: ${leg.name}`, ({ world, openPhone }) =>
    walk(leg, { world, openPhone }, { unit: "lb", atStop: audit }));
}
