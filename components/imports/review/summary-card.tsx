import type { Preview } from "@samebar/core/imports/contract";
import { countOf } from "@samebar/core/text/count";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { Separator } from "@/components/ui/separator";
import { Text } from "@/components/ui/text";
import { formatDate } from "@/lib/dates";
import { Counts } from "../counts";

interface SummaryCardProps {
  fileName: string;
  preview: Preview;
  /** False while the dates can be read two ways. */
  hasDates: boolean;
}

export function SummaryCard({ fileName, preview, hasDates }: SummaryCardProps) {
  const { app, workouts, sets, matches, period, knownSets } = preview;
  const known = `Your history already has ${countOf(knownSets, "set")} of this file.`;
  return (
    <Card role="group" aria-label="What comes in" className="pt-2">
      <ListRow icon={FileSpreadsheet} title={`From ${app}`} subtitle={fileName} className="-mb-2" />
      {period && (
        <>
          <Separator />
          <Counts of={{ Workouts: workouts, Sets: sets, Exercises: matches.length }} />
        </>
      )}
      {period && hasDates && (
        <Text tone="muted">
          {[...new Set([period.from, period.to].map(formatDate))].join(" to ")}
        </Text>
      )}
      {period && knownSets > 0 && <Notice message={`${known} Only what is new comes in.`} />}
      {!period && hasDates && (
        <Notice
          title="Nothing new"
          message={knownSets > 0 ? known : "This file has no set that Samebar can import."}
        />
      )}
    </Card>
  );
}
