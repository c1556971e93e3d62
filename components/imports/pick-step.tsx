import { MAX_FILE_MB } from "@samebar/core/imports/limits";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import FileUp from "lucide-react-native/icons/file-up";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { List, ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { errorMessage } from "@/lib/error-message";
import { PastImports } from "./past-imports";

const PURPOSE =
  "Bring your workouts, records and 1RMs from your old app. You see what comes in before anything is saved.";

const WAYS_TO_EXPORT = {
  Strong: "Profile › Settings › Export Strong Data",
  Hevy: "Profile › Settings › Export & Import Data",
  FitNotes: "Settings › Spreadsheet Export",
  Samebar: "Settings › Export your data › Export CSV",
};

interface PickStepProps {
  onPick: () => void;
  loading: boolean;
  error: Error | null;
}

export function PickStep({ onPick, loading, error }: PickStepProps) {
  return (
    <Screen
      // An error puts the page back at its top, where the notice is.
      key={String(error)}
      title="Import history"
      subtitle={error ? undefined : PURPOSE}
      back="/settings"
      footer={
        <Button label="Choose a file" icon={FileUp} size="lg" loading={loading} onPress={onPick} />
      }
    >
      {error && (
        <Notice tone="danger" title="Couldn't read that file" message={errorMessage(error)} />
      )}
      <Card title="Export from your old app" icon={FileSpreadsheet} className="gap-1">
        <List>
          {Object.entries(WAYS_TO_EXPORT).map(([app, way]) => (
            <ListRow key={app} title={app} subtitle={way} />
          ))}
        </List>
        <Text variant="caption" tone="muted" className="mt-1">
          {`Save the CSV file on this phone, then choose it here. It can be up to ${MAX_FILE_MB} MB.`}
        </Text>
      </Card>
      <PastImports />
    </Screen>
  );
}
