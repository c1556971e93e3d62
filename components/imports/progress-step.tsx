import type { HistoryImport } from "@samebar/core/imports/contract";
import { FREE_HISTORY_DAYS } from "@samebar/core/plans/limits";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import FileDown from "lucide-react-native/icons/file-down";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { Notice } from "@/components/ui/notice";
import { Progress } from "@/components/ui/progress";
import { Row } from "@/components/ui/row";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useStanding } from "@/data/plans";
import { goBack } from "@/lib/go-back";
import { Counts } from "./counts";

const HEADINGS = {
  running: {
    icon: FileDown,
    title: "Bringing your history in",
    message: "It carries on if you leave this screen or lose your connection.",
  },
  done: {
    icon: CircleCheck,
    title: "Your history is in",
    message: "Your records, charts and last performances now go back to your first workout.",
  },
  failed: {
    icon: CircleAlert,
    title: "The import stopped",
    message: "Something went wrong on our side. Nothing was saved, so it is safe to try again.",
  },
};

export function ProgressStep({
  followed,
  onRetry,
}: {
  followed: HistoryImport;
  onRetry: () => void;
}) {
  const { status, fileName, progress, workouts, sets, oneRepMaxes } = followed;
  const isOnFreePlan = Boolean(useStanding().data?.left);
  const footers = {
    running: null,
    done: <Button label="Done" size="lg" onPress={() => goBack("/history")} />,
    failed: <Button label="Try again" size="lg" onPress={onRetry} />,
  };

  return (
    <Screen
      title="Import history"
      back="/settings"
      className="justify-center pb-16"
      footer={footers[status]}
    >
      <EmptyState {...HEADINGS[status]} className="grow-0 py-4" />
      {status === "running" && (
        <Card>
          <Row>
            <Text variant="label" className="flex-1">
              {fileName}
            </Text>
            <Text tone="muted" tabular>{`${Math.round(progress * 100)}%`}</Text>
          </Row>
          <Progress label="Imported so far" value={progress} />
        </Card>
      )}
      {status === "done" && (
        <Card role="group" aria-label="Imported">
          <Counts of={{ Workouts: workouts, Sets: sets, "1RMs": oneRepMaxes }} />
        </Card>
      )}
      {status === "done" && isOnFreePlan && (
        <Notice
          message={`On the free plan, History and charts show the last ${FREE_HISTORY_DAYS} days. The rest is kept, and counts for your records.`}
        />
      )}
    </Screen>
  );
}
