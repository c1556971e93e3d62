import { findExercise, findRow } from "@samebar/core/session/focus";
import type { SessionItem } from "@samebar/core/session/state";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/data/provider";
import { useLive } from "../use-live";
import { MOST_ROOMY_ROWS } from "./crew-rows";
import { LifterSets } from "./lifter-sets";

/** A small crew leaves room to show what a large one reaches by tapping their own row. */
export function MySetsCard({ item }: { item: SessionItem }) {
  const { userId } = useAccount();
  const row = useLive(({ view }) => {
    const exercise = findExercise(view, item.id);
    return exercise && exercise.rows.length < MOST_ROOMY_ROWS
      ? findRow(exercise, userId)
      : undefined;
  });
  if (!row) return null;
  return (
    <Card className="gap-1 p-3">
      <Text level={2} variant="overline" tone="muted">
        Your sets
      </Text>
      <LifterSets item={item} row={row} />
    </Card>
  );
}
