import { importsApi, type HistoryImport } from "@samebar/core/imports/contract";
import { countOf } from "@samebar/core/text/count";
import FileDown from "lucide-react-native/icons/file-down";
import { useState } from "react";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { List, ListRow } from "@/components/ui/list-row";
import { Loaded } from "@/components/ui/loaded";
import { toast } from "@/components/ui/toast";
import { useAction, useRead } from "@/data/requests";
import { formatDate } from "@/lib/dates";
import { joinFacts } from "@/lib/facts";

export function PastImports() {
  const list = useRead(importsApi.list);
  const [undoing, setUndoing] = useState<HistoryImport | null>(null);
  return (
    <>
      <Loaded query={list} skeleton={null}>
        {(imports) =>
          imports.length > 0 && (
            <Card title="Your imports" icon={FileDown} className="gap-1 pb-1">
              <List>
                {imports.map((past) => (
                  <ImportRow key={past.id} past={past} onUndo={() => setUndoing(past)} />
                ))}
              </List>
            </Card>
          )
        }
      </Loaded>
      {undoing && <UndoSheet past={undoing} onClose={() => setUndoing(null)} />}
    </>
  );
}

function ImportRow({ past, onUndo }: { past: HistoryImport; onUndo: () => void }) {
  const { fileName, createdAt, status, workouts } = past;
  const outcome = status === "done" ? countOf(workouts, "workout") : "Stopped, nothing saved";
  return (
    <ListRow
      title={fileName}
      subtitle={joinFacts(formatDate(createdAt), outcome)}
      trailing={
        status === "done" && (
          <Button
            label="Undo"
            aria-label={`Undo ${fileName}`}
            variant="secondary"
            size="sm"
            onPress={onUndo}
          />
        )
      }
    />
  );
}

function UndoSheet({ past, onClose }: { past: HistoryImport; onClose: () => void }) {
  const undo = useAction(importsApi.undo, {
    onSuccess() {
      onClose();
      toast.success("Import undone");
    },
    onError: toast.error,
  });
  return (
    <ConfirmSheet
      open
      destructive
      title="Undo this import?"
      message={`This removes ${countOf(past.sets, "set")} from ${past.app}, your corrections to them, and the records and 1RMs that came with them. What you logged in Samebar stays.`}
      confirmLabel="Undo import"
      loading={undo.isPending}
      onConfirm={() => undo.mutate({ params: { importId: past.id } })}
      onClose={onClose}
    />
  );
}
