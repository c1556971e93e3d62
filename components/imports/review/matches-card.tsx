import type { Exercise } from "@samebar/core/catalogue/exercise";
import type { Match } from "@samebar/core/imports/contract";
import { countOf } from "@samebar/core/text/count";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import { useState } from "react";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { joinFacts } from "@/lib/facts";
import { MatchSheet } from "./match-sheet";
import { ShortList } from "./short-list";

interface MatchesCardProps {
  /** Before the member's changes. These order the rows, so that a changed one keeps its place. */
  suggested: Match[];
  matches: Match[];
  onChange: (name: string, exercise: Exercise | null) => void;
}

export function MatchesCard({ suggested, matches, onChange }: MatchesCardProps) {
  const [opened, setOpened] = useState<Match | null>(null);
  if (matches.length === 0) return null;
  const unknown = new Set(suggested.filter(({ exercise }) => !exercise).map(({ name }) => name));
  const unknownFirst = [...matches].sort(
    (a, b) => Number(unknown.has(b.name)) - Number(unknown.has(a.name)),
  );
  const matched = matches.filter(({ exercise }) => exercise).length;
  const outcome =
    matched === matches.length
      ? "All are matched."
      : `${matched} of ${matches.length} matched. The rest become your own.`;

  return (
    <Card title="Exercises" icon={ArrowLeftRight} className="gap-2 pb-1">
      <Text tone="muted">{`${outcome} Tap one to change it.`}</Text>
      <ShortList items={unknownFirst} of="exercises">
        {(match) => (
          <ListRow
            key={match.name}
            title={match.name}
            subtitle={joinFacts(match.exercise?.name, countOf(match.sets, "set"))}
            value={!match.exercise && <Badge label="Your own" />}
            onPress={() => setOpened(match)}
          />
        )}
      </ShortList>
      {opened && (
        <MatchSheet
          match={opened}
          onChange={(exercise) => onChange(opened.name, exercise)}
          onClose={() => setOpened(null)}
        />
      )}
    </Card>
  );
}
