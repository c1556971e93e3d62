import { memo } from "react";
import { View } from "react-native";
import { MonthCard } from "../calendar/month-card";
import { FilterBar } from "../filters/filter-bar";
import { isFiltered, type Filters } from "../filters/filters";
import { OngoingSessions } from "./ongoing-sessions";

interface ListTopProps {
  now: number;
  hasHistory: boolean;
  filters: Filters;
  onFilter: (filters: Filters) => void;
}

/** Memoised, since a page that arrives in mid-scroll has no time to redraw the heatmap. */
export const ListTop = memo(function ListTop({ now, hasHistory, filters, onFilter }: ListTopProps) {
  return (
    <View className="gap-4 pb-4 pt-2">
      {hasHistory && (
        <>
          <MonthCard now={now} onChoose={(period) => onFilter({ ...filters, period })} />
          <FilterBar now={now} filters={filters} onChange={onFilter} />
        </>
      )}
      {!isFiltered(filters) && <OngoingSessions />}
    </View>
  );
});
