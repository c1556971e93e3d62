import { partOf } from "@samebar/core/history/part";
import type { SessionLog } from "@samebar/core/history/session-log";
import type { PersonalRecord } from "@samebar/core/records/bests";
import { RECORD_LABELS } from "@samebar/core/records/describe";
import { setKey } from "@samebar/core/session/set";
import { formatChange, formatEstimate, formatSet } from "@samebar/core/weights/format";
import type { Unit } from "@samebar/core/weights/units";
import Trophy from "lucide-react-native/icons/trophy";
import { useState } from "react";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { List, ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useMe } from "@/data/provider";

const SHOWN_AT_FIRST = 4;

function describeGain({ kind, valueKg, previousKg }: PersonalRecord, unit: Unit): string {
  const gainKg = valueKg - previousKg;
  const gain = kind === "weight" ? formatChange(gainKg, unit) : `+${formatEstimate(gainKg, unit)}`;
  return `${RECORD_LABELS[kind]} ${gain}`;
}

export function NewRecords({ log }: { log: SessionLog }) {
  const me = useMe();
  const [showsAll, setShowsAll] = useState(false);
  const records = log.members
    .flatMap(({ id, name }) =>
      partOf(log, id).records.map((record) => ({ ...record, name, isMine: id === me.id })),
    )
    .sort((one, other) => +other.isMine - +one.isMine);
  if (records.length === 0) return null;
  const shown = showsAll ? records : records.slice(0, SHOWN_AT_FIRST);

  return (
    <Card
      role="group"
      aria-label="New records"
      title="New records"
      icon={Trophy}
      className="gap-1 pb-1"
    >
      <List>
        {shown.map(({ set, exercise, name, isMine }) => (
          <ListRow
            key={setKey(set)}
            leading={<Avatar name={name} highlighted={isMine} />}
            title={exercise.name}
            subtitle={
              log.myRecords[setKey(set)]
                ?.map((record) => describeGain(record, me.unit))
                .join("\n") ?? name
            }
            value={
              <Text variant="label" tabular className="max-w-full">
                {formatSet(set, me.unit, exercise.loading)}
              </Text>
            }
          />
        ))}
        {shown.length < records.length && (
          <Button
            label={`Show all ${records.length}`}
            variant="link"
            onPress={() => setShowsAll(true)}
          />
        )}
      </List>
    </Card>
  );
}
