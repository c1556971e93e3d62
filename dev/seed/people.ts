import type { Profile } from "@samebar/core/account/profile";
import { toKg } from "@samebar/core/weights/units";

export interface SamplePerson extends Pick<Profile, "name" | "unit" | "bodyweightKg" | "goal"> {
  email: string;
  /** Their 1RMs at the start, as a share of the programme's. */
  strength: number;
  /** How much stronger they are by the end. */
  gain: number;
  /** The share of sessions that they come to. */
  attendance: number;
}

export const SAMPLE_CREW_NAME = "Sample Crew";

/** The first owns the crew. */
export const SAMPLE_PEOPLE: [SamplePerson, ...SamplePerson[]] = [
  {
    ...{ name: "Maya Sample", email: "maya@example.com", unit: "kg", goal: "strength" },
    ...{ bodyweightKg: 66, strength: 0.66, gain: 0.22, attendance: 1 },
  },
  {
    ...{ name: "Jonas Sample", email: "jonas@example.com", unit: "kg", goal: "strength" },
    ...{ bodyweightKg: 91, strength: 1.15, gain: 0.09, attendance: 0.8 },
  },
  {
    ...{ name: "Cole Sample", email: "cole@example.com", unit: "lb", goal: "hypertrophy" },
    ...{ bodyweightKg: toKg(178, "lb"), strength: 0.9, gain: 0.15, attendance: 0.92 },
  },
  {
    ...{ name: "Priya Sample", email: "priya@example.com", unit: "lb", goal: "hypertrophy" },
    ...{ bodyweightKg: toKg(132, "lb"), strength: 0.48, gain: 0.3, attendance: 0.85 },
  },
];
