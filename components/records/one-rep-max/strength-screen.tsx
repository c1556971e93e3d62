import type { Exercise } from "@samebar/core/catalogue/exercise";
import Gauge from "lucide-react-native/icons/gauge";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { ExercisePicker } from "@/components/exercises/exercise-picker";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Loaded } from "@/components/ui/loaded";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useMe } from "@/data/provider";
import { useLifts } from "@/data/records/lifts";
import { LiftList } from "../lift-list";
import { OneRepMaxRow } from "./one-rep-max-row";
import { OneRepMaxSheet } from "./one-rep-max-sheet";
import { strengthProfile } from "./strength-profile";

export function StrengthScreen() {
  const { unit } = useMe();
  const lifts = useLifts();
  const [isPicking, setIsPicking] = useState(false);
  const [editing, setEditing] = useState<Exercise>();

  return (
    <Screen
      title="Strength profile"
      back="/records"
      scroll={false}
      className="px-0 pt-0"
      footer={
        <Button label="Add a lift" icon={Plus} size="lg" onPress={() => setIsPicking(true)} />
      }
    >
      <LiftList
        lifts={strengthProfile(lifts.data ?? [])}
        header={
          <Text tone="muted" className="pb-4">
            Your targets are shares of these one-rep maxes. A better set raises one when its session
            ends; only you lower it.
          </Text>
        }
        empty={
          <Loaded query={lifts}>
            {() => (
              <EmptyState
                icon={Gauge}
                title="No 1RMs yet"
                message="Add a lift that you know, or train: your first set of each exercise gives an estimate."
              />
            )}
          </Loaded>
        }
        row={({ exercise, oneRepMax }) => (
          <OneRepMaxRow
            {...{ exercise, oneRepMax, unit }}
            title={exercise.name}
            onPress={() => setEditing(exercise)}
          />
        )}
      />
      <ExercisePicker
        open={isPicking}
        onClose={() => setIsPicking(false)}
        onPick={(exercise) => Promise.resolve(setEditing(exercise))}
      />
      {editing && !isPicking && (
        <OneRepMaxSheet exercise={editing} onClose={() => setEditing(undefined)} />
      )}
    </Screen>
  );
}
