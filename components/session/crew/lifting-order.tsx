import { changeText } from "@samebar/core/one-bar/change";
import { findExercise, findRow } from "@samebar/core/session/focus";
import type { ExerciseView } from "@samebar/core/session/view";
import { memo, useState } from "react";
import { View } from "react-native";
import { Sheet } from "@/components/ui/sheet";
import { useLive, useLiveDeferred } from "../use-live";
import { useNextChanges } from "../use-next-changes";
import { LifterLine } from "./lifter-line";
import { LifterSets } from "./lifter-sets";

export const MOST_ROOMY_ROWS = 5;

/** A row for each member, in lifting order. A row opens that member's sets. */
export function LiftingOrder({ itemId }: { itemId: string }) {
  const exercise = useLiveDeferred(({ view }) => findExercise(view, itemId));
  return exercise ? <Rows exercise={exercise} /> : null;
}

const Rows = memo(function Rows({ exercise }: { exercise: ExerciseView }) {
  const changes = useNextChanges(exercise);
  const [openedId, setOpenedId] = useState<string | null>(null);

  return (
    <>
      <View
        role="list"
        aria-label="Lifting order"
        className="overflow-hidden rounded-2xl border border-line bg-card"
      >
        {exercise.rows.map((row) => {
          const change = changes[row.userId];
          return (
            <LifterLine
              key={row.userId}
              item={exercise.item}
              row={row}
              isNext={row.userId === exercise.nextUpId}
              changeLine={change && changeText(change)}
              roomy={exercise.rows.length <= MOST_ROOMY_ROWS}
              onOpen={setOpenedId}
            />
          );
        })}
      </View>
      {openedId && (
        <LifterSheet
          itemId={exercise.item.id}
          userId={openedId}
          onClose={() => setOpenedId(null)}
        />
      )}
    </>
  );
});

function LifterSheet(props: { itemId: string; userId: string; onClose: () => void }) {
  // It stays on the exercise that it was opened for, even if the crew moves on behind it.
  const [itemId] = useState(props.itemId);
  const exercise = useLive(({ view }) => findExercise(view, itemId));
  const row = findRow(exercise, props.userId);
  if (!exercise || !row) return null;
  return (
    <Sheet open onClose={props.onClose} title={row.name} subtitle={exercise.item.exercise.name}>
      <LifterSets item={exercise.item} row={row} onSkip={props.onClose} />
    </Sheet>
  );
}
