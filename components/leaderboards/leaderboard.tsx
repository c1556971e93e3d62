import { leaderboardsApi } from "@samebar/core/leaderboards/contract";
import type { Metric } from "@samebar/core/leaderboards/ranks";
import { weekAround } from "@samebar/core/leaderboards/week";
import Medal from "lucide-react-native/icons/medal";
import { useState } from "react";
import { Card } from "@/components/ui/card";
import { Loaded } from "@/components/ui/loaded";
import { Pager } from "@/components/ui/pager";
import { Segmented } from "@/components/ui/segmented";
import { Skeleton } from "@/components/ui/skeleton";
import { useRead } from "@/data/requests";
import { useNow } from "@/hooks/use-now";
import { formatPeriod } from "@/lib/format-period";
import { Ranking } from "./ranking";

const METRICS = [
  { value: "volumeKg", label: "Volume" },
  { value: "sessions", label: "Sessions" },
  { value: "records", label: "PRs" },
] as const;

const skeleton = [1, 2, 3].map((row) => <Skeleton key={row} className="h-10" />);

export function Leaderboard({ crewId }: { crewId: string }) {
  const now = useNow();
  const [metric, setMetric] = useState<Metric>("volumeKg");
  const [weeksAgo, setWeeksAgo] = useState(0);
  const week = weekAround(now, weeksAgo);
  const query = useRead(leaderboardsApi.week, { params: { crewId }, query: week });

  return (
    <Card role="group" aria-label="Leaderboard" title="Leaderboard" icon={Medal}>
      <Segmented label="Rank by" hideLabel options={METRICS} value={metric} onChange={setMetric} />
      <Pager
        title={["This week", "Last week"][weeksAgo] ?? `${weeksAgo} weeks ago`}
        subtitle={formatPeriod(week, now)}
        step="week"
        hasEarlier={query.data?.hasEarlierWeek}
        hasLater={weeksAgo > 0}
        onStep={(by) => setWeeksAgo(weeksAgo - by)}
      />
      <Loaded query={query} skeleton={skeleton}>
        {({ standings }) => <Ranking standings={standings} metric={metric} isOver={weeksAgo > 0} />}
      </Loaded>
    </Card>
  );
}
