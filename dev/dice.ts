import { uniformInt } from "pure-rand/distribution/uniformInt";
import { mersenne } from "pure-rand/generator/mersenne";

export type Dice = ReturnType<typeof createDice>;

/** Random choices that repeat for the same seed. */
export function createDice(seed: number) {
  const generator = mersenne(seed);
  /** Both ends included. */
  const between = (min: number, max: number) => uniformInt(generator, min, max);
  return {
    between,
    oneIn: (chances: number) => between(1, chances) === 1,
    /** Always rolls once, so an empty list doesn't shift later choices. */
    pick: <T>(choices: readonly T[]): T | undefined =>
      choices[between(0, 2 ** 30 - 1) % choices.length],
  };
}
