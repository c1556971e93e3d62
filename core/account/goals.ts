import type { Goal } from "./profile";

export const GOALS: Record<Goal, { label: string; meaning: string }> = {
  strength: { label: "Strength", meaning: "Heavy weights, few reps and long rests." },
  hypertrophy: {
    label: "Hypertrophy",
    meaning: "Moderate weights and more reps, to build muscle.",
  },
  endurance: { label: "Endurance", meaning: "Light weights, many reps and short rests." },
};
