import type { LiftDetail } from "@samebar/core/records/contract";
import { RECORD_LABELS } from "@samebar/core/records/describe";
import { estimateParts, formatSet, volumeParts } from "@samebar/core/weights/format";
import Trophy from "lucide-react-native/icons/trophy";
import { Card } from "@/components/ui/card";
import { Figure } from "@/components/ui/figure";
import { List, ListRow } from "@/components/ui/list-row";
import { useMe } from "@/data/provider";
import { formatDate } from "@/lib/dates";
import { SetFigure } from "../set-figure";

const DERIVED_KINDS = [
  { kind: "e1rm", parts: estimateParts },
  { kind: "volume", parts: volumeParts },
] as const;

export function BestsCard({ detail: { exercise, bests } }: { detail: LiftDetail }) {
  const { unit } = useMe();
  if (!bests.weight) return null;
  return (
    <Card title="Personal records" icon={Trophy} className="gap-1 pb-1">
      <List>
        <ListRow
          title={RECORD_LABELS.weight}
          subtitle={formatDate(bests.weight.at)}
          value={<SetFigure set={bests.weight} loading={exercise.loading} />}
        />
        {DERIVED_KINDS.map(({ kind, parts }) => {
          const best = bests[kind];
          return (
            best && (
              <ListRow
                key={kind}
                title={RECORD_LABELS[kind]}
                subtitle={`${formatSet(best, unit, exercise.loading)} · ${formatDate(best.at)}`}
                value={
                  <Figure size="subheading" value={parts(best.valueKg, unit).figure} unit={unit} />
                }
              />
            )
          );
        })}
      </List>
    </Card>
  );
}
