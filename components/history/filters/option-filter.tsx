import { useState } from "react";
import { Chip, ChipGroup } from "@/components/ui/chip";
import type { Option } from "@/components/ui/field";
import { Sheet } from "@/components/ui/sheet";

const ALL = "all";

interface OptionFilterProps<Value> {
  name: string;
  /** The choice that lifts the filter. */
  allLabel: string;
  options: Option<Value>[];
  chosen?: Option<Value>;
  onChoose: (option?: Option<Value>) => void;
}

export function OptionFilter<Value extends string>({
  name,
  allLabel,
  options,
  chosen,
  onChoose,
}: OptionFilterProps<Value>) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Chip
        label={chosen?.label ?? name}
        selected={Boolean(chosen)}
        className="grow px-2.5"
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={name}>
        <ChipGroup<string>
          label={name}
          hideLabel
          options={[{ value: ALL, label: allLabel }, ...options]}
          value={chosen?.value ?? ALL}
          onChange={(value) => {
            onChoose(options.find((option) => option.value === value));
            setOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
