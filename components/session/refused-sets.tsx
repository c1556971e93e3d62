import { findInCatalogue } from "@samebar/core/catalogue/catalogue";
import { setName } from "@samebar/core/session/set-names";
import { findMember } from "@samebar/core/session/state";
import { formatSet } from "@samebar/core/weights/format";
import { useState } from "react";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { useMe } from "@/data/provider";
import { useRefusedSets, useSession, useSessions } from "@/data/session/hooks";
import type { RefusedSet } from "@/data/session/shown";
import { SheetSetFields } from "./entry/set-fields";
import { useSetDraft } from "./entry/use-set-draft";

// The session may be long over, so the set itself has to tell how its weight reads.
const loadingOf = ({ set }: RefusedSet) =>
  findInCatalogue(set.exerciseId)?.loading ?? (set.actualKg < 0 ? "bodyweight" : "single");

/** Sets that the server would not take. They stay on the phone until they are fixed or given up. */
export function RefusedSets() {
  return useRefusedSets().map((refused) => (
    <RefusedSetNotice key={refused.key} refused={refused} />
  ));
}

function RefusedSetNotice({ refused }: { refused: RefusedSet }) {
  const { id: myId, unit } = useMe();
  const [fixing, setFixing] = useState(false);
  const { sessionId, set, message } = refused;
  const lifter = useSession(sessionId, ({ state }) => findMember(state, set.userId)?.name);
  const forWhom = set.userId === myId ? "" : ` for ${lifter ?? "a crewmate"}`;
  const name = findInCatalogue(set.exerciseId)?.name ?? setName(set);
  return (
    <>
      <Notice
        tone="warning"
        title={`${name}${forWhom}, ${formatSet(set, unit, loadingOf(refused))}, is not saved yet`}
        message={message}
        action={
          <Button
            label="Fix this set"
            variant="secondary"
            size="sm"
            onPress={() => setFixing(true)}
          />
        }
      />
      {fixing && <FixSheet refused={refused} onClose={() => setFixing(false)} />}
    </>
  );
}

function FixSheet({ refused, onClose }: { refused: RefusedSet; onClose: () => void }) {
  const sessions = useSessions();
  const { key, sessionId, set, message } = refused;
  const draft = useSetDraft({
    key,
    weightKg: set.actualKg,
    reps: set.reps,
    rack: useMe(),
    loading: loadingOf(refused),
  });

  function sendAgain() {
    const result = draft.submit();
    if (result) sessions.correctSet(sessionId, set, result);
  }

  return (
    <Sheet
      open
      onClose={onClose}
      title={setName(set)}
      subtitle={message}
      footer={
        <>
          <Button label="Send again" onPress={sendAgain} />
          <Button
            label="Discard this set"
            variant="ghost"
            tone="danger"
            onPress={() => sessions.discard(refused)}
          />
        </>
      }
    >
      <SheetSetFields draft={draft} />
    </Sheet>
  );
}
