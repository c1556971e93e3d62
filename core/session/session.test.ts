import { describe, expect, test } from "vitest";
import { catalogueExercise } from "../catalogue/catalogue";
import { oneBarOrder } from "../one-bar/order";
import { usualRack } from "../weights/rack";
import { withSet } from "./changes";
import { adjust, reorder, setOneBar, swap } from "./exercises";
import { endIfAllDone, start } from "./lifecycle";
import { withLiftingOrder } from "./lifting-order";
import { inJoiningOrder, invite, join, leave } from "./people";
import { AS_PRESCRIBED } from "./state";
import { withTargets } from "./targets";
import { viewSession } from "./view";

const BENCH = "barbell-bench-press";
const rack = usualRack("kg");

/** A live session hosted by Ada. Members go by their names, and items by their first positions. */
function train(targetsByName, exerciseIds = [BENCH, "barbell-row"]) {
  const items = exerciseIds.map((exerciseId, id) => ({
    ...{ id, sets: 3, reps: 5, pct1rm: 0.75, swappedFrom: [] },
    exercise: catalogueExercise(exerciseId),
  }));
  let state = { status: "lobby", hostId: "Ada", oneBar: false, items, members: [], sets: [] };
  let now = 0;
  const session = {
    apply(rule, ...args) {
      state = endIfAllDone(withLiftingOrder(state, inJoiningOrder(rule(state, ...args))));
    },
    retarget: (userId, kg) =>
      session.apply(withTargets, {
        userId,
        bodyweightKg: 80,
        targetsKg: new Map(items.map(({ id }) => [id, kg])),
      }),
    arrive(userId, kg) {
      session.apply(invite, { userId, name: userId, rack });
      session.retarget(userId, kg);
      session.apply(join, userId, ++now);
    },
    view: (connected = true) => viewSession(state, { userId: "Ada", bodyweightKg: 80, connected }),
    order: (item = 0) =>
      session
        .view()
        .exercises[item].rows.map((row) => row.name)
        .join(),
    row: (name, item = 0) => session.view().exercises[item].rows.find((row) => row.name === name),
    nextUp: (item = 0) => session.view().exercises[item].nextUpId,
    status: () => state.status,
    lift(name, lifted = {}, item = 0) {
      const planned = session.row(name, item).nextSet;
      const set = { ...planned, actualKg: planned.weightKg, doneAt: ++now, ...lifted };
      session.apply(withSet, set);
      return set;
    },
    finish(name, item = 0) {
      while (session.row(name, item).nextSet) session.lift(name, {}, item);
    },
    adjust: (userId, change, itemId = 0) =>
      session.apply(adjust, userId, {
        userId,
        itemId,
        adjustment: { ...AS_PRESCRIBED, editedAt: ++now, ...change },
      }),
  };
  for (const [name, kg] of Object.entries(targetsByName)) session.arrive(name, kg);
  session.apply(start, "Ada", ++now);
  return session;
}

