import type { Loading } from "../catalogue/exercise";
import { formatWeight } from "./format";
import { FULL_PLATE, PLATES } from "./rack";
import { fromKg, fromThousandths, toThousandths, type Rack, type Unit } from "./units";

export interface PlateHint {
  /** In the member's unit, from the inside out. */
  perSide: number[];
  /** What the plates can't make, over the whole bar. */
  leftOverKg: number;
}

/** How to load `kg`, or null if the bar alone is heavier. */
export function plateHint(kg: number, { unit, barKg, minPlateKg }: Rack): PlateHint | null {
  const load = toThousandths(kg, unit) - toThousandths(barKg, unit);
  if (load < 0) return null;

  const pairOf = (plate: number) => plate * 2000;
  const perSide: number[] = [];
  let left = load;
  for (const plate of PLATES[unit].filter((size) => size >= fromKg(minPlateKg, unit))) {
    for (; left >= pairOf(plate); left -= pairOf(plate)) perSide.push(plate);
  }

  // Lifters load 100 kg as 20 + 20, not 25 + 15.
  const fullPlate = FULL_PLATE[unit];
  if (perSide.length * pairOf(fullPlate) === load) {
    return { perSide: perSide.map(() => fullPlate), leftOverKg: 0 };
  }
  return { perSide, leftOverKg: fromThousandths(left, unit) };
}

/** Someone who lifts in pounds sees "kg" nowhere. */
const PLATE_KINDS = { kg: "metric", lb: "lb" };

/** Adds their kind to a line that ends in plates, for a reader who has the other kind. */
export function withPlateKind(line: string, unit: Unit, readerUnit: Unit): string {
  return unit !== readerUnit && /\d$/.test(line) ? `${line} ${PLATE_KINDS[unit]}` : line;
}

/** "per side: 20 + 20". Null for equipment that takes no plates. */
export function plateHintText(
  kg: number,
  loading: Loading,
  rack: Rack,
  readerUnit = rack.unit,
): string | null {
  if (loading !== "bar") return null;
  const hint = plateHint(kg, rack);
  if (!hint) return "lighter than your bar";
  const perSide = withPlateKind(hint.perSide.join(" + "), rack.unit, readerUnit);
  const plates = perSide ? `per side: ${perSide}` : "empty bar";
  if (fromKg(hint.leftOverKg, rack.unit) === 0) return plates;
  return `${plates}, ${formatWeight(hint.leftOverKg, readerUnit)} left over`;
}
