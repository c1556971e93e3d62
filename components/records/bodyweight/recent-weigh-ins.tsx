import { recordsApi } from "@samebar/core/records/contract";
import type { TrendPoint } from "@samebar/core/records/trend";
import { formatEstimate } from "@samebar/core/weights/format";
import ListChecks from "lucide-react-native/icons/list-checks";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { Card } from "@/components/ui/card";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { List, ListRow } from "@/components/ui/list-row";
import { toast } from "@/components/ui/toast";
import { useMe } from "@/data/provider";
import { useAction } from "@/data/requests";
import { formatDate } from "@/lib/dates";

const SHOWN = 14;

export function RecentWeighIns({ weighIns }: { weighIns: TrendPoint[] }) {
  const { unit } = useMe();
  const [removing, setRemoving] = useState<TrendPoint>();
  const close = () => setRemoving(undefined);
  const remove = useAction(recordsApi.removeWeighIn, { onSuccess: close, onError: toast.error });
  const describe = ({ valueKg, at }: TrendPoint) =>
    `${formatEstimate(valueKg, unit)} on ${formatDate(at)}`;

  return (
    <Card title="Latest weigh-ins" icon={ListChecks} className="gap-1 pb-1 pr-2">
      <List>
        {weighIns
          .slice(-SHOWN)
          .reverse()
          .map((weighIn) => (
            <ListRow
              key={weighIn.at}
              title={formatEstimate(weighIn.valueKg, unit)}
              value={formatDate(weighIn.at)}
              trailing={
                <IconButton
                  icon={Trash}
                  label={`Remove ${describe(weighIn)}`}
                  tone="muted"
                  onPress={() => setRemoving(weighIn)}
                />
              }
            />
          ))}
      </List>
      {removing && (
        <ConfirmSheet
          open
          onClose={close}
          title="Remove this weigh-in?"
          message={`${describe(removing)} leaves your chart.`}
          confirmLabel="Remove"
          destructive
          loading={remove.isPending}
          onConfirm={() => remove.mutate({ params: { at: removing.at } })}
        />
      )}
    </Card>
  );
}
