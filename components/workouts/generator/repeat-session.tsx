import { workoutsApi } from "@samebar/core/workouts/contract";
import { Redirect } from "expo-router";
import { useCallback, useEffect } from "react";
import { ErrorState } from "@/components/ui/error-state";
import { Screen } from "@/components/ui/screen";
import { SkeletonGroup } from "@/components/ui/skeleton";
import { useAction } from "@/data/requests";
import { ItemSkeletons } from "../editor/item-card";

/** Drafts a copy of a past session, and gives way to it. */
export function RepeatSession({ crewId, sessionId }: { crewId: string; sessionId: string }) {
  const { mutate, data: draft, error } = useAction(workoutsApi.repeat, { waitsForTopics: false });
  const repeat = useCallback(
    () => mutate({ params: { crewId }, body: { sessionId } }),
    [mutate, crewId, sessionId],
  );
  useEffect(repeat, [repeat]);

  if (draft) return <Redirect href={`/workouts/${draft.id}`} />;
  return (
    <Screen title="Repeat workout">
      {error ? (
        <ErrorState error={error} onRetry={repeat} />
      ) : (
        <SkeletonGroup>
          <ItemSkeletons />
        </SkeletonGroup>
      )}
    </Screen>
  );
}
