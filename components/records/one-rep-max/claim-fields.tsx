import type { Exercise } from "@samebar/core/catalogue/exercise";
import type { ClaimedLift } from "@samebar/core/records/contract";
import { estimateKg } from "@samebar/core/weights/estimate";
import { formatEstimate } from "@samebar/core/weights/format";
import { loadKg } from "@samebar/core/weights/load";
import { Controller, useWatch, type Control } from "react-hook-form";
import { View } from "react-native";
import { FormField } from "@/components/ui/form-field";
import { SwitchRow } from "@/components/ui/switch-row";
import { Text } from "@/components/ui/text";
import { useMe } from "@/data/provider";
import { parseClaim, type TypedClaim } from "./claims-form";

interface ClaimFieldsProps {
  control: Control<{ lifts: TypedClaim[] }, unknown, { lifts: ClaimedLift[] }>;
  index: number;
  exercise: Exercise;
}

function weightLabel({ loading }: Exercise, { isAssisted }: TypedClaim): string {
  if (loading === "bodyweight") return isAssisted ? "Assistance" : "Added weight";
  return loading === "each" ? "Weight in each hand" : "Weight";
}

/** A weight and reps, with the 1RM that they make wherever that is not the weight itself. */
export function ClaimFields({ control, index, exercise }: ClaimFieldsProps) {
  const { unit, bodyweightKg } = useMe();
  const typed = useWatch({ control, name: `lifts.${index}` });
  const claim = parseClaim(typed, exercise, unit).data;
  const kg =
    claim && estimateKg(loadKg(claim.actualKg, exercise.loading, bodyweightKg), claim.reps);
  const label = weightLabel(exercise, typed);

  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <FormField
          control={control}
          name={`lifts.${index}.weight`}
          label={label}
          aria-label={`${exercise.name} ${label.toLowerCase()}`}
          suffix={unit}
          inputMode="decimal"
          className="max-w-full grow-[2] basis-[8rem]"
        />
        <FormField
          control={control}
          name={`lifts.${index}.reps`}
          label="Reps"
          aria-label={`${exercise.name} reps`}
          placeholder="1"
          inputMode="numeric"
          selectTextOnFocus
          className="max-w-full grow basis-[5rem]"
        />
      </View>
      {kg && kg !== claim.actualKg ? (
        <Text tone="muted" aria-live="polite">
          {claim.reps === 1 ? "1RM " : "Estimated 1RM "}
          <Text variant="label" tone="accent">
            {formatEstimate(kg, unit)}
          </Text>
          {exercise.loading === "bodyweight" && ", bodyweight included"}
        </Text>
      ) : null}
      {exercise.assistable && (
        <Controller
          control={control}
          name={`lifts.${index}.isAssisted`}
          render={({ field: { value, onChange } }) => (
            <SwitchRow
              title="Assisted"
              subtitle="By a machine or a band"
              {...{ value, onChange }}
            />
          )}
        />
      )}
    </>
  );
}
