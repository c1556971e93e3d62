import { Refusal } from "../../contract/refusal";
import { lastMarkIn, type DecimalMark } from "../../csv/decimal";
import type { Cells } from "./cells";

/** "1,025" is a heavy leg press or a light dumbbell. */
const TWO_READINGS = /^[12][.,]\d{3}$/;

/** Learns a file's decimal mark from its plain weights, for the few that have two readings. */
export function watchDecimalMark() {
  const seen = new Set<DecimalMark>();
  return {
    /** False for a weight that must wait until all the others have been seen. */
    isPlain(weight: string): boolean {
      if (TWO_READINGS.test(weight)) return false;
      if (/\d[.,]\d/.test(weight)) seen.add(lastMarkIn(weight));
      return true;
    },
    markFor({ line, get }: Cells): DecimalMark {
      const [mark] = seen;
      if (mark && seen.size === 1) return mark;
      throw new Refusal(
        "invalid",
        `The weight “${get("weight")}” on line ${line} may have decimals or thousands. Write it with at most two decimals and no thousands separator.`,
      );
    },
  };
}
