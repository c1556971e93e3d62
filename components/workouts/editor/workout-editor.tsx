import type { Crew } from "@samebar/core/crews/contract";
import { countOf } from "@samebar/core/text/count";
import { MINUTE } from "@samebar/core/time/durations";
import { workoutsApi } from "@samebar/core/workouts/contract";
import { expectedMinutes, usualItem } from "@samebar/core/workouts/prescription";
import { workoutTitle } from "@samebar/core/workouts/splits";
import {
  prescription,
  type PlannedItem,
  type Workout,
  type WorkoutItem,
} from "@samebar/core/workouts/workout";
import Dumbbell from "lucide-react-native/icons/dumbbell";
import Plus from "lucide-react-native/icons/plus";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { ExercisePicker } from "@/components/exercises/exercise-picker";
import { OutOfSessions } from "@/components/plans/out-of-sessions";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { useAction } from "@/data/requests";
import { useChoices } from "@/data/workouts/choices";
import { useServices } from "@/hooks/use-services";
import { formatDuration } from "@/lib/dates";
import { AttendeeChips } from "../attendee-chips";
import { SwapSheet } from "../swap-sheet";
import { ItemCard } from "./item-card";
import { PrescriptionSheet } from "./prescription-sheet";
import { RoutineButton } from "./routine-button";
import { StartLive } from "./start-live";
import { WorkoutTools } from "./workout-tools";

export function WorkoutEditor({ workout, crew }: { workout: Workout; crew: Crew }) {
  const { id: workoutId, items } = workout;
  const { device } = useServices();
  const { attendeeIds } = useChoices(crew).chosen;
  const attendees = crew.members.filter(({ id }) => attendeeIds.includes(id));
  const [swapping, setSwapping] = useState<WorkoutItem | null>(null);
  const [editing, setEditing] = useState<WorkoutItem | null>(null);
  // The id is made when the picker opens, so that trying again can't add the exercise twice.
  const [newItemId, setNewItemId] = useState<string | null>(null);

  const putItem = useAction(workoutsApi.putItem);
  const put = (itemId: string, body: PlannedItem) =>
    putItem.mutateAsync({ params: { workoutId, itemId }, body });

  const sets = items.reduce((sum, item) => sum + item.sets, 0);
  const duration = formatDuration(expectedMinutes(items, attendees.length) * MINUTE);
  const totals = `${countOf(items.length, "exercise")} · ${countOf(sets, "set")} · about ${duration}`;

  return (
    <Screen
      title={workoutTitle(workout)}
      subtitle={items.length > 0 ? totals : undefined}
      back={`/generate?crewId=${crew.id}`}
      action={<RoutineButton workout={workout} />}
      footer={<StartLive workout={workout} crew={crew} />}
    >
      <OutOfSessions />
      {workout.name !== null && (
        <Notice icon={Users} message="Changes to this routine are saved for the whole crew." />
      )}
      <WorkoutTools workout={workout} attendeeIds={attendeeIds} />
      {items.map((item, index) => (
        <ItemCard
          key={item.id}
          item={item}
          place={index + 1}
          attendees={attendees}
          onSwap={() => setSwapping(item)}
          onEdit={() => setEditing(item)}
        />
      ))}
      {items.length === 0 && (
        <EmptyState
          icon={Dumbbell}
          title="No exercises"
          message="Add one, and everyone gets their own weight for it."
        />
      )}
      <Button
        label="Add exercise"
        icon={Plus}
        variant="secondary"
        onPress={() => setNewItemId(device.newId())}
      />
      <Card>
        <AttendeeChips crew={crew} />
      </Card>

      {swapping && (
        <SwapSheet
          workoutId={workoutId}
          item={swapping}
          onClose={() => setSwapping(null)}
          onChoose={({ id }) =>
            put(swapping.id, { ...prescription.parse(swapping), exerciseId: id })
          }
        />
      )}
      {editing && (
        <PrescriptionSheet workoutId={workoutId} item={editing} onClose={() => setEditing(null)} />
      )}
      {newItemId && (
        <ExercisePicker
          open
          onClose={() => setNewItemId(null)}
          onPick={(exercise) => put(newItemId, usualItem(exercise))}
        />
      )}
    </Screen>
  );
}
