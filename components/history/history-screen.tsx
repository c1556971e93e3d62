import type { HistoryEntry } from "@samebar/core/history/contract";
import { HOUR } from "@samebar/core/time/durations";
import { FlashList } from "@shopify/flash-list";
import { useIsFocused } from "expo-router";
import { useCallback, useState } from "react";
import { StyleSheet } from "react-native";
import { Loaded } from "@/components/ui/loaded";
import { Screen } from "@/components/ui/screen";
import { useHistory } from "@/data/history/use-history";
import { useMe } from "@/data/provider";
import { useNow } from "@/hooks/use-now";
import { asQuery, isFiltered, type Filters } from "./filters/filters";
import { ListEnd } from "./list/list-end";
import { ListTop } from "./list/list-top";
import { NoSessions } from "./list/no-sessions";
import { useOngoingSessions } from "./list/ongoing-sessions";
import { SessionCard } from "./list/session-card";

const keyOf = (session: HistoryEntry) => session.id;
// A recycled card that keeps its height needs no second layout.
const shapeOf = (session: HistoryEntry) => session.lifts.length;

export function HistoryScreen() {
  const { unit } = useMe();
  const now = useNow(HOUR);
  const [filters, setFilters] = useState<Filters>({});
  const history = useHistory(asQuery(filters), useIsFocused());
  const ongoing = useOngoingSessions();
  const { newest, sessions, locked } = history;
  const hasHistory =
    sessions.length + locked > 0 || isFiltered(filters) || newest.isPlaceholderData;

  const renderItem = useCallback(
    ({ item }: { item: HistoryEntry }) => <SessionCard session={item} unit={unit} now={now} />,
    [unit, now],
  );
  const explainEmptiness = () =>
    locked === 0 &&
    !newest.isPlaceholderData &&
    (isFiltered(filters) || ongoing.length === 0) && (
      <NoSessions onClearFilters={isFiltered(filters) ? () => setFilters({}) : undefined} />
    );

  return (
    <Screen title="History" scroll={false} className="px-0 pt-0">
      <FlashList
        testID="history-list"
        data={sessions}
        renderItem={renderItem}
        keyExtractor={keyOf}
        getItemType={shapeOf}
        // Taps in the filters' sheets pass through the list, which would spend one on the keyboard.
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={history.loadMore}
        onEndReachedThreshold={3}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <ListTop now={now} hasHistory={hasHistory} filters={filters} onFilter={setFilters} />
        }
        ListEmptyComponent={<Loaded query={newest}>{explainEmptiness}</Loaded>}
        ListFooterComponent={<ListEnd history={history} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: 20, paddingBottom: 24 } });
