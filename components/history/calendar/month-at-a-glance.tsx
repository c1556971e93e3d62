import { historyApi } from "@samebar/core/history/contract";
import { HOUR } from "@samebar/core/time/durations";
import { router } from "expo-router";
import Flame from "lucide-react-native/icons/flame";
import { Card } from "@/components/ui/card";
import { useRead } from "@/data/requests";
import { useNow } from "@/hooks/use-now";
import { MonthOverview } from "./month-overview";
import { useMonth } from "./use-month";

/** Nothing until the member has trained. */
export function MonthAtAGlance() {
  const now = useNow(HOUR);
  const month = useMonth(now, now);
  const { data: newest } = useRead(historyApi.list, { query: {} });
  if (!newest?.sessions.length) return null;
  return (
    <Card title="This month" icon={Flame}>
      <MonthOverview
        month={month}
        now={now}
        actionLabel="Open History"
        onPress={() => router.navigate("/history")}
      />
    </Card>
  );
}
