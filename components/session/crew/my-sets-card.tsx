import { findExercise, findRow } from "@samebar/core/session/focus";
import type { SessionItem } from "@samebar/core/session/state";
import type { LifterRow } from "@samebar/core/session/view";
import { memo } from "react";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/data/provider";
import { useLiveDeferred } from "../use-live";
import { MOST_ROOMY_ROWS } from "./lifting-order";
import { LifterSets } from "./lifter-sets";

/** A small crew leaves room to show what a large one reaches by tapping their own row. */
export function MySetsCard({ item }: { item: SessionItem }) {
  const { userId } = useAccount();
  const row = useLiveDeferred(({ view }) => {
    const exercise = findExercise(view, item.id);
    return exercise && exercise.rows.length < MOST_ROOMY_ROWS
      ? findRow(exercise, userId)
      : undefined;
  });
  return row ? <SetsCard item={item} row={row} /> : null;
}

const SetsCard = memo(function SetsCard({ item, row }: { item: SessionItem; row: LifterRow }) {
  return (
    <Card className="gap-1 p-3">
      <Text level={2} variant="overline" tone="muted">
        Your sets
      </Text>
      <LifterSets item={item} row={row} />
    </Card>
  );
});
