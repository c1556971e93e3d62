import { zodResolver } from "@hookform/resolvers/zod";
import type { Exercise } from "@samebar/core/catalogue/exercise";
import { noteForm } from "@samebar/core/records/contract";
import { useForm } from "react-hook-form";
import { Button } from "@/components/ui/button";
import { FormField, showRefusal } from "@/components/ui/form-field";
import { Sheet } from "@/components/ui/sheet";
import { useNote } from "@/data/records/notes";

export function NoteSheet({ exercise, onClose }: { exercise: Exercise; onClose: () => void }) {
  const { note, save } = useNote(exercise.id);
  const form = useForm({ resolver: zodResolver(noteForm), defaultValues: { text: note } });
  const submit = form.handleSubmit(({ text }) =>
    save(text).then(onClose, (error: unknown) => showRefusal(form, error)),
  );

  return (
    <Sheet
      open
      onClose={onClose}
      title={exercise.name}
      footer={<Button label="Save note" onPress={submit} />}
    >
      <FormField
        control={form.control}
        name="text"
        label="Note"
        placeholder="Seat at 4, narrow grip"
        hint="Only you see it. It comes back whenever you do this exercise."
        multiline
        autoFocus
      />
    </Sheet>
  );
}
