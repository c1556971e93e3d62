import { recordsApi } from "@samebar/core/records/contract";
import { useStore } from "zustand";
import { useAccount } from "../provider";
import { useRead } from "../requests";
import { noteDraftsOf } from "./note-drafts";

/** My private note on an exercise, empty if there is none. Reading and saving work offline. */
export function useNote(exerciseId: string) {
  const drafts = noteDraftsOf(useAccount());
  const draft = useStore(drafts.store, (all) => all[exerciseId]);
  const { data: saved } = useRead(recordsApi.listNotes, undefined, {
    select: (notes) => notes.find((note) => note.exerciseId === exerciseId)?.text,
  });
  return { note: draft ?? saved ?? "", save: (text: string) => drafts.save(exerciseId, text) };
}
