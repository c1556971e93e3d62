import * as z from "zod";
import { equipment, muscle, type Muscle } from "../catalogue/exercise";
import { id } from "../contract/fields";
import { MAX_CREW_SIZE } from "../crews/contract";
import { candidatesFor, MIN_GENERATED_ITEMS } from "./candidates";
import { SPLIT_MUSCLES } from "./splits";
import { split, type Split } from "./workout";

const setOf = <Entry extends z.ZodType>(entry: Entry, max: number) =>
  z
    .array(entry)
    .max(max)
    .overwrite((entries) => [...new Set(entries)]);

export function chosenMuscles(chosen: { split: Split; muscleGroups: Muscle[] }): Muscle[] {
  return chosen.split === "custom" ? chosen.muscleGroups : [...SPLIT_MUSCLES[chosen.split]];
}

/** What a member picks in the Generator. */
export const choices = z
  .object({
    split,
    /** Read only for a custom split. */
    muscleGroups: setOf(muscle, muscle.options.length).default([]),
    attendeeIds: setOf(id, MAX_CREW_SIZE).min(1, "Choose who is training."),
    equipment: setOf(equipment, equipment.options.length)
      .min(1, "Choose at least one kind of equipment.")
      .default(equipment.options),
  })
  .superRefine((chosen, context) => {
    const muscles = chosenMuscles(chosen);
    const refuse = (field: string, message: string) =>
      context.addIssue({ code: "custom", path: [field], message });
    if (muscles.length === 0) refuse("muscleGroups", "Choose at least one muscle group.");
    else if (candidatesFor(muscles, chosen.equipment).length < MIN_GENERATED_ITEMS) {
      refuse("equipment", "Too few exercises fit these muscles. Add some equipment.");
    }
  });
export type Choices = z.infer<typeof choices>;
