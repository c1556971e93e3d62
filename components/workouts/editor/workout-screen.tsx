import { isRefusal } from "@samebar/core/contract/refusal";
import { crewsApi } from "@samebar/core/crews/contract";
import { workoutsApi } from "@samebar/core/workouts/contract";
import { useLocalSearchParams } from "expo-router";
import { useEffect } from "react";
import { ErrorState } from "@/components/ui/error-state";
import { Screen } from "@/components/ui/screen";
import { SkeletonGroup } from "@/components/ui/skeleton";
import { useRead } from "@/data/requests";
import { ItemSkeletons } from "./item-card";
import { WorkoutEditor } from "./workout-editor";

export function WorkoutScreen() {
  const { workoutId } = useLocalSearchParams<{ workoutId: string }>();
  // Never fresh: any member's 1RM or plates may have changed since it was last shown.
  const read = useRead(workoutsApi.get, { params: { workoutId } }, { staleTime: 0 });
  const crews = useRead(crewsApi.mine);
  const { data: workout, refetch } = read;
  const crew = crews.data?.find(({ id }) => id === workout?.crewId);

  const lacksNewcomer = crew?.members.some(({ id }) =>
    workout?.items.some(({ targetsKg }) => !(id in targetsKg)),
  );
  useEffect(() => {
    if (lacksNewcomer) void refetch();
  }, [lacksNewcomer, refetch]);

  const error = read.error ?? crews.error;
  if (workout && crew && !isRefusal(read.error, "not_found")) {
    return <WorkoutEditor workout={workout} crew={crew} />;
  }
  return (
    <Screen title="Workout">
      {error ? (
        <ErrorState error={error} onRetry={() => Promise.all([refetch(), crews.refetch()])} />
      ) : (
        <SkeletonGroup>
          <ItemSkeletons />
        </SkeletonGroup>
      )}
    </Screen>
  );
}
