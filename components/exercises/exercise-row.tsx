import type { Exercise } from "@samebar/core/catalogue/exercise";
import { describeExercise } from "@samebar/core/catalogue/labels";
import type { ComponentProps } from "react";
import { ListRow } from "@/components/ui/list-row";
import { EQUIPMENT_ICONS } from "./equipment-icons";

type RowProps = Omit<ComponentProps<typeof ListRow>, "title">;

export function ExerciseRow({ exercise, ...row }: RowProps & { exercise: Exercise }) {
  return (
    <ListRow
      title={exercise.name}
      subtitle={describeExercise(exercise)}
      icon={EQUIPMENT_ICONS[exercise.equipment]}
      chevron={false}
      {...row}
    />
  );
}
