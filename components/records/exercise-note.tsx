import type { Exercise } from "@samebar/core/catalogue/exercise";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import { useState } from "react";
import { Pressable } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useNote } from "@/data/records/notes";
import { NoteSheet } from "./note-sheet";

/** The start of my note, small enough for the live screen. A tap opens all of it. */
export function ExerciseNote({ exercise }: { exercise: Exercise }) {
  const { note } = useNote(exercise.id);
  // Held here, since the crew may move on to another exercise while the note is being typed.
  const [editing, setEditing] = useState<Exercise>();
  return (
    <>
      <Pressable
        role="button"
        aria-label={note ? `Edit note: ${note}` : "Add a note"}
        onPress={() => setEditing(exercise)}
        className="min-h-11 min-w-11 max-w-[40%] flex-row items-center justify-center gap-1.5 active:opacity-70"
      >
        <Icon as={NotebookPen} size={18} tone={note ? "accent" : "muted"} />
        {note ? (
          <Text variant="caption" numberOfLines={2} className="shrink">
            {note}
          </Text>
        ) : null}
      </Pressable>
      {editing && <NoteSheet exercise={editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}
