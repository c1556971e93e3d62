import type { Equipment, Exercise } from "@samebar/core/catalogue/exercise";
import { workoutsApi, type WorkoutOutline } from "@samebar/core/workouts/contract";
import { usualItem } from "@samebar/core/workouts/prescription";
import { router } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import Bookmark from "lucide-react-native/icons/bookmark";
import PencilLine from "lucide-react-native/icons/pencil-line";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { ExercisePicker } from "@/components/exercises/exercise-picker";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { List, ListRow } from "@/components/ui/list-row";
import { Loaded } from "@/components/ui/loaded";
import { Row } from "@/components/ui/row";
import { Sheet } from "@/components/ui/sheet";
import { useAction, useRead } from "@/data/requests";

const NAMES_SHOWN = 3;

/** The ways to a workout that spend no generation. */
export function SavedWorkouts({ crewId, equipment }: { crewId: string; equipment?: Equipment[] }) {
  const params = { crewId };
  const saved = useRead(workoutsApi.list, { params });
  const build = useAction(workoutsApi.build, { waitsForTopics: false });
  const [sheet, setSheet] = useState<"routines" | "picker" | null>(null);
  const close = () => setSheet(null);

  function open({ id }: { id: string }) {
    close();
    router.navigate(`/workouts/${id}`);
  }

  const startWith = (exercise: Exercise) =>
    build.mutateAsync({ params, body: { items: [usualItem(exercise)], equipment } }).then(open);

  const row = (workout: WorkoutOutline, icon: LucideIcon, title = workout.title) => (
    <ListRow
      key={workout.id}
      icon={icon}
      title={title}
      subtitle={listExercises(workout)}
      onPress={() => open(workout)}
    />
  );

  return (
    <Row className="flex-wrap gap-2">
      <Button
        label="Routines"
        icon={Bookmark}
        variant="secondary"
        size="sm"
        className="grow px-2"
        onPress={() => setSheet("routines")}
      />
      <Button
        label="Build by hand"
        icon={Plus}
        variant="secondary"
        size="sm"
        className="grow px-2"
        onPress={() => setSheet("picker")}
      />
      <Sheet open={sheet === "routines"} onClose={close} title="Routines">
        <Loaded query={saved}>
          {({ routines, draft }) => (
            <List>
              {draft && row(draft, PencilLine, `Your draft: ${draft.title}`)}
              {routines.map((routine) => row(routine, Bookmark))}
              {routines.length === 0 && (
                <EmptyState
                  icon={Bookmark}
                  title="No routines yet"
                  message="Save a workout under a name, and anyone in the crew can start it with that day's weights."
                />
              )}
            </List>
          )}
        </Loaded>
      </Sheet>
      <ExercisePicker open={sheet === "picker"} onClose={close} onPick={startWith} />
    </Row>
  );
}

function listExercises({ exerciseNames }: WorkoutOutline): string {
  const more = exerciseNames.length - NAMES_SHOWN;
  return exerciseNames.slice(0, NAMES_SHOWN).join(", ") + (more > 0 ? ` and ${more} more` : "");
}
