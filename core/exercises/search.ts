import type { Equipment, Exercise, Muscle } from "../catalogue/exercise";
import { fold } from "../text/fold";

export interface ExerciseFilter {
  text: string;
  muscle?: Muscle;
  equipment?: Equipment;
}

const GYM_SLANG = new Map([
  ["bb", "barbell"],
  ["db", "dumbbell"],
  ["kb", "kettlebell"],
  ["ohp", "overhead press"],
  ["rdl", "romanian deadlift"],
  ["abs", "core"],
  ["lats", "back"],
  ["delts", "shoulders"],
  ["pec", "chest"],
]);

const unspaced = (text: string) => text.replaceAll(" ", "");

/** Whether `typed` starts at any word of `text`. Spaces don't count, so "pullups" finds "pull up". */
function mentions(text: string, typed: string): boolean {
  const singular = typed.replace(/(?<=..)s$/, "");
  const wanted = unspaced(GYM_SLANG.get(typed) ?? GYM_SLANG.get(singular) ?? singular);
  return text.split(" ").some((_, start, words) => words.slice(start).join("").startsWith(wanted));
}

/** Those that match by name, then those that match only with their muscle or equipment. */
export function searchExercises(
  exercises: readonly Exercise[],
  filter: ExerciseFilter,
): Exercise[] {
  const typedWords = fold(filter.text).split(" ");
  const matches = (text: string) => typedWords.every((typed) => mentions(text, typed));
  const byName: Exercise[] = [];
  const byTraits: Exercise[] = [];
  for (const exercise of exercises) {
    const { primaryMuscle, equipment } = exercise;
    if (filter.muscle && filter.muscle !== primaryMuscle) continue;
    if (filter.equipment && filter.equipment !== equipment) continue;
    const name = fold(exercise.name);
    if (matches(name)) byName.push(exercise);
    else if (matches(`${name} ${primaryMuscle} ${equipment}`)) byTraits.push(exercise);
  }
  return [...byName, ...byTraits];
}
