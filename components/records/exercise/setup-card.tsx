import type { Exercise } from "@samebar/core/catalogue/exercise";
import { useState } from "react";
import { Card } from "@/components/ui/card";
import { List, ListRow } from "@/components/ui/list-row";
import { useMe } from "@/data/provider";
import { useLift } from "@/data/records/lifts";
import { useNote } from "@/data/records/notes";
import { NoteSheet } from "../note-sheet";
import { OneRepMaxRow } from "../one-rep-max/one-rep-max-row";
import { OneRepMaxSheet } from "../one-rep-max/one-rep-max-sheet";

/** What the member can change about an exercise: the 1RM behind its targets, and their note. */
export function SetupCard({ exercise }: { exercise: Exercise }) {
  const { unit } = useMe();
  const lift = useLift(exercise.id);
  const { note } = useNote(exercise.id);
  const [editing, setEditing] = useState<"1RM" | "note">();
  const sheet = { exercise, onClose: () => setEditing(undefined) };

  return (
    <Card className="gap-0 py-1">
      <List>
        {lift !== undefined && (
          <OneRepMaxRow
            title="1RM for targets"
            exercise={exercise}
            oneRepMax={lift?.oneRepMax ?? null}
            unit={unit}
            onPress={() => setEditing("1RM")}
          />
        )}
        <ListRow
          title="Your note"
          subtitle={note || "Seat height, grip, anything for next time"}
          onPress={() => setEditing("note")}
        />
      </List>
      {editing === "1RM" && <OneRepMaxSheet {...sheet} />}
      {editing === "note" && <NoteSheet {...sheet} />}
    </Card>
  );
}
