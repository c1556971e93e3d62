import { CATALOGUE } from "@samebar/core/catalogue/catalogue";
import type { Muscle } from "@samebar/core/catalogue/exercise";
import { exercisesApi } from "@samebar/core/exercises/contract";
import { searchExercises, type ExerciseFilter } from "@samebar/core/exercises/search";
import { FlashList } from "@shopify/flash-list";
import Plus from "lucide-react-native/icons/plus";
import SearchX from "lucide-react-native/icons/search-x";
import { useState } from "react";
import { View } from "react-native";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { Row } from "@/components/ui/row";
import { SearchField } from "@/components/ui/search-field";
import { Sheet } from "@/components/ui/sheet";
import { Spinner } from "@/components/ui/spinner";
import { useRead } from "@/data/requests";
import { ExerciseRow } from "./exercise-row";
import { FilterChips } from "./filter-chips";
import { EQUIPMENT_OPTIONS, MUSCLE_OPTIONS } from "./options";
import { OwnExerciseSheet } from "./own-exercise-sheet";
import { useChoice, type ApplyExercise } from "./use-choice";

interface ExercisePickerProps {
  onClose: () => void;
  onPick: ApplyExercise;
  /** The filter to start with. */
  muscle?: Muscle;
}

export function ExercisePicker({ open, ...props }: ExercisePickerProps & { open: boolean }) {
  return (
    <Sheet
      open={open}
      onClose={props.onClose}
      title="Choose an exercise"
      scroll={false}
      className="gap-3 px-0"
    >
      <ExerciseFinder {...props} />
    </Sheet>
  );
}

function ExerciseFinder({ onClose, onPick, muscle }: ExercisePickerProps) {
  const { data: own = [] } = useRead(exercisesApi.listOwn);
  const { choose, pendingId } = useChoice(onPick, onClose);
  const [filter, setFilter] = useState<ExerciseFilter>({ text: "", muscle });
  const [creating, setCreating] = useState(false);
  const narrow = (change: Partial<ExerciseFilter>) => setFilter({ ...filter, ...change });

  return (
    <>
      <Row className="gap-2 px-5">
        <View className="flex-1">
          <SearchField
            label="Search exercises"
            maxLength={100}
            value={filter.text}
            onChangeText={(text) => narrow({ text })}
          />
        </View>
        <IconButton
          icon={Plus}
          label="New exercise"
          variant="secondary"
          size="md"
          onPress={() => setCreating(true)}
        />
      </Row>
      <FlashList
        data={searchExercises([...own, ...CATALOGUE], filter)}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View className="gap-2 pb-2">
            <FilterChips
              label="Muscle"
              options={MUSCLE_OPTIONS}
              value={filter.muscle}
              onChange={(muscle) => narrow({ muscle })}
            />
            <FilterChips
              label="Equipment"
              options={EQUIPMENT_OPTIONS}
              value={filter.equipment}
              onChange={(equipment) => narrow({ equipment })}
            />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            tone="muted"
            title="No exercise matches"
            message="Try fewer words or filters, or add it as your own."
            action={
              <Button label="Add your own" variant="secondary" onPress={() => setCreating(true)} />
            }
            className="px-5"
          />
        }
        renderItem={({ item }) => (
          <ExerciseRow
            exercise={item}
            className="px-5"
            value={
              pendingId === item.id ? <Spinner /> : own.includes(item) && <Badge label="Yours" />
            }
            disabled={pendingId !== null}
            onPress={() => choose(item)}
          />
        )}
      />
      {creating && (
        <OwnExerciseSheet
          initial={{ name: filter.text, primaryMuscle: filter.muscle, equipment: filter.equipment }}
          onClose={() => setCreating(false)}
          onCreated={choose}
        />
      )}
    </>
  );
}
