import type { Exercise } from "../catalogue/exercise";

export const namesAssistance = (name: string) => /ass?ist|unterstützt/i.test(name);

/** A file's weight as Samebar stores it. Other apps write assistance as a weight above zero. */
export function storedKg(
  weightKg: number,
  name: string,
  { loading, assistable }: Pick<Exercise, "loading" | "assistable">,
): number {
  if (loading !== "bodyweight") return Math.abs(weightKg);
  const isAssisted = namesAssistance(name) || (assistable && /\bband/i.test(name));
  return isAssisted && weightKg > 0 ? -weightKg : weightKg;
}
