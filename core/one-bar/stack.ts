import { FULL_PLATE, PLATES } from "../weights/rack";
import { fromKg, type Rack } from "../weights/units";

/** The plates on one side of a bar, from the inside out, in the bar's unit. */
export type Stack = number[];

const MAX_PLATES = 7;
const MAX_OF_A_SMALL_PLATE = 2;

export function stackWeight(stack: Stack): number {
  return stack.reduce((sum, plate) => sum + plate, 0);
}

/** The plates at hand, heaviest first, and the limits on stacking them. */
export function stackingRules({ unit, minPlateKg }: Rack) {
  const plates: number[] = PLATES[unit].filter((plate) => plate >= fromKg(minPlateKg, unit));

  const mayAdd = (stack: Stack, plate: number) =>
    stack.length < MAX_PLATES &&
    (plate >= FULL_PLATE[unit] ||
      stack.filter((other) => other === plate).length < MAX_OF_A_SMALL_PLATE);

  const canAdd = (stack: Stack, missing: number, heaviest = Infinity): boolean =>
    missing === 0 ||
    plates.some(
      (plate) =>
        plate <= Math.min(missing, heaviest) &&
        plate * (MAX_PLATES - stack.length) >= missing &&
        mayAdd(stack, plate) &&
        canAdd([...stack, plate], missing - plate, plate),
    );

  const canReach = (stack: Stack, weight: number) => canAdd(stack, weight - stackWeight(stack));

  return { plates, mayAdd, canReach };
}

export type StackingRules = ReturnType<typeof stackingRules>;
