import type { Exercise, Muscle } from "../catalogue/exercise";
import type { Unit } from "../weights/units";
import type { Split } from "../workouts/workout";
import type { LeftOut, Questions, SourceApp } from "./contract";

/** Awaited between small steps, so that long work can give way to other work. */
export type Pace = () => Promise<void> | void;

/** An exercise as a file names and describes it. */
export interface NamedExercise extends Partial<Pick<Exercise, "id" | "equipment" | "loading">> {
  name: string;
  muscle?: Muscle;
}

/** What only Samebar's own export says of a set. */
export interface SetDetails {
  item: string;
  setNo?: number;
  doneAt?: number;
  targetKg?: number;
  bodyweightKg?: number;
  heartRate?: number;
}

export interface FileSet {
  line: number;
  exercise: NamedExercise;
  /** In `unit`, and 0 for none. */
  weight: number;
  unit: Unit;
  reps: number;
  warmUp: boolean;
  rpe?: number;
  details?: SetDetails;
}

export interface FileTime {
  /** Epoch milliseconds if the file names a zone, and otherwise the wall clock read as UTC. */
  at: number;
  hasZone: boolean;
}

export interface FileWorkout {
  /** The same in every export that holds the workout, whatever the member's time zone. */
  key: string;
  start: FileTime;
  /** 0 when it is not known. */
  durationMs: number;
  title: string;
  split?: Split;
  unfinished: boolean;
  /** None if it was all cardio. */
  sets: FileSet[];
}

/** An export, read. Its workouts are oldest first. */
export interface TrainingLog {
  app: SourceApp;
  questions: Questions;
  workouts: FileWorkout[];
  leftOut: LeftOut[];
}
