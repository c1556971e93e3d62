import { workoutsApi } from "@samebar/core/workouts/contract";
import { describePrescription } from "@samebar/core/workouts/prescription";
import type { Workout } from "@samebar/core/workouts/workout";
import { useNavigation } from "expo-router";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import Sparkles from "lucide-react-native/icons/sparkles";
import { useState } from "react";
import { View } from "react-native";
import { GenerationsLeft } from "@/components/plans/generations-left";
import { showFailure } from "@/components/plans/show-failure";
import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { Row } from "@/components/ui/row";
import { Sheet } from "@/components/ui/sheet";
import { useAction } from "@/data/requests";
import { ReorderList } from "../reorder-list";

const TOOL = { variant: "secondary", size: "sm", className: "grow" } as const;

export function WorkoutTools({
  workout,
  attendeeIds,
}: {
  workout: Workout;
  attendeeIds: string[];
}) {
  const { id: workoutId, crewId, split, muscleGroups, equipment, items } = workout;
  // Not the router, which would change whichever screen is in front when the answer comes.
  const screen = useNavigation<{ setParams: (params: { workoutId: string }) => void }>();
  const generate = useAction(workoutsApi.generate, { waitsForTopics: false });
  const reorder = useAction(workoutsApi.reorder);
  const [reordering, setReordering] = useState(false);
  const stopReordering = () => setReordering(false);

  const regenerate = () =>
    generate.mutate(
      { params: { crewId }, body: { split, muscleGroups, equipment, attendeeIds } },
      { onSuccess: ({ id }) => screen.setParams({ workoutId: id }), onError: showFailure },
    );

  const mayRegenerate = workout.generated && workout.name === null;
  if (!mayRegenerate && items.length < 2) return null;
  return (
    <View className="gap-2">
      <Row className="flex-wrap gap-2">
        {mayRegenerate && (
          <Button
            {...TOOL}
            label="Regenerate"
            icon={Sparkles}
            loading={generate.isPending}
            onPress={regenerate}
          />
        )}
        <Button
          {...TOOL}
          label="Reorder"
          icon={ArrowUpDown}
          disabled={items.length < 2}
          onPress={() => setReordering(true)}
        />
      </Row>
      {mayRegenerate && <GenerationsLeft />}
      <Sheet
        open={reordering}
        onClose={stopReordering}
        title="Reorder"
        subtitle="Drag an exercise by its handle, or use the arrows."
        footer={<Button label="Done" onPress={stopReordering} />}
      >
        <ReorderList
          items={items}
          renderItem={(item) => (
            <ListRow title={item.exercise.name} subtitle={describePrescription(item)} />
          )}
          onReorder={(itemIds) => reorder.mutateAsync({ params: { workoutId }, body: { itemIds } })}
        />
      </Sheet>
    </View>
  );
}
