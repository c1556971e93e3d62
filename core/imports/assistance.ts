import type { Exercise } from "../catalogue/exercise";

const HANGING_LIFT = /\b((pull|chin|muscle)[ -]?up|dip)s?\b/i;

export function namesAssistance(name: string): boolean {
  if (HANGING_LIFT.test(name) && /\b(band|assistance)/i.test(name)) return true;
  // With any other lift, a band resists and "assistance" means accessory work.
  return /\b(ass?ist(?!ance)|unterstützt)/i.test(name);
}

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
