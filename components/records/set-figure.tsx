import type { Loading } from "@samebar/core/catalogue/exercise";
import type { Effort } from "@samebar/core/records/lift";
import { weightParts } from "@samebar/core/weights/format";
import { Figure } from "@/components/ui/figure";
import { useMe } from "@/data/provider";

/** A set with its weight large, or its reps where nothing was added. */
export function SetFigure({ set, loading }: { set: Effort; loading: Loading }) {
  const { figure, suffix } = weightParts(set.actualKg, useMe().unit, loading);
  return set.actualKg === 0 ? (
    <Figure size="subheading" value={set.reps} unit={set.reps === 1 ? "rep" : "reps"} />
  ) : (
    <Figure
      size="subheading"
      className="max-w-full"
      value={figure}
      unit={`${suffix} × ${set.reps}`}
    />
  );
}
