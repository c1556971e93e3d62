import type { SessionItem } from "@samebar/core/session/state";
import type { LifterRow } from "@samebar/core/session/view";
import { weightParts } from "@samebar/core/weights/format";
import { plateHintText, withPlateKind } from "@samebar/core/weights/plates";
import type { Unit } from "@samebar/core/weights/units";
import Trophy from "lucide-react-native/icons/trophy";
import { memo } from "react";
import { Pressable, View } from "react-native";
import { Avatar } from "@/components/ui/avatar";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useMe } from "@/data/provider";
import { cn } from "@/lib/cn";
import { joinFacts } from "@/lib/facts";
import { exerciseOf } from "../labels";
import { useRecordSetNos } from "../my-records";
import { NextUpMarker } from "./next-up-marker";
import { SetTicks } from "./set-ticks";
import { TickForButton } from "./tick-for-button";

interface LifterLineProps {
  item: SessionItem;
  row: LifterRow;
  isNext: boolean;
  /** One bar's instruction, in place of the ordinary hint. */
  changeLine?: string;
  /** A small crew has room for larger rows. */
  roomy: boolean;
  onOpen: (userId: string) => void;
}

function hintFor({ item, row, changeLine }: LifterLineProps, myUnit: Unit): string {
  const { nextSet, rack } = row;
  if (row.presence === "left") return "Left";
  if (!nextSet) return row.skipped ? "Skipped" : "Finished";
  if (nextSet.weightKg === null) return "No weight yet";

  const plates = changeLine
    ? withPlateKind(changeLine, rack.unit, myUnit)
    : plateHintText(nextSet.weightKg, item.exercise.loading, rack, myUnit);
  return joinFacts(nextSet.warmUp && "Warm-up", plates) || `Set ${nextSet.setNo}`;
}

export const LifterLine = memo(function LifterLine(props: LifterLineProps) {
  const { item, row, isNext, roomy, onOpen } = props;
  const me = useMe();
  const hasRecord = useRecordSetNos(row).length > 0;
  const isMe = row.userId === me.id;
  const nextSet = row.presence === "left" ? null : row.nextSet;
  const discSize = roomy ? 38 : 32;
  const lastSet = row.sets.at(-1);
  const set = nextSet ?? (lastSet && { ...lastSet, weightKg: lastSet.actualKg });
  const weight =
    set &&
    set.weightKg !== null &&
    weightParts(set.weightKg, me.unit, exerciseOf(item, set).loading);

  return (
    <View
      role="listitem"
      className={cn(
        "flex-row items-center border-l-[3px]",
        isNext ? "border-accent bg-inset" : "border-accent/0 bg-inset/0",
      )}
    >
      <Pressable
        role="button"
        accessibilityHint="Opens these sets"
        onPress={() => onOpen(row.userId)}
        className={cn(
          "flex-1 flex-row items-center gap-2.5 pl-2 pr-3 active:opacity-70",
          roomy ? "min-h-16 py-2" : "min-h-11 py-0.5",
        )}
      >
        {isNext ? <NextUpMarker size={discSize} /> : <Avatar name={row.name} size={discSize} />}
        <View className={cn("flex-1", roomy && "gap-0.5")}>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text
              variant={roomy ? "lead" : "label"}
              tone={isMe ? "accent" : "ink"}
              numberOfLines={1}
              className="max-w-full grow basis-[4.5rem]"
            >
              {row.name}
            </Text>

            {set && (
              <Text variant={roomy ? "subheading" : "lead"} tabular className="max-w-full">
                {weight ? weight.figure : "–"}
                {weight && weight.suffix ? (
                  <Text variant="caption" tone="muted">{` ${weight.suffix}`}</Text>
                ) : null}
                {` × ${set.reps}`}
              </Text>
            )}
          </View>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text
              variant="caption"
              tone={isNext ? "ink" : "muted"}
              className="max-w-full grow basis-[4.5rem]"
            >
              {hintFor(props, me.unit)}
            </Text>
            {hasRecord && (
              <View className="flex-row items-center gap-0.5">
                <Icon as={Trophy} size={12} tone="accent" strokeWidth={2.5} />
                <Text variant="caption" tone="accent" className="font-bold">
                  PR
                </Text>
              </View>
            )}
            <SetTicks itemId={item.id} userId={row.userId} />
          </View>
        </View>
      </Pressable>
      {!isMe && row.mayLog && nextSet && (
        <TickForButton name={row.name} set={nextSet} onOpen={onOpen} />
      )}
    </View>
  );
});
