import { findInCatalogue } from "@samebar/core/catalogue/catalogue";
import { recordsApi } from "@samebar/core/records/contract";
import { useLocalSearchParams } from "expo-router";
import { Loaded } from "@/components/ui/loaded";
import { Screen } from "@/components/ui/screen";
import { Skeleton } from "@/components/ui/skeleton";
import { useLift } from "@/data/records/lifts";
import { useRead } from "@/data/requests";
import { BestsCard } from "./bests-card";
import { ByRepsCard } from "./by-reps-card";
import { EstimateCard } from "./estimate-card";
import { PastSetsCard } from "./past-sets-card";
import { SetupCard } from "./setup-card";
import { TechniqueCard } from "./technique-card";

export function ExerciseScreen() {
  const { exerciseId } = useLocalSearchParams<{ exerciseId: string }>();
  const detail = useRead(recordsApi.getLift, { params: { exerciseId } }, { staleTime: 0 });
  const lift = useLift(exerciseId);
  const exercise = detail.data?.exercise ?? lift?.exercise ?? findInCatalogue(exerciseId);

  return (
    <Screen title={exercise?.name ?? "Exercise"} back="/records">
      <Loaded query={detail} skeleton={<Skeleton className="h-96 rounded-2xl" />}>
        {(loaded) => (
          <>
            <EstimateCard detail={loaded} />
            <BestsCard detail={loaded} />
            <ByRepsCard detail={loaded} />
          </>
        )}
      </Loaded>
      {exercise && (
        <>
          <SetupCard exercise={exercise} />
          <TechniqueCard exercise={exercise} />
          {detail.data && <PastSetsCard exercise={exercise} />}
        </>
      )}
    </Screen>
  );
}
