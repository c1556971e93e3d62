import type { Exercise } from "@samebar/core/catalogue/exercise";
import type { HistoryFilter } from "@samebar/core/history/contract";
import type { Period } from "@samebar/core/time/period";
import type { Split } from "@samebar/core/workouts/workout";
import type { Option } from "@/components/ui/field";

export interface Filters {
  crew?: Option<string>;
  split?: Option<Split>;
  exercise?: Exercise;
  period?: Period;
}

export const isFiltered = (filters: Filters) => Object.values(filters).some(Boolean);

export function asQuery({ crew, split, exercise, period }: Filters): HistoryFilter {
  return { crewId: crew?.value, split: split?.value, exerciseId: exercise?.id, ...period };
}
