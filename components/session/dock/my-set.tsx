import type { PlannedSet } from "@samebar/core/session/next-set";
import { setKey } from "@samebar/core/session/set";
import type { SessionItem } from "@samebar/core/session/state";
import type { LifterRow } from "@samebar/core/session/view";
import Check from "lucide-react-native/icons/check";
import { Keyboard } from "react-native";
import { useSessions } from "@/data/session/hooks";
import { SetFields } from "../entry/set-fields";
import { useSetDraft } from "../entry/use-set-draft";
import { useTypoCheck } from "../entry/use-typo-check";
import { useSessionId } from "../use-live";
import { useLogSet } from "../use-log-set";
import { DockLayout } from "./dock-layout";
import { SetGuide } from "./set-guide";

interface MySetProps {
  item: SessionItem;
  row: LifterRow;
  set: PlannedSet;
  settling: boolean;
}

export function MySet({ item, row, set, settling }: MySetProps) {
  const sessionId = useSessionId();
  const sessions = useSessions();
  const logSet = useLogSet();
  const { exercise } = item;
  const { userId, itemId, exerciseId, setNo } = set;

  const draft = useSetDraft(
    { ...set, key: `${setKey(set)}/${exerciseId}`, rack: row.rack, loading: exercise.loading },
    (weightKg) => {
      if (set.warmUp) return;
      sessions.adjust(sessionId, { userId, itemId }, { chosen: { exerciseId, setNo, weightKg } });
    },
  );
  const { save, question } = useTypoCheck({ item, row, exercise }, (result) => logSet(set, result));

  function done() {
    const result = draft.submit();
    if (!result) return;
    Keyboard.dismiss();
    save(result);
  }

  return (
    <>
      <DockLayout
        restSec={item.restSec}
        settling={settling}
        fields={<SetFields draft={draft} />}
        action={{ label: "Done", icon: Check, onPress: done }}
      >
        <SetGuide row={row} set={set} draft={draft} />
      </DockLayout>
      {question}
    </>
  );
}
