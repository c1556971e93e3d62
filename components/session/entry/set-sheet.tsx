import type { PlannedSet } from "@samebar/core/session/next-set";
import { setKey, type LoggedSet } from "@samebar/core/session/set";
import { setName } from "@samebar/core/session/set-names";
import type { SessionItem } from "@samebar/core/session/state";
import type { LifterRow } from "@samebar/core/session/view";
import { plateHintText } from "@samebar/core/weights/plates";
import { useState } from "react";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useSessions } from "@/data/session/hooks";
import { exerciseOf } from "../labels";
import { useSessionId } from "../use-live";
import { useLogSet } from "../use-log-set";
import { RpeChoice } from "./rpe-choice";
import { SheetSetFields } from "./set-fields";
import { useSetDraft } from "./use-set-draft";
import { useTypoCheck } from "./use-typo-check";

interface SetSheetProps {
  item: SessionItem;
  row: LifterRow;
  set: LoggedSet | PlannedSet;
  onClose: () => void;
}

/** Corrects or deletes a logged set, or logs a planned one with more than one tap can say. */
export function SetSheet({ onClose, ...opened }: SetSheetProps) {
  // Held, since the crew may move on to another exercise behind the sheet.
  const [{ item, row, set }] = useState(opened);
  const sessionId = useSessionId();
  const sessions = useSessions();
  const logSet = useLogSet();
  const isLogged = "doneAt" in set;
  const exercise = exerciseOf(item, set);
  const [rpe, setRpe] = useState(isLogged ? set.rpe : null);
  const draft = useSetDraft({
    key: setKey(set),
    weightKg: isLogged ? set.actualKg : set.weightKg,
    reps: set.reps,
    rack: row.rack,
    loading: exercise.loading,
  });
  const { save, question } = useTypoCheck({ item, row, exercise }, (result) => {
    if (isLogged) sessions.correctSet(sessionId, set, { ...result, rpe });
    else logSet(set, { ...result, rpe });
    onClose();
  });

  function submit() {
    const result = draft.submit();
    if (result) save(result);
  }

  return (
    <Sheet
      open
      onClose={onClose}
      title={setName(set)}
      subtitle={`${row.name} · ${exercise.name}`}
      footer={
        <>
          <Button label={isLogged ? "Save" : "Log set"} onPress={submit} />
          {isLogged && (
            <Button
              label="Delete this set"
              variant="ghost"
              tone="danger"
              onPress={() => {
                sessions.undoSet(sessionId, set);
                onClose();
              }}
            />
          )}
        </>
      }
    >
      <SheetSetFields draft={draft} />
      {draft.loading === "bar" && (
        <Text tone="muted" className="-mt-2">
          {draft.weightKg === null ? " " : plateHintText(draft.weightKg, "bar", row.rack)}
        </Text>
      )}
      <RpeChoice value={rpe} onChange={setRpe} />
      {question}
    </Sheet>
  );
}
