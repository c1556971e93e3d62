import { MAIN_LIFTS } from "@samebar/core/catalogue/catalogue";
import type { Lift } from "@samebar/core/records/lift";

const PLACES = new Map(MAIN_LIFTS.map(({ id }, place) => [id, place]));
const placeOf = ({ exercise }: Lift) => PLACES.get(exercise.id) ?? PLACES.size;

/** The lifts that have a 1RM: the main ones, then the rest by name. */
export function strengthProfile(lifts: readonly Lift[]) {
  return lifts
    .flatMap(({ oneRepMax, ...lift }) => (oneRepMax ? { ...lift, oneRepMax } : []))
    .sort((a, b) => placeOf(a) - placeOf(b) || (a.exercise.name < b.exercise.name ? -1 : 1));
}
