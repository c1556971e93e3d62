import { importsApi } from "@samebar/core/imports/contract";
import { useState } from "react";
import { toast } from "@/components/ui/toast";
import { useRead } from "@/data/requests";
import { PickStep } from "./pick-step";
import { ProgressStep } from "./progress-step";
import { ReviewStep } from "./review/review-step";
import { usePickedExport } from "./use-picked-export";

export function ImportScreen() {
  const { picked, pick, answer, choose, discard } = usePickedExport();
  const [followedId, setFollowedId] = useState<string>();
  const { data: imports } = useRead(importsApi.list);
  const followed = imports?.find(({ id, status }) => id === followedId || status === "running");
  // One that was begun earlier, or on another phone, is followed to its end too.
  if (followed && followed.id !== followedId) setFollowedId(followed.id);

  if (followed) {
    return <ProgressStep followed={followed} onRetry={() => setFollowedId(undefined)} />;
  }
  if (!picked) {
    return <PickStep onPick={() => pick.mutate()} loading={pick.isPending} error={pick.error} />;
  }
  return (
    <ReviewStep
      picked={picked}
      pendingAnswers={answer.isPending ? answer.variables : undefined}
      onAnswer={(answers) => answer.mutate(answers, { onError: toast.error })}
      onChoose={choose}
      onStarted={setFollowedId}
      onDiscard={discard}
    />
  );
}
