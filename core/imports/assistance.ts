import type { Exercise } from "../catalogue/exercise";

export const namesAssistance = (name: string) => /ass?ist|unterstützt/i.test(name);

/** A band helps with these, also where the name has become an exercise of the member's own. */
const HANGING_LIFT = /\b((pull|chin|muscle)[ -]?up|dip)s?\b/i;

/** A file's weight as Samebar stores it. Other apps write assistance as a weight above zero. */
export function storedKg(
  weightKg: number,
  name: string,
  { loading, assistable }: Pick<Exercise, "loading" | "assistable">,
): number {
  if (loading !== "bodyweight") return Math.abs(weightKg);
  const bandHelps = assistable ?? HANGING_LIFT.test(name);
  const isAssisted = namesAssistance(name) || (bandHelps && /\bband/i.test(name));
  return isAssisted && weightKg > 0 ? -weightKg : weightKg;
}
