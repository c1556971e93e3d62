import { CATALOGUE, findInCatalogue } from "../../catalogue/catalogue";
import type { Exercise } from "../../catalogue/exercise";
import { namesAssistance } from "../assistance";
import type { NamedExercise } from "../log";
import { ALIASES } from "./aliases";
import { plainWords, wordSet } from "./words";

const ON_TOP_OF_BODYWEIGHT = /\b(weighted|assisted)\b/;
const PER_SIDE = /\b(each|per) (side|arm|hand)\b/;

const spellingsOf = (exercise: Exercise, names: string[]) =>
  names
    .flatMap((name) => [name, `${name} ${exercise.equipment}`])
    .map((name) => [wordSet(plainWords(name)), exercise] as const);

const BY_WORDS = new Map([
  ...CATALOGUE.flatMap((exercise) => spellingsOf(exercise, ALIASES[exercise.id]?.split("|") ?? [])),
  ...CATALOGUE.flatMap((exercise) => spellingsOf(exercise, [exercise.name])),
]);

/**
 * The catalogue's exercise for a name. Every word must agree, so a name with other equipment
 * never matches: a wrong match would spoil a member's records, and a missing one costs nothing.
 */
export function matchInCatalogue({ id, name }: NamedExercise): Exercise | undefined {
  if (id) return findInCatalogue(id);
  const words = plainWords(name);
  const found = BY_WORDS.get(
    wordSet(words.replace(ON_TOP_OF_BODYWEIGHT, "").replace(PER_SIDE, "")),
  );
  if (ON_TOP_OF_BODYWEIGHT.test(words) && found?.loading !== "bodyweight") return undefined;
  // One side of a bar or a machine is half of what Samebar logs.
  const isOneSided = found?.equipment === "dumbbell" || found?.equipment === "cable";
  return PER_SIDE.test(words) && !isOneSided ? undefined : found;
}

/** Whether a weight below zero makes sense. */
export function mayBeAssisted(named: NamedExercise): boolean {
  const loading = named.loading ?? matchInCatalogue(named)?.loading;
  return loading === "bodyweight" || namesAssistance(named.name);
}
