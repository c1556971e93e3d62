import type { Exercise } from "@samebar/core/catalogue/exercise";
import { setKey, type LoggedSet } from "@samebar/core/session/set";
import { setName } from "@samebar/core/session/set-names";
import { formatWeight } from "@samebar/core/weights/format";
import { loadKg, needsConfirmation } from "@samebar/core/weights/load";
import { useState } from "react";
import { RpeChoice } from "@/components/session/entry/rpe-choice";
import { SheetSetFields } from "@/components/session/entry/set-fields";
import { TypoQuestion } from "@/components/session/entry/typo-question";
import { useSetDraft, type SetResult } from "@/components/session/entry/use-set-draft";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { toast } from "@/components/ui/toast";
import { useMe } from "@/data/provider";
import { useLift } from "@/data/records/lifts";
import { useSessions } from "@/data/session/hooks";

interface CorrectionSheetProps {
  sessionId: string;
  exercise: Exercise;
  set: LoggedSet;
  onClose: () => void;
}

export function CorrectionSheet({ sessionId, exercise, set, onClose }: CorrectionSheetProps) {
  const me = useMe();
  const sessions = useSessions();
  const { loading } = exercise;
  const oneRepMaxKg = useLift(exercise.id)?.oneRepMax?.valueKg;
  const draft = useSetDraft({
    key: setKey(set),
    weightKg: set.actualKg,
    reps: set.reps,
    rack: me,
    loading,
  });
  const [rpe, setRpe] = useState(set.rpe);
  const [doubted, setDoubted] = useState<SetResult>();

  function save(result: SetResult) {
    sessions.correctSet(sessionId, set, { ...result, rpe });
    onClose();
  }

  function submit() {
    const result = draft.submit();
    if (!result) return;
    const load = loadKg(result.actualKg, loading, me.bodyweightKg);
    if (result.actualKg > set.actualKg && needsConfirmation(load, oneRepMaxKg)) setDoubted(result);
    else save(result);
  }

  function remove() {
    sessions.undoSet(sessionId, set);
    toast.info("Set deleted", {
      action: { label: "Undo", onPress: () => sessions.correctSet(sessionId, set, {}) },
    });
    onClose();
  }

  return (
    <Sheet
      open
      onClose={onClose}
      title={setName(set)}
      subtitle={exercise.name}
      footer={
        <>
          <Button label="Save" onPress={submit} />
          <Button label="Delete this set" variant="ghost" tone="danger" onPress={remove} />
        </>
      }
    >
      <SheetSetFields draft={draft} />
      <RpeChoice value={rpe} onChange={setRpe} />
      {doubted && (
        <TypoQuestion
          weight={formatWeight(doubted.actualKg, me.unit, loading)}
          whose="your"
          onConfirm={() => save(doubted)}
          onClose={() => setDoubted(undefined)}
        />
      )}
    </Sheet>
  );
}
