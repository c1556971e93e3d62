import { toKg, type Rack, type Unit } from "./units";

/** The sizes found in gyms, in their own unit and largest first. */
export const PLATES = {
  kg: [25, 20, 15, 10, 5, 2.5, 1.25],
  lb: [45, 35, 25, 10, 5, 2.5, 1.25],
} as const;
export const FULL_PLATE = { kg: 20, lb: 45 } as const;
export const BARS = { kg: [20, 15, 10], lb: [45, 35, 25] } as const;
export const SMALLEST_PLATES = [1.25, 2.5, 5] as const;

const USUAL_SMALLEST_PLATE = { kg: 1.25, lb: 2.5 };

/** What a member is offered on choosing a unit. */
export function usualRack(unit: Unit): Rack {
  return {
    unit,
    barKg: toKg(BARS[unit][0], unit),
    minPlateKg: toKg(USUAL_SMALLEST_PLATE[unit], unit),
  };
}
