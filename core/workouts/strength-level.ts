export type StrengthLevel = "unknown" | "beginner" | "intermediate" | "advanced";

/** A middling 1RM as a multiple of bodyweight. Rough on purpose: it steers only exercise choice. */
const MIDDLING = {
  "barbell-bench-press": 1,
  "barbell-back-squat": 1.35,
  "barbell-deadlift": 1.6,
  "barbell-overhead-press": 0.65,
  "barbell-row": 0.9,
};
const BEGINNER_BELOW = 0.8;
const ADVANCED_FROM = 1.35;

export function strengthLevel(
  oneRepMaxesKg: ReadonlyMap<string, number>,
  bodyweightKg: number,
): StrengthLevel {
  const scores = Object.entries(MIDDLING).flatMap(([exerciseId, multiple]) => {
    const kg = oneRepMaxesKg.get(exerciseId);
    return kg === undefined ? [] : [kg / (bodyweightKg * multiple)];
  });
  if (scores.length === 0) return "unknown";
  const mean = scores.reduce((sum, score) => sum + score) / scores.length;
  if (mean < BEGINNER_BELOW) return "beginner";
  return mean < ADVANCED_FROM ? "intermediate" : "advanced";
}
