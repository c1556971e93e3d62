import { crewsApi } from "@samebar/core/crews/contract";
import { SPLIT_LABELS } from "@samebar/core/workouts/splits";
import { split } from "@samebar/core/workouts/workout";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { View } from "react-native";
import { ExercisePicker } from "@/components/exercises/exercise-picker";
import { Chip } from "@/components/ui/chip";
import { IconButton } from "@/components/ui/icon-button";
import { useRead } from "@/data/requests";
import { formatPeriod } from "@/lib/format-period";
import { DatesSheet } from "../calendar/dates-sheet";
import { isFiltered, type Filters } from "./filters";
import { OptionFilter } from "./option-filter";

const SPLITS = split.options.map((value) => ({ value, label: SPLIT_LABELS[value] }));

interface FilterBarProps {
  now: number;
  filters: Filters;
  onChange: (filters: Filters) => void;
}

export function FilterBar({ now, filters, onChange }: FilterBarProps) {
  const { data: crews = [] } = useRead(crewsApi.mine);
  const [choosing, setChoosing] = useState<"exercise" | "period">();
  const close = () => setChoosing(undefined);
  const change = (changed: Filters) => {
    onChange({ ...filters, ...changed });
    close();
  };
  const { exercise, period } = filters;

  return (
    <View role="group" aria-label="Filters" className="flex-row flex-wrap gap-1">
      {(crews.length > 0 || filters.crew) && (
        <OptionFilter
          name="Crew"
          allLabel="All crews"
          options={crews.map(({ id, name }) => ({ value: id, label: name }))}
          chosen={filters.crew}
          onChoose={(crew) => change({ crew })}
        />
      )}
      <OptionFilter
        name="Split"
        allLabel="All splits"
        options={SPLITS}
        chosen={filters.split}
        onChoose={(split) => change({ split })}
      />
      <Chip
        label={exercise?.name ?? "Exercise"}
        selected={Boolean(exercise)}
        className="grow px-2.5"
        icon={exercise && X}
        onPress={() => (exercise ? change({ exercise: undefined }) : setChoosing("exercise"))}
      />
      <Chip
        label={period ? formatPeriod(period, now) : "Dates"}
        selected={Boolean(period)}
        className="grow px-2.5"
        onPress={() => setChoosing("period")}
      />
      {isFiltered(filters) && (
        <IconButton
          icon={X}
          label="Clear filters"
          variant="secondary"
          onPress={() => onChange({})}
        />
      )}

      <ExercisePicker
        open={choosing === "exercise"}
        onClose={close}
        onPick={(exercise) => Promise.resolve(change({ exercise }))}
      />
      {choosing === "period" && (
        <DatesSheet
          now={now}
          current={period}
          onChoose={(period) => change({ period })}
          onClose={close}
        />
      )}
    </View>
  );
}