describe("turns", () => {
  test("the order is lightest to heaviest with blanks last, and is fixed once an exercise begins", () => {
    const session = train({ Ada: 75, Ben: null, Cy: 45 });
    session.retarget("Cy", 100);
    session.arrive("Dee", 20);
    expect([session.order(0), session.order(1)]).toEqual(["Cy,Ada,Ben,Dee", "Dee,Ada,Cy,Ben"]);
  });

  test("a swap begins a new exercise, with a new order", () => {
    const session = train({ Ada: 75 });
    session.arrive("Ben", 45);
    session.apply(swap, "Ben", 0, catalogueExercise("dumbbell-bench-press"));
    expect(session.order()).toBe("Ben,Ada");
  });

  test("One bar orders barbell lifts only, until it is turned off", () => {
    const targets = { Ada: 40, Ben: 47.5, Cy: 60, Dee: 77.5, Eli: 100, Fay: 117.5, Gus: 140 };
    const session = train(targets, [BENCH, "leg-press"]);
    const lifters = Object.entries(targets).map(([name, targetKg]) => ({ name, targetKg, rack }));
    const [listed, planned] = [lifters, oneBarOrder(lifters, 3)].map((order) =>
      order.map(({ name }) => name).join(),
    );
    expect(planned).not.toBe(listed);

    session.apply(setOneBar, "Ada", true);
    expect([session.order(0), session.order(1)]).toEqual([planned, listed]);
    session.apply(setOneBar, "Ada", false);
    expect(session.order(0)).toBe(listed);
  });

  test("next up is the first with the fewest sets, after lifting out of turn and after an undo", () => {
    const session = train({ Ada: 75, Ben: 45, Cy: 60 });
    session.lift("Cy");
    expect(session.nextUp()).toBe("Ben");
    const set = session.lift("Ben");
    expect(session.nextUp()).toBe("Ada");
    session.apply(withSet, { ...set, undone: true });
    expect(session.nextUp()).toBe("Ben");
  });

  test("skipping, leaving and arriving late hold nobody up", () => {
    const session = train({ Ada: 75, Ben: 45, Cy: 60 });
    session.finish("Ada");
    session.lift("Cy");
    session.adjust("Ben", { skipped: true });
    session.apply(leave, "Cy");
    session.arrive("Dee", 50);
    expect(session.view().currentItemId).toBe(1);
    expect([session.order(0), session.order(1)]).toEqual(["Ben,Cy,Ada,Dee", "Ben,Ada,Dee"]);

    session.apply(join, "Cy", 1000);
    expect([session.view().currentItemId, session.order(1)]).toEqual([1, "Ben,Ada,Dee,Cy"]);
  });

  test("a phone without a connection moves on without its crewmates", () => {
    const session = train({ Ada: 75, Ben: 45 });
    session.finish("Ada");
    expect(session.view(true)).toMatchObject({ currentItemId: 0, myItemId: 1 });
    expect(session.view(false)).toMatchObject({
      currentItemId: 1,
      exercises: [{}, { nextUpId: "Ada" }],
    });
  });

  test("the last member skipping what is left ends the session", () => {
    const session = train({ Ada: 75, Ben: 45 }, [BENCH]);
    session.finish("Ada");
    session.adjust("Ben", { skipped: true });
    expect(session.status()).toBe("ended");
  });

  test("a new order keeps exercises that it doesn't name, and ignores ones that are gone", () => {
    const session = train({ Ada: 75 }, [BENCH, "barbell-row", "leg-press"]);
    session.apply(reorder, "Ada", [2, 9, 0]);
    expect(session.view().exercises.map(({ item }) => item.id)).toEqual([2, 0, 1]);
  });
});

describe("the next set", () => {
  const weights = (row) => row.toCome.map((set) => set.weightKg);

  test("a changed weight carries to the remaining sets, but not past a swap", () => {
    const session = train({ Ada: 75 });
    session.lift("Ada", { actualKg: 70 });
    session.lift("Ada");
    expect(session.row("Ada").nextSet).toMatchObject({ setNo: 3, targetKg: 75, weightKg: 70 });
    session.apply(swap, "Ada", 0, catalogueExercise("leg-press"));
    expect(session.row("Ada").nextSet).toMatchObject({ setNo: 3, weightKg: 75 });
  });

  test("a weight chosen before a set holds until another is lifted; an older choice loses", () => {
    const session = train({ Ada: 75 });
    session.adjust("Ada", { chosen: { exerciseId: BENCH, setNo: 1, weightKg: 80 }, extraSets: 1 });
    session.adjust("Ada", { editedAt: 1 });
    expect(weights(session.row("Ada"))).toEqual([80, 80, 80, 80]);
    session.lift("Ada", { actualKg: 77.5 });
    expect(weights(session.row("Ada"))).toEqual([77.5, 77.5, 77.5]);
  });

  test("without a 1RM, the first set gives targets, also where the exercise comes again", () => {
    const session = train({ Ada: null }, [BENCH, BENCH]);
    expect(weights(session.row("Ada"))).toEqual([null, null, null]);
    session.lift("Ada", { actualKg: 90, reps: 6 });
    session.lift("Ada", { reps: 12 });
    expect([weights(session.row("Ada", 0)), weights(session.row("Ada", 1))]).toEqual([
      [80],
      [80, 80, 80],
    ]);
  });

  test("over 12 reps there is no estimate, and the weight carries", () => {
    const session = train({ Ada: null });
    session.lift("Ada", { actualKg: 40, reps: 13 });
    expect(session.row("Ada").nextSet).toMatchObject({ targetKg: null, weightKg: 40 });
  });

  test("a pull-up starts at bodyweight, is estimated from the whole load and targets added weight", () => {
    const session = train({ Ada: null }, ["pull-up"]);
    expect(session.row("Ada").nextSet).toMatchObject({ targetKg: null, weightKg: 0 });
    session.lift("Ada", { actualKg: 20, reps: 5 });
    expect(session.row("Ada").nextSet).toMatchObject({ targetKg: 7.5, weightKg: 7.5 });
  });

  test("warm-ups ramp to the member's weight and count as no set", () => {
    const session = train({ Ada: 100 });
    session.adjust("Ada", { warmsUp: true });
    session.lift("Ada");
    expect(weights(session.row("Ada"))).toEqual([50, 70, 85, 100, 100, 100]);
    expect(session.row("Ada")).toMatchObject({ sets: [], warmUps: [{ actualKg: 20 }] });
  });
});
