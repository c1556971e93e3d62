import { FREE_HISTORY_DAYS } from "@samebar/core/plans/limits";
import { countOf } from "@samebar/core/text/count";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { Spinner } from "@/components/ui/spinner";
import type { History } from "@/data/history/use-history";
import { errorMessage } from "@/lib/error-message";
import { LockedHistory } from "../locked-history";

export function ListEnd({
  history: { hasMore, olderError, locked, loadMore },
}: {
  history: History;
}) {
  if (hasMore && olderError) {
    return (
      <Notice
        title="Couldn't load older sessions"
        message={errorMessage(olderError)}
        action={<Button label="Try again" size="sm" variant="secondary" onPress={loadMore} />}
      />
    );
  }
  if (hasMore) {
    return (
      <View className="py-4">
        <Spinner label="Loading older sessions" />
      </View>
    );
  }
  if (locked === 0) return null;
  return (
    <Card className="py-0">
      <LockedHistory
        title={`${countOf(locked, "older session is", "older sessions are")} waiting`}
        message={`The free plan shows the last ${FREE_HISTORY_DAYS} days. Everything before that is kept for you.`}
      />
    </Card>
  );
}
