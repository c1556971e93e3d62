import { rankBy, type Metric, type Standing } from "@samebar/core/leaderboards/ranks";
import { volumeParts } from "@samebar/core/weights/format";
import type { Unit } from "@samebar/core/weights/units";
import { Text } from "@/components/ui/text";
import { useMe } from "@/data/provider";
import { MemberBar } from "./member-bar";

const NOTHING = { volumeKg: "Nothing lifted", sessions: "No finished sessions", records: "No PRs" };

function partsOf(value: number, metric: Metric, unit: Unit) {
  if (metric === "volumeKg") return volumeParts(value, unit);
  const noun = metric === "sessions" ? "session" : "PR";
  return { figure: String(value), suffix: value === 1 ? noun : `${noun}s` };
}

interface RankingProps {
  standings: Standing[];
  metric: Metric;
  /** Whether the week is. */
  isOver: boolean;
}

export function Ranking({ standings, metric, isOver }: RankingProps) {
  const me = useMe();
  const ranked = rankBy(standings, metric);
  const most = ranked[0]?.[metric];
  if (!most) {
    return (
      <Text tone="muted" className="py-3 text-center">
        {NOTHING[metric] + (isOver ? " that week." : " yet. First place is open.")}
      </Text>
    );
  }
  return ranked.map((row) => (
    <MemberBar
      key={row.id}
      name={row.name}
      isMe={row.id === me.id}
      rank={row.rank}
      value={row[metric]}
      most={most}
      {...partsOf(row[metric], metric, me.unit)}
    />
  ));
}
