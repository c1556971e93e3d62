import { importsApi, unanswered, type Answers } from "@samebar/core/imports/contract";
import { countOf } from "@samebar/core/text/count";
import { useState } from "react";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Screen } from "@/components/ui/screen";
import { toast } from "@/components/ui/toast";
import { useAction } from "@/data/requests";
import { useAndroidBack } from "@/hooks/use-android-back";
import type { Choices, PickedExport } from "../use-picked-export";
import { LeftOutCard } from "./left-out-card";
import { MatchesCard } from "./matches-card";
import { OldLiftsCard } from "./old-lifts-card";
import { ProposalsCard } from "./proposals-card";
import { QuestionsCard } from "./questions-card";
import { SummaryCard } from "./summary-card";
import { useDecisions } from "./use-decisions";

interface ReviewStepProps {
  picked: PickedExport;
  /** Given, and waiting for their preview. */
  pendingAnswers?: Answers;
  onAnswer: (answers: Answers) => void;
  onChoose: (choices: Partial<Choices>) => void;
  onStarted: (importId: string) => void;
  onDiscard: () => void;
}

export function ReviewStep({
  picked,
  pendingAnswers,
  onAnswer,
  onChoose,
  onStarted,
  onDiscard,
}: ReviewStepProps) {
  const { fileName, text, answers, preview, choices } = picked;
  const { decisions, matches, changeMatch, proposals, hasOldLifts, isTaken, take } = useDecisions(
    picked,
    onChoose,
  );
  const start = useAction(importsApi.start, {
    onSuccess: ({ id }) => onStarted(id),
    onError: toast.error,
  });
  const [leaving, setLeaving] = useState(false);
  const back = () => (decisions.matches.length > 0 ? setLeaving(true) : onDiscard());
  useAndroidBack(back);

  const open = unanswered(preview.questions, answers);
  // The unit can't make a set new, but the other reading of a date can.
  const addsNothing = preview.sets === 0 && !open.includes("dateOrder");
  const questions = addsNothing ? { dateOrder: preview.questions.dateOrder } : preview.questions;
  const isUndecided = open.length > 0 || (hasOldLifts && !choices.oldLifts);
  const footer = addsNothing ? (
    <Button label="Choose another file" size="lg" onPress={onDiscard} />
  ) : (
    <Button
      label={isUndecided ? "Answer to continue" : `Import ${countOf(preview.workouts, "workout")}`}
      size="lg"
      disabled={isUndecided}
      loading={start.isPending || pendingAnswers !== undefined}
      onPress={() => start.mutate({ body: { fileName, text, ...answers, ...decisions } })}
    />
  );

  return (
    <Screen title="Review import" back={back} footer={footer}>
      <SummaryCard fileName={fileName} preview={preview} hasDates={!open.includes("dateOrder")} />
      <QuestionsCard
        questions={questions}
        answers={pendingAnswers ?? answers}
        disabled={pendingAnswers !== undefined}
        onAnswer={onAnswer}
      />
      {(open.length === 0 || addsNothing) && (
        <>
          {hasOldLifts && (
            <OldLiftsCard
              answer={choices.oldLifts}
              onAnswer={(oldLifts) => onChoose({ oldLifts })}
            />
          )}
          <LeftOutCard leftOut={preview.leftOut} />
          <ProposalsCard proposals={proposals} isTaken={isTaken} onTake={take} />
          <MatchesCard suggested={preview.matches} matches={matches} onChange={changeMatch} />
        </>
      )}
      <ConfirmSheet
        open={leaving}
        destructive
        title="Discard your changes?"
        message="Nothing is imported yet, and the matches that you changed will be lost."
        confirmLabel="Discard"
        cancelLabel="Keep checking"
        onConfirm={onDiscard}
        onClose={() => setLeaving(false)}
      />
    </Screen>
  );
}
