import type { Lift } from "@samebar/core/records/lift";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Separator } from "@/components/ui/separator";
import { cn } from "@/lib/cn";

interface LiftListProps {
  lifts: Lift[];
  row: (lift: Lift) => ReactElement;
  header?: ReactElement;
  empty: ReactElement;
}

/** Rows that look like one card, drawn only as they scroll into view. */
export function LiftList({ lifts, row, header, empty }: LiftListProps) {
  return (
    <FlashList
      data={lifts}
      keyExtractor={({ exercise }) => exercise.id}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: 24 }}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      renderItem={({ item, index }) => (
        <View
          className={cn(
            "border-x border-line bg-card px-4",
            index === 0 && "rounded-t-2xl border-t pt-1",
            index === lifts.length - 1 && "rounded-b-2xl border-b pb-1",
          )}
        >
          {index > 0 && <Separator />}
          {row(item)}
        </View>
      )}
    />
  );
}
