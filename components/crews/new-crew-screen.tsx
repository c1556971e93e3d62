import { MAX_CREW_SIZE } from "@samebar/core/crews/contract";
import { Redirect } from "expo-router";
import { useState } from "react";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { useNewCrew } from "./use-new-crew";

export function NewCrewScreen() {
  const [crewId, setCrewId] = useState<string>();
  const { nameField, submit, isPending } = useNewCrew(setCrewId);
  return (
    <Screen
      title="New crew"
      subtitle={`Name it, then invite up to ${MAX_CREW_SIZE - 1} people you lift with.`}
      footer={<Button label="Create crew" size="lg" loading={isPending} onPress={submit} />}
    >
      {nameField}
      {crewId ? <Redirect href={`/crews/${crewId}`} /> : null}
    </Screen>
  );
}
