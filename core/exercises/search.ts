import { MAIN_LIFTS } from "../catalogue/catalogue";
import type { Equipment, Exercise, Muscle } from "../catalogue/exercise";
import { fold } from "../text/fold";

export interface ExerciseFilter {
  text: string;
  muscle?: Muscle;
  equipment?: Equipment;
}

/** What else lifters type for a part of a name, a muscle or a kind of equipment. */
const OTHER_WORDS = Object.entries({
  barbell: "bb",
  dumbbell: "db",
  kettlebell: "kb",
  "overhead press": "ohp military",
  "romanian deadlift": "rdl",
  "reverse fly": "rear",
  "machine chest fly": "deck",
  pulldown: "down",
  pushdown: "down",
  deadlift: "lift",
  chest: "pecs",
  shoulders: "delts",
  core: "abs",
});

function searchableText({ name, primaryMuscle, equipment }: Exercise): string {
  const text = `${fold(name)} ${primaryMuscle} ${equipment}`;
  const others = OTHER_WORDS.filter(([usual]) => text.includes(usual)).map(([, other]) => other);
  return [text, ...others].join(" ");
}

/** Whether `typed` starts at a word of `text`. Spaces don't count: "pullups" finds "pull up". */
function mentions(text: string, typed: string): boolean {
  const singular = typed.length > 3 ? typed.replace(/s$/, "") : typed;
  return text
    .split(" ")
    .some((_, start, words) => words.slice(start).join("").startsWith(singular));
}

/** Main lifts come first, then other matches by name, then those by muscle, equipment or slang. */
export function searchExercises(
  exercises: readonly Exercise[],
  filter: ExerciseFilter,
): Exercise[] {
  const filtered = exercises.filter(
    ({ primaryMuscle, equipment }) =>
      (!filter.muscle || filter.muscle === primaryMuscle) &&
      (!filter.equipment || filter.equipment === equipment),
  );
  const typed = fold(filter.text);
  if (typed === "") return filtered;

  const matches = (text: string) => typed.split(" ").every((word) => mentions(text, word));
  const found = filtered.filter((exercise) => matches(searchableText(exercise)));
  const byName = found.filter(({ name }) => matches(fold(name)));
  const mainLifts = byName.filter((exercise) => MAIN_LIFTS.includes(exercise));
  return [...new Set([...mainLifts, ...byName, ...found])];
}
