import { zodResolver } from "@hookform/resolvers/zod";
import { GOALS } from "@samebar/core/account/goals";
import { DAYS_PER_WEEK, goal, profileForm } from "@samebar/core/account/profile";
import type { Unit } from "@samebar/core/weights/units";
import { Controller, useForm } from "react-hook-form";
import type * as z from "zod";
import { FormField } from "@/components/ui/form-field";
import { Segmented } from "@/components/ui/segmented";
import { Stepper } from "@/components/ui/stepper";

const GOAL_OPTIONS = goal.options.map((value) => ({ value, label: GOALS[value].label }));

export function useProfileForm(unit: Unit, defaultValues: z.input<ReturnType<typeof profileForm>>) {
  return useForm({ resolver: zodResolver(profileForm(unit)), defaultValues });
}

type InForm = Pick<ReturnType<typeof useProfileForm>, "control">;

export function NameField({ control }: InForm) {
  return (
    <FormField
      control={control}
      name="name"
      label="Name"
      hint="Your crew sees it, and friends find you by it."
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
    />
  );
}

export function BodyweightField({ control, unit }: InForm & { unit: Unit }) {
  return (
    <FormField
      control={control}
      name="bodyweightKg"
      label="Bodyweight"
      hint="Only you see it. It counts in pull-ups and dips."
      suffix={unit}
      inputMode="decimal"
    />
  );
}

export function TrainingFields({ control }: InForm) {
  return (
    <>
      <Controller
        control={control}
        name="goal"
        render={({ field: { value, onChange } }) => (
          <Segmented
            label="Goal"
            hint={GOALS[value].meaning}
            options={GOAL_OPTIONS}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="daysPerWeek"
        render={({ field: { value, onChange } }) => (
          <Stepper label="Days per week" {...DAYS_PER_WEEK} value={value} onChange={onChange} />
        )}
      />
    </>
  );
}
