import { FREE_HISTORY_DAYS } from "@samebar/core/plans/limits";
import type { LiftDetail } from "@samebar/core/records/contract";
import { RECORD_LABELS } from "@samebar/core/records/describe";
import { MAX_REPS_FOR_ESTIMATE } from "@samebar/core/weights/estimate";
import ChartLine from "lucide-react-native/icons/chart-line";
import Lock from "lucide-react-native/icons/lock";
import { openUpgrade } from "@/components/plans/show-failure";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useMe } from "@/data/provider";
import { TrendChart } from "../chart/trend-chart";

export function EstimateCard({
  detail: { exercise, trend, hasLockedHistory },
}: {
  detail: LiftDetail;
}) {
  const { unit } = useMe();
  const title = RECORD_LABELS.e1rm + (exercise.loading === "bodyweight" ? " with bodyweight" : "");
  return (
    <Card title={title} icon={ChartLine}>
      {trend.length > 0 ? (
        <TrendChart name={title} trend={trend} unit={unit} />
      ) : (
        <Text tone="muted">
          {`Log a set of up to ${MAX_REPS_FOR_ESTIMATE} reps, and your progress is charted here.`}
        </Text>
      )}
      {hasLockedHistory && (
        <Notice
          icon={Lock}
          message={`The free plan shows the last ${FREE_HISTORY_DAYS} days. Your older sets are kept.`}
          action={
            <Button
              label="Unlock full history"
              variant="secondary"
              size="sm"
              onPress={openUpgrade}
            />
          }
        />
      )}
    </Card>
  );
}
