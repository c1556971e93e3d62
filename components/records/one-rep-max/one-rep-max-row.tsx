import { describeSource } from "@samebar/core/records/describe";
import type { Lift } from "@samebar/core/records/lift";
import { estimateParts } from "@samebar/core/weights/format";
import type { Unit } from "@samebar/core/weights/units";
import { Figure } from "@/components/ui/figure";
import { ListRow } from "@/components/ui/list-row";
import { formatDate } from "@/lib/dates";

interface OneRepMaxRowProps extends Pick<Lift, "exercise" | "oneRepMax"> {
  title: string;
  unit: Unit;
  onPress: () => void;
}

export function OneRepMaxRow({ exercise, oneRepMax, unit, ...row }: OneRepMaxRowProps) {
  if (!oneRepMax) return <ListRow {...row} subtitle="Enter one to get targets" value="Not set" />;
  const source = describeSource(oneRepMax, exercise.loading, unit);
  return (
    <ListRow
      {...row}
      className="py-1"
      subtitle={exercise.loading === "bodyweight" ? `${source}, bodyweight included` : source}
      value={
        <Figure
          size="subheading"
          className="ml-auto items-end"
          value={estimateParts(oneRepMax.valueKg, unit).figure}
          unit={exercise.loading === "each" ? `${unit} each` : unit}
          label={formatDate(oneRepMax.updatedAt)}
        />
      }
    />
  );
}
