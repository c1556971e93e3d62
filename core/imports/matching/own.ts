import { CATALOGUE } from "../../catalogue/catalogue";
import type { Equipment, Muscle } from "../../catalogue/exercise";
import { LOADINGS, type NewExercise } from "../../exercises/own-exercise";
import { fold } from "../../text/fold";
import { namesAssistance } from "../assistance";
import type { NamedExercise } from "../log";
import { plainWords } from "./words";

/** The first that fits wins, so "leg curl" stands before "curl". */
const MUSCLE_HINTS: [Muscle, RegExp][] = [
  ["calves", /calf|calve|panturrilha|waden/],
  ["hamstrings", /leg curl|hamstring|deadlift|good morning|flexora/],
  ["glutes", /glute|\bhip|a[bd]duct|quadril/],
  ["core", /\babs?\b|abdom|crunch|plank|sit ?up|twist|(leg|knee) raise|oblique/],
  ["quads", /squat|\bleg|lunge|quad|step|sled|agachamento|bein/],
  ["forearms", /wrist|forearm|farmer/],
  ["triceps", /tri[cz]ep|skull|push ?down|\bdip/],
  ["biceps", /bi[cz]ep|curl|rosca/],
  ["traps", /shrug|upright|face pull|clean|snatch/],
  ["shoulders", /shoulder|delt|overhead|raise|reverse fly|military|schulter|seitheben/],
  ["back", /\brow|pull|\bchin|\blats?\b|back|remada|puxada|ruder/],
  ["chest", /chest|bench|\bpec|fly|push|press|supino|brust/],
];

/** A Smith machine's name may say "barbell", and a cable's "machine". */
const EQUIPMENT_BY_RANK: Equipment[] = [
  "cable",
  "machine",
  "dumbbell",
  "kettlebell",
  "barbell",
  "bodyweight",
];

const CATALOGUE_NAMES = new Set(CATALOGUE.map(({ name }) => fold(name)));

function guessEquipment(name: string, hasWeights: boolean): Equipment {
  const words = plainWords(name);
  const named = EQUIPMENT_BY_RANK.find((equipment) => words.includes(equipment));
  // A machine or a cable can take weight off the body. A free weight is lifted, whoever helps.
  const isFreeWeight = named === "barbell" || named === "dumbbell" || named === "kettlebell";
  if (namesAssistance(name) && !isFreeWeight) return "bodyweight";
  if (named) return named;
  if (!hasWeights || /\b(weighted|pullup|chinup|pushup)\b/.test(words)) return "bodyweight";
  return "machine";
}

/** The exercise of their own that a member gets for a name that matches none. */
export function asOwnExercise(named: NamedExercise, hasWeights: boolean): NewExercise {
  const folded = fold(named.name);
  const equipment = named.equipment ?? guessEquipment(named.name, hasWeights);
  const loadings = LOADINGS[equipment];
  return {
    name: CATALOGUE_NAMES.has(folded) ? `${named.name} (imported)` : named.name,
    primaryMuscle:
      named.muscle ?? MUSCLE_HINTS.find(([, hint]) => hint.test(folded))?.[0] ?? "core",
    equipment,
    loading: loadings.find((loading) => loading === named.loading) ?? loadings[0],
  };
}
