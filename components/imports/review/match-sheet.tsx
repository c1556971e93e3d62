import type { Exercise } from "@samebar/core/catalogue/exercise";
import { describeExercise } from "@samebar/core/catalogue/labels";
import type { Match } from "@samebar/core/imports/contract";
import { countOf } from "@samebar/core/text/count";
import { useState } from "react";
import { EQUIPMENT_ICONS } from "@/components/exercises/equipment-icons";
import { ExercisePicker } from "@/components/exercises/exercise-picker";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";

interface MatchSheetProps {
  match: Match;
  onChange: (exercise: Exercise | null) => void;
  onClose: () => void;
}

export function MatchSheet({
  match: { name, sets, exercise, own },
  onChange,
  onClose,
}: MatchSheetProps) {
  const [picking, setPicking] = useState(false);
  const target = exercise ?? own;

  function keepAsOwn() {
    onChange(null);
    onClose();
  }

  return (
    <>
      <Sheet
        open={!picking}
        title={name}
        subtitle={`${countOf(sets, "set")} will be saved as:`}
        onClose={onClose}
        footer={
          <>
            <Button label="That's right" onPress={onClose} />
            <Button
              label="Choose another exercise"
              variant="secondary"
              onPress={() => setPicking(true)}
            />
            {exercise && (
              <Button label="Keep it as my own exercise" variant="link" onPress={keepAsOwn} />
            )}
          </>
        }
      >
        <ListRow
          icon={EQUIPMENT_ICONS[target.equipment]}
          title={target.name}
          subtitle={describeExercise(target)}
          value={!exercise && <Badge label="Your own" />}
        />
      </Sheet>
      <ExercisePicker
        open={picking}
        onPick={(chosen) => Promise.resolve(onChange(chosen))}
        onClose={onClose}
      />
    </>
  );
}
