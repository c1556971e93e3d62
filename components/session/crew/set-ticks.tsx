import { findExercise, findRow } from "@samebar/core/session/focus";
import type { SetRef } from "@samebar/core/session/set";
import { countOf } from "@samebar/core/text/count";
import { memo } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { cn } from "@/lib/cn";
import { useLive } from "../use-live";

const MOST_TICKS = 6;

const Tick = memo(function Tick({ done }: { done: boolean }) {
  return (
    <View
      className={cn(
        "h-3.5 w-3.5 items-center justify-center rounded-full border",
        done ? "border-success bg-success" : "border-outline bg-success/0",
      )}
    >
      {done && (
        <View className="-mt-0.5 h-1 w-[7px] -rotate-45 border-b-[1.5px] border-l-[1.5px] border-card" />
      )}
    </View>
  );
});

/**
 * A tick for each working set, or a count where there are too many to draw. It follows the session
 * by itself, so a tick shows in the frame of its tap, ahead of the rest of its row.
 */
export const SetTicks = memo(function SetTicks({
  itemId,
  userId,
}: Pick<SetRef, "itemId" | "userId">) {
  const row = useLive(({ view }) => findRow(findExercise(view, itemId), userId));
  if (!row) return null;
  const { sets, plannedSets } = row;
  return (
    <View
      role="img"
      aria-label={`${sets.length} of ${countOf(plannedSets, "set")} done`}
      className="flex-row items-center gap-1"
    >
      {plannedSets > MOST_TICKS ? (
        <>
          <Text variant="caption" tone="muted" tabular>{`${sets.length}/${plannedSets}`}</Text>
          <Tick done={sets.length > 0} />
        </>
      ) : (
        Array.from({ length: plannedSets }, (_, index) => (
          <Tick key={index} done={sets.some((set) => set.setNo === index + 1)} />
        ))
      )}
    </View>
  );
});
