import { isRefusal } from "@samebar/core/contract/refusal";
import { useMutation } from "@tanstack/react-query";
import { format as formatDate } from "date-fns/format";
import Braces from "lucide-react-native/icons/braces";
import Share from "lucide-react-native/icons/share";
import Table from "lucide-react-native/icons/table";
import { useState } from "react";
import { QueuedSetsNotice } from "@/components/account/queued-sets-notice";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { Progress } from "@/components/ui/progress";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { writeExport, type ExportFormat } from "@/data/export";
import { useAccount, useMe } from "@/data/provider";
import { useServices } from "@/hooks/use-services";

const MIME_TYPES = { csv: "text/csv", json: "application/json" };
const NOT_SAVED = "The file couldn't be saved. Free some space on this phone and try again.";

export function ExportScreen() {
  return (
    <Screen title="Export your data" subtitle="Your whole history, on any plan." back="/settings">
      <QueuedSetsNotice message="An export holds a set once it has been sent." />
      <Card title="Sets for a spreadsheet" icon={Table}>
        <Text tone="muted">
          A row for each set, with its date, exercise, weight and reps. It opens in Excel, Numbers
          and Google Sheets.
        </Text>
        <ExportButton format="csv" />
      </Card>
      <Card title="Everything" icon={Braces}>
        <Text tone="muted">
          All that we hold about you: profile, crews, sessions, sets, records, notes, plan and
          devices.
        </Text>
        <ExportButton format="json" />
      </Card>
    </Screen>
  );
}

function ExportButton({ format }: { format: ExportFormat }) {
  const { files, clock } = useServices();
  const { api } = useAccount();
  const { unit } = useMe();
  const [progress, setProgress] = useState(0);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () =>
      files.share({
        name: `samebar-${formatDate(clock.now(), "yyyy-MM-dd")}.${format}`,
        mimeType: MIME_TYPES[format],
        write: (append) => writeExport(api, { format, unit, append, onProgress: setProgress }),
      }),
    onSettled: () => setProgress(0),
  });

  return (
    <>
      <Button
        label={`Export ${format.toUpperCase()}`}
        icon={Share}
        variant={format === "csv" ? "primary" : "secondary"}
        loading={isPending}
        onPress={() => mutate()}
      />
      {progress > 0 && <Progress label="Exported so far" value={progress} />}
      {error && <Notice tone="danger" message={isRefusal(error) ? error.message : NOT_SAVED} />}
    </>
  );
}
