import type { Choices } from "@samebar/core/workouts/choices";
import { use, useEffect, useState } from "react";
import { MUSCLE_OPTIONS } from "@/components/exercises/options";
import { Card } from "@/components/ui/card";
import { MultiChipGroup } from "@/components/ui/chip";
import { PageScroller } from "@/components/ui/page-scroll";

/** Keeps the Custom tile in sight. */
const ROOM_ABOVE = 72;

interface MuscleChoiceProps {
  value: Choices["muscleGroups"];
  error?: string;
  /** How often Generate has been refused. */
  refusals: number;
  onChange: (muscleGroups: Choices["muscleGroups"]) => void;
}

/** It lies below the fold of a small phone, so it scrolls into view on appearing and at a refusal. */
export function MuscleChoice({ refusals, ...field }: MuscleChoiceProps) {
  const scroller = use(PageScroller);
  const [top, setTop] = useState(0);
  useEffect(() => {
    if (top > 0) scroller?.current?.scrollTo({ y: top - ROOM_ABOVE });
  }, [scroller, top, refusals]);

  return (
    <Card onLayout={({ nativeEvent }) => setTop(nativeEvent.layout.y)}>
      <MultiChipGroup label="Muscle groups" options={MUSCLE_OPTIONS} {...field} />
    </Card>
  );
}
