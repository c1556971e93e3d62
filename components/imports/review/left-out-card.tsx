import type { LeftOut } from "@samebar/core/imports/contract";
import { describeLeftOut } from "@samebar/core/imports/left-out";
import { countOf } from "@samebar/core/text/count";
import ListX from "lucide-react-native/icons/list-x";
import { Card } from "@/components/ui/card";
import { List, ListRow } from "@/components/ui/list-row";

export function LeftOutCard({ leftOut }: { leftOut: LeftOut[] }) {
  if (leftOut.length === 0) return null;
  return (
    <Card title="Left out" icon={ListX} className="gap-1 pb-1">
      <List>
        {leftOut.map((rows) => {
          const { title, detail } = describeLeftOut(rows);
          return (
            <ListRow
              key={title}
              title={title}
              subtitle={detail}
              value={countOf(rows.rows, "row")}
            />
          );
        })}
      </List>
    </Card>
  );
}
