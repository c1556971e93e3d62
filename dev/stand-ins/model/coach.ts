import { catalogueExercise } from "@samebar/core/catalogue/catalogue";
import type { Muscle } from "@samebar/core/catalogue/exercise";
import type { Brief, SwapBrief, WorkoutBrief } from "@samebar/core/workouts/brief";
import type { FixedSplit } from "@samebar/core/workouts/splits";

type Kind = "compound" | "isolation";
type Outline = Record<Kind, readonly Muscle[]>;

const OUTLINES: Record<FixedSplit, Outline> = {
  push: { compound: ["chest", "shoulders", "chest"], isolation: ["shoulders", "triceps"] },
  pull: { compound: ["back", "back", "back"], isolation: ["traps", "biceps"] },
  legs: { compound: ["quads", "hamstrings", "glutes"], isolation: ["quads", "calves"] },
  upper: { compound: ["chest", "back", "shoulders", "back"], isolation: ["biceps", "triceps"] },
  lower: { compound: ["hamstrings", "quads", "glutes"], isolation: ["calves", "core"] },
  full: { compound: ["quads", "chest", "back", "hamstrings"], isolation: ["shoulders", "core"] },
};

const SCHEMES = {
  strength: {
    lead: { sets: 5, reps: 5, pct1rm: 0.8, restSec: 180 },
    compound: { sets: 3, reps: 6, pct1rm: 0.75, restSec: 150 },
    isolation: { sets: 3, reps: 10, pct1rm: 0.65, restSec: 90 },
  },
  hypertrophy: {
    lead: { sets: 4, reps: 8, pct1rm: 0.75, restSec: 120 },
    compound: { sets: 3, reps: 10, pct1rm: 0.7, restSec: 90 },
    isolation: { sets: 3, reps: 12, pct1rm: 0.6, restSec: 60 },
  },
  endurance: {
    lead: { sets: 3, reps: 15, pct1rm: 0.55, restSec: 60 },
    compound: { sets: 3, reps: 15, pct1rm: 0.5, restSec: 60 },
    isolation: { sets: 2, reps: 20, pct1rm: 0.45, restSec: 45 },
  },
};

/** The menu lists staples first; choosing among this many keeps a workout sensible. */
const SHORTLIST = 4;

function customOutline(muscles: readonly Muscle[]): Outline {
  if (muscles.length > 3) return { compound: muscles, isolation: [] };
  const each = muscles.length === 1 ? [...muscles, ...muscles] : muscles;
  return { compound: each, isolation: each };
}

function commonestGoal({ lifters }: WorkoutBrief) {
  const goals = lifters.map(({ goal }) => goal);
  const votes = (goal: string) => goals.filter((other) => other === goal).length;
  return goals.reduce((best, goal) => (votes(goal) > votes(best) ? goal : best));
}

function chooseExercises(brief: WorkoutBrief, turn: number): string[] {
  const outline = brief.split === "custom" ? customOutline(brief.muscles) : OUTLINES[brief.split];
  const chosen: string[] = [];
  for (const kind of ["compound", "isolation"] as const) {
    for (const muscle of outline[kind]) {
      const { compound = [], isolation = [] } = brief.menu[muscle] ?? {};
      const unused = [...compound, ...isolation].filter((id) => !chosen.includes(id));
      const ofKind = unused.filter((id) => compound.includes(id) === (kind === "compound"));
      const shortlist = (ofKind.length > 0 ? ofKind : unused).slice(0, SHORTLIST);
      // The first two lifts stay, so that a crew progresses on them. The rest rotate.
      const choice = shortlist[chosen.length < 2 ? 0 : (turn + chosen.length) % shortlist.length];
      if (choice) chosen.push(choice);
    }
  }
  return chosen;
}

function planWorkout(brief: WorkoutBrief, turn: number) {
  const scheme = SCHEMES[commonestGoal(brief)];
  return chooseExercises(brief, turn)
    .map(catalogueExercise)
    .sort((a, b) => Number(b.isCompound) - Number(a.isCompound))
    .map(({ id, isCompound }, place) => ({
      exerciseId: id,
      ...(isCompound ? scheme[place === 0 ? "lead" : "compound"] : scheme.isolation),
    }));
}

function chooseAlternatives({ menu, replace, familiar }: SwapBrief) {
  const { compound = [], isolation = [] } = menu[replace.primaryMuscle] ?? {};
  const likeness = (id: string) => {
    const { isCompound, secondaryMuscles, equipment } = catalogueExercise(id);
    return (
      4 * Number(isCompound === replace.isCompound) +
      2 * Number(String(secondaryMuscles) === String(replace.secondaryMuscles)) +
      2 * Number(familiar.includes(id)) +
      3 * Number((equipment === "bodyweight") === (replace.equipment === "bodyweight")) +
      Number(equipment !== replace.equipment)
    );
  };
  return [...compound, ...isolation].sort((a, b) => likeness(b) - likeness(a)).slice(0, 3);
}

/** Answers a brief by rules. The same brief and turn always give the same answer. */
export function answer(brief: Brief, turn: number) {
  return brief.task === "workout"
    ? { items: planWorkout(brief, turn) }
    : { alternatives: chooseAlternatives(brief) };
}
