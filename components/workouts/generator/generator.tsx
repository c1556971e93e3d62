import { isRefusal } from "@samebar/core/contract/refusal";
import type { Crew } from "@samebar/core/crews/contract";
import { MINUTE } from "@samebar/core/time/durations";
import { choices, type Choices } from "@samebar/core/workouts/choices";
import { workoutsApi } from "@samebar/core/workouts/contract";
import { SPLIT_LABELS } from "@samebar/core/workouts/splits";
import { suggestSplit, type Suggestion } from "@samebar/core/workouts/suggestion";
import { router } from "expo-router";
import Sparkles from "lucide-react-native/icons/sparkles";
import { useState } from "react";
import { EQUIPMENT_OPTIONS } from "@/components/exercises/options";
import { GenerationsLeft } from "@/components/plans/generations-left";
import { OutOfSessions } from "@/components/plans/out-of-sessions";
import { openUpgrade } from "@/components/plans/show-failure";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { MultiChipGroup } from "@/components/ui/chip";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { toast } from "@/components/ui/toast";
import { useAction, useBackOnline, useRead } from "@/data/requests";
import { useChoices } from "@/data/workouts/choices";
import { useNow } from "@/hooks/use-now";
import { formatAgo } from "@/lib/dates";
import { errorMessage } from "@/lib/error-message";
import { AttendeeChips } from "../attendee-chips";
import { useSessionInTheWay } from "../session-in-the-way";
import { MuscleChoice } from "./muscle-choice";
import { SavedWorkouts } from "./saved-workouts";
import { SplitPicker } from "./split-picker";

export function Generator({ crew }: { crew: Crew }) {
  const params = { crewId: crew.id };
  const now = useNow(MINUTE);
  const { data: habits } = useRead(workoutsApi.habits, { params });
  const { attendeeIds } = useChoices(crew).chosen;
  const suggestion = habits ? suggestSplit(habits, attendeeIds, now) : null;
  const { chosen, change } = useChoices(crew, {
    split: suggestion?.split,
    equipment: habits?.equipment,
  });

  const inTheWay = useSessionInTheWay(crew.id);

  const [refusals, setRefusals] = useState(0);
  const problems = choices.safeParse(chosen).error?.issues ?? [];
  const errorAt = (field: keyof Choices) =>
    refusals > 0 ? problems.find(({ path }) => path[0] === field)?.message : undefined;

  const { mutate, reset, isPending, error } = useAction(workoutsApi.generate, {
    waitsForTopics: false,
  });
  useBackOnline(error, reset);
  function generate() {
    if (problems[0]) {
      setRefusals(refusals + 1);
      // The field at fault may be scrolled out of sight.
      return toast.error(problems[0].message);
    }
    mutate(
      { params, body: chosen },
      {
        onSuccess: ({ id }) => router.navigate(`/workouts/${id}`),
        onError: (refusal) => isRefusal(refusal, "upgrade_needed") && openUpgrade(),
      },
    );
  }

  return (
    <Screen
      title="New workout"
      subtitle={
        suggestion ? reasonFor(suggestion, crew, now) : `What is ${crew.name} training today?`
      }
      footer={
        <>
          {error && error.code !== "upgrade_needed" && (
            <Notice tone="danger" message={errorMessage(error)} />
          )}
          <Button
            label={isPending ? "Building your workout" : "Generate"}
            icon={Sparkles}
            size="lg"
            variant={inTheWay ? "secondary" : "primary"}
            loading={isPending}
            onPress={generate}
          />
          <GenerationsLeft />
        </>
      }
    >
      {inTheWay && (
        <Notice
          tone="accent"
          message={`${inTheWay.reason} A new workout has to wait until it is over.`}
          action={<Button {...inTheWay.button} variant="secondary" size="sm" />}
        />
      )}
      <OutOfSessions />
      <SavedWorkouts crewId={crew.id} equipment={habits?.equipment} />
      <SplitPicker
        value={chosen.split}
        suggested={suggestion?.split}
        onChange={(split) => change({ split })}
      />
      {chosen.split === "custom" && (
        <MuscleChoice
          error={errorAt("muscleGroups")}
          refusals={refusals}
          value={chosen.muscleGroups}
          onChange={(muscleGroups) => change({ muscleGroups })}
        />
      )}
      <Card className="gap-5">
        <AttendeeChips crew={crew} error={errorAt("attendeeIds")} />
        <MultiChipGroup
          label="Equipment"
          error={errorAt("equipment")}
          options={EQUIPMENT_OPTIONS}
          value={chosen.equipment}
          onChange={(equipment) => change({ equipment })}
        />
      </Card>
    </Screen>
  );
}

function reasonFor({ split, lastTrainedAt }: Suggestion, crew: Crew, now: number): string {
  const since =
    lastTrainedAt === null ? "" : ` You last trained it ${formatAgo(lastTrainedAt, now)}.`;
  return `${SPLIT_LABELS[split]} is due for ${crew.name}.${since}`;
}
