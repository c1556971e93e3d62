import type { Exercise } from "@samebar/core/catalogue/exercise";
import type { CrewMember } from "@samebar/core/crews/contract";
import { weightParts } from "@samebar/core/weights/format";
import type { Workout } from "@samebar/core/workouts/workout";
import { useState } from "react";
import { View } from "react-native";
import { OneRepMaxSheet } from "@/components/records/one-rep-max/one-rep-max-sheet";
import { Button } from "@/components/ui/button";
import { Figure } from "@/components/ui/figure";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useMe } from "@/data/provider";

export interface MemberWeightsProps {
  item: Workout["items"][number];
  attendees: CrewMember[];
}

const BLANK = { figure: "–", suffix: "no 1RM" };

export function MemberWeights({ item: { exercise, targetsKg }, attendees }: MemberWeightsProps) {
  const me = useMe();
  const weights = attendees.map(({ id, name }) => ({ id, name, kg: targetsKg[id] ?? null }));
  return (
    <>
      {weights.some(({ kg }) => kg !== null) && (
        <Row className="flex-wrap items-stretch gap-2">
          {weights.map(({ id, name, kg }) => {
            const { figure, suffix } =
              kg === null ? BLANK : weightParts(kg, me.unit, exercise.loading);
            return (
              <View
                key={id}
                accessible
                testID="member-weight"
                className="max-w-full grow basis-[7rem] rounded-xl bg-inset px-3 py-2"
              >
                <Text variant="caption" tone="muted" numberOfLines={1}>
                  {name}
                </Text>
                <Figure
                  value={figure}
                  unit={suffix}
                  size={suffix ? "subheading" : "lead"}
                  tone={id === me.id ? "accent" : "ink"}
                />
              </View>
            );
          })}
        </Row>
      )}
      {targetsKg[me.id] === null && <MissingOneRepMax exercise={exercise} />}
    </>
  );
}

function MissingOneRepMax({ exercise }: { exercise: Exercise }) {
  const [entering, setEntering] = useState(false);

  return (
    <Row className="-my-2 flex-wrap gap-0">
      <Text variant="caption" tone="muted" className="max-w-full grow basis-[8rem]">
        You pick a weight on your first set.
      </Text>
      <Button
        label="Add 1RM"
        aria-label={`Add 1RM for ${exercise.name}`}
        variant="link"
        size="sm"
        className="-mr-3"
        onPress={() => setEntering(true)}
      />
      {entering && <OneRepMaxSheet exercise={exercise} onClose={() => setEntering(false)} />}
    </Row>
  );
}
