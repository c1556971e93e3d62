import { findExercise, findRow } from "@samebar/core/session/focus";
import { setKey } from "@samebar/core/session/set";
import type { SessionItem } from "@samebar/core/session/state";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAccount } from "@/data/provider";
import { useSettling } from "@/hooks/use-settling";
import { useLive } from "../use-live";
import { MySet } from "./my-set";
import { NoSetLeft } from "./no-set-left";

interface DockProps {
  item: SessionItem;
  onShow: (itemId: string) => void;
}

/** The bottom of the live screen, under the thumb. */
export function Dock(props: DockProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      role="region"
      aria-label="My set"
      className="shrink rounded-t-3xl border border-b-0 border-line bg-card"
      style={{ marginBottom: -bottom, paddingBottom: Math.max(bottom, 8) }}
    >
      <DockContent {...props} />
    </View>
  );
}

function DockContent({ item, onShow }: DockProps) {
  const { userId } = useAccount();
  const row = useLive(({ view }) => findRow(findExercise(view, item.id), userId));
  const settling = useSettling(
    row?.nextSet ? `${setKey(row.nextSet)}/${item.exercise.id}` : item.id,
  );

  return row?.nextSet ? (
    <MySet item={item} row={row} set={row.nextSet} settling={settling} />
  ) : (
    <NoSetLeft item={item} skipped={row?.skipped ?? false} settling={settling} onShow={onShow} />
  );
}
