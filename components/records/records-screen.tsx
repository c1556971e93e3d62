import { searchExercises } from "@samebar/core/exercises/search";
import type { Lift } from "@samebar/core/records/lift";
import SearchX from "lucide-react-native/icons/search-x";
import Trophy from "lucide-react-native/icons/trophy";
import { useState } from "react";
import { View } from "react-native";
import { ImportLink } from "@/components/history/import-link";
import { EmptyState } from "@/components/ui/empty-state";
import { Loaded } from "@/components/ui/loaded";
import { Screen } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import { Text } from "@/components/ui/text";
import { useLifts } from "@/data/records/lifts";
import { useNow } from "@/hooks/use-now";
import { BestSetRow } from "./best-set-row";
import { LiftList } from "./lift-list";
import { OverviewCards } from "./overview-cards";

/** The newest best set first. */
function bestSetsMatching(lifts: Lift[], text: string): Lift[] {
  const exercises = lifts.map(({ exercise }) => exercise);
  const matches = new Set(searchExercises(exercises, { text }));
  return lifts
    .filter(({ exercise, bestSet }) => bestSet && matches.has(exercise))
    .sort((a, b) => (b.bestSet?.at ?? 0) - (a.bestSet?.at ?? 0));
}

export function RecordsScreen() {
  const lifts = useLifts();
  const now = useNow();
  const [search, setSearch] = useState("");
  const shown = bestSetsMatching(lifts.data ?? [], search);

  const header = (
    <View className="gap-5 pb-2">
      <OverviewCards />
      <Text level={2} variant="overline" tone="muted">
        Best sets
      </Text>
    </View>
  );
  const nothing = search ? (
    <EmptyState
      icon={SearchX}
      tone="muted"
      title="No record matches"
      message="Try another exercise or a muscle."
    />
  ) : (
    <EmptyState
      icon={Trophy}
      title="No records yet"
      message="Train with your crew, and your best set of every exercise appears here."
      action={<ImportLink />}
    />
  );

  return (
    <Screen title="Your records" scroll={false} className="px-0">
      {Boolean(lifts.data?.length) && (
        <SearchField
          label="Search records"
          value={search}
          onChangeText={setSearch}
          className="mx-5"
        />
      )}
      <LiftList
        lifts={shown}
        header={search ? undefined : header}
        empty={<Loaded query={lifts}>{() => nothing}</Loaded>}
        row={(lift) => <BestSetRow lift={lift} now={now} />}
      />
    </Screen>
  );
}
