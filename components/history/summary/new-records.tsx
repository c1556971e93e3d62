import { partOf } from "@samebar/core/history/part";
import type { SessionLog } from "@samebar/core/history/session-log";
import type { PersonalRecord } from "@samebar/core/records/bests";
import { RECORD_LABELS } from "@samebar/core/records/describe";
import { setKey } from "@samebar/core/session/set";
import { formatChange, formatEstimate, formatSet } from "@samebar/core/weights/format";
import Trophy from "lucide-react-native/icons/trophy";
import { useState } from "react";
import { View } from "react-native";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { List, ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useMe } from "@/data/provider";
import { joinFacts } from "@/lib/facts";

const SHOWN_AT_FIRST = 4;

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
      className="gap-1 border-accent/40 pb-1"
    >
      <List>
        {shown.map(({ set, exercise, name, isMine }) => (
          <View key={setKey(set)}>
            <ListRow
              leading={<Avatar name={name} highlighted={isMine} />}
              title={formatSet(set, me.unit, exercise.loading)}
              subtitle={joinFacts(isMine ? "You" : name, exercise.name)}
            />
            <Gains records={log.myRecords[setKey(set)]} />
          </View>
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

function Gains({ records }: { records?: PersonalRecord[] }) {
  const { unit } = useMe();
  if (!records) return null;
  return (
    <View className="mb-3 ml-12 gap-1">
      {records.map(({ kind, valueKg, previousKg }) => (
        <View key={kind} className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="caption" tone="muted">
            {RECORD_LABELS[kind]}
          </Text>
          <Text variant="caption" tone="success" tabular className="font-semibold">
            {kind === "e1rm"
              ? `+${formatEstimate(valueKg - previousKg, unit)}`
              : formatChange(valueKg - previousKg, unit)}
          </Text>
        </View>
      ))}
    </View>
  );
}
