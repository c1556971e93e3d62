import { formatWeight } from "@samebar/core/weights/format";
import { BARS, SMALLEST_PLATES } from "@samebar/core/weights/rack";
import { toKg, unit as units, type Rack, type Unit } from "@samebar/core/weights/units";
import { useState } from "react";
import { Segmented } from "@/components/ui/segmented";
import { OtherBarSheet } from "./other-bar-sheet";

const UNIT_OPTIONS = units.options.map((value) => ({ value, label: value }));

const sizeOptions = (sizes: readonly number[], unit: Unit) =>
  sizes.map((size) => ({ value: toKg(size, unit), label: `${size} ${unit}` }));

export function UnitChoice(props: { value: Unit; onChange: (unit: Unit) => void; hint?: string }) {
  return <Segmented label="Unit" options={UNIT_OPTIONS} {...props} />;
}

export function RackFields({ rack, onChange }: { rack: Rack; onChange: (rack: Rack) => void }) {
  const { unit, barKg, minPlateKg } = rack;
  const [typingBar, setTypingBar] = useState(false);
  const usualBars = sizeOptions(BARS[unit], unit);
  const isUsualBar = usualBars.some((bar) => bar.value === barKg);

  return (
    <>
      <Segmented<number | "other">
        label="Barbell"
        options={[
          ...usualBars,
          { value: "other", label: isUsualBar ? "Other" : formatWeight(barKg, unit) },
        ]}
        value={isUsualBar ? barKg : "other"}
        onChange={(bar) =>
          bar === "other" ? setTypingBar(true) : onChange({ ...rack, barKg: bar })
        }
      />
      <Segmented
        label="Smallest plate"
        hint={`Your barbell targets move in steps of ${formatWeight(2 * minPlateKg, unit)}.`}
        options={sizeOptions(SMALLEST_PLATES, unit)}
        value={minPlateKg}
        onChange={(plateKg) => onChange({ ...rack, minPlateKg: plateKg })}
      />
      {typingBar && (
        <OtherBarSheet
          unit={unit}
          onChoose={(typedKg) => onChange({ ...rack, barKg: typedKg })}
          onClose={() => setTypingBar(false)}
        />
      )}
    </>
  );
}
