import { inOrderOf, withMoved } from "@samebar/core/workouts/order";
import type { WorkoutItem } from "@samebar/core/workouts/workout";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import GripVertical from "lucide-react-native/icons/grip-vertical";
import { use, useRef, useState, type ReactNode } from "react";
import { View } from "react-native";
import Sortable from "react-native-sortables";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { PageScroller } from "@/components/ui/page-scroll";
import { toast } from "@/components/ui/toast";
import { useServices } from "@/hooks/use-services";

interface ReorderListProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactNode;
  /** Resolves once `items` is in the new order. */
  onReorder: (itemIds: string[]) => Promise<unknown>;
  /** Shows the rows without their controls. */
  disabled?: boolean;
}

const ROW = "flex-row items-center rounded-xl bg-inset";

/** A new order shows at once, and gives way to `items` again once the last request has settled. */
function usePendingOrder(onReorder: (itemIds: string[]) => Promise<unknown>) {
  const [pendingIds, setPendingIds] = useState<string[]>([]);
  const lastRequest = useRef<Promise<unknown>>(Promise.resolve());
  function reorder(itemIds: string[]) {
    setPendingIds(itemIds);
    lastRequest.current = lastRequest.current
      .then(() => onReorder(itemIds))
      .catch(toast.error)
      .finally(() => setPendingIds((latest) => (latest === itemIds ? [] : latest)));
  }
  return { pendingIds, reorder };
}

/** Exercises that move by dragging their handle, or one place at a time by button. */
export function ReorderList<Item extends WorkoutItem>({
  items,
  renderItem,
  onReorder,
  disabled,
}: ReorderListProps<Item>) {
  const { device } = useServices();
  const { pendingIds, reorder } = usePendingOrder(onReorder);
  const scroller = use(PageScroller);
  const shown = inOrderOf(pendingIds, items);

  function move(from: number, to: number) {
    if (from === to) return;
    reorder(withMoved(shown, from, to).map(({ id }) => id));
    device.announce(`Moved to place ${to + 1} of ${shown.length}`);
  }

  if (disabled) {
    return (
      <View className="gap-2">
        {items.map((item, index) => (
          <View key={item.id} className={ROW}>
            <View className="flex-1 px-3">{renderItem(item, index)}</View>
          </View>
        ))}
      </View>
    );
  }

  return (
    <Sortable.Grid
      data={shown}
      scrollableRef={scroller}
      customHandle
      rowGap={8}
      overDrag="vertical"
      dragActivationDelay={0}
      // A handle does nothing else, so a quick pull is a drag too.
      dragActivationFailOffset={Infinity}
      activeItemScale={1.02}
      activeItemShadowOpacity={0}
      enableActiveItemSnap={false}
      itemsLayoutTransitionMode="reorder"
      itemEntering={null}
      itemExiting={null}
      onDragStart={() => device.haptic("light")}
      onDragEnd={({ fromIndex, toIndex }) => move(fromIndex, toIndex)}
      renderItem={({ item, index }) => (
        <View className={ROW}>
          <Sortable.Handle>
            <View testID="drag-handle" className="h-14 w-11 items-center justify-center">
              <Icon as={GripVertical} tone="muted" />
            </View>
          </Sortable.Handle>
          <View className="flex-1 flex-row flex-wrap items-center justify-end">
            <View className="max-w-full grow basis-[8rem]">{renderItem(item, index)}</View>
            <View className="flex-row">
              <IconButton
                icon={ChevronUp}
                label={`Move up ${item.exercise.name}`}
                tone="muted"
                disabled={index === 0}
                onPress={() => move(index, index - 1)}
              />
              <IconButton
                icon={ChevronDown}
                label={`Move down ${item.exercise.name}`}
                tone="muted"
                disabled={index === shown.length - 1}
                onPress={() => move(index, index + 1)}
              />
            </View>
          </View>
        </View>
      )}
    />
  );
}
