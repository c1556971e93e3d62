import type { SourceApp } from "../contract";

type WorkoutField = "workoutId" | "start" | "end" | "duration" | "title" | "split" | "status";
type ExerciseField = "exercise" | "exerciseId" | "muscle" | "equipment" | "loading";
type SetField = "kind" | "weight" | "unit" | "reps" | "rpe" | "distance" | "seconds";
type DetailField =
  "item" | "setNo" | "doneAt" | "target" | "targetUnit" | "bodyweight" | "heartRate";
export type Field = WorkoutField | ExerciseField | SetField | DetailField;

export interface Format {
  app: SourceApp;
  /** Each field's headers, split by bars. Case, accents, punctuation and a unit after it don't matter. */
  headers: Partial<Record<Field, string>>;
  /** Where the essential headers are everyday words: one of these fields must be there too. */
  signs?: Field[];
  /** The values of `kind` that mark a warm-up, folded. */
  warmUps?: string[];
  /** Rest timers and notes have rows of their own, with a word for their `kind`. */
  hasRestRows?: true;
  /** A workout is all the sets of one day. */
  datesOnly?: true;
  /** A comma in an exercise's name splits it over several cells. */
  unquotedNames?: true;
}

export const FORMATS: Format[] = [
  {
    app: "Samebar",
    headers: {
      workoutId: "session_id",
      start: "session_started_at",
      end: "session_ended_at",
      title: "workout",
      split: "split",
      status: "session_status",
      exercise: "exercise",
      exerciseId: "exercise_id",
      muscle: "primary_muscle",
      equipment: "equipment",
      loading: "loading",
      kind: "warm_up",
      weight: "weight_kg",
      reps: "reps",
      rpe: "rpe",
      item: "item_id",
      setNo: "set_no",
      doneAt: "done_at",
      target: "target",
      targetUnit: "unit",
      bodyweight: "bodyweight_kg",
      heartRate: "heart_rate",
    },
    // A spreadsheet saves "true" in its own language.
    warmUps: ["true", "1", "wahr", "vrai", "verdadero", "verdadeiro", "vero", "waar", "sant"],
  },
  {
    app: "Hevy",
    headers: {
      start: "start_time",
      end: "end_time",
      title: "title",
      exercise: "exercise_title",
      kind: "set_type",
      weight: "weight",
      reps: "reps",
      rpe: "rpe",
      distance: "distance",
      seconds: "duration_seconds",
    },
    warmUps: ["warmup", "warm up"],
  },
  {
    app: "Strong",
    headers: {
      start: "Date|Datum|Data|Fecha",
      duration: "Duration|Workout Duration|Dauer|Durée|Duração|Duración|Durata",
      title:
        "Workout Name|Workout-Name|Nom de l'entraînement|Nome do treino|Nombre del entrenamiento|Nombre de entrenamiento|Nome allenamento|Nome dell'allenamento",
      exercise:
        "Exercise Name|Name der Übung|Nom de l'exercice|Nome do exercício|Nombre del ejercicio|Nombre de ejercicio|Nome esercizio|Nome dell'esercizio",
      kind: "Set Order|Reihenfolge festlegen|Ordre de la série|Ordem da série|Orden de la serie|Orden de las series|Ordine serie|Ordine delle serie",
      weight: "Weight|Gewicht|Poids|Peso|kg|lb|lbs",
      unit: "Weight Unit|Gewichtseinheit|Unité de poids|Unidade de peso|Unidad de peso",
      reps: "Reps|Wiederh.|Wiederholungen|Répétitions|Repetições|Repeticiones|Ripetizioni",
      rpe: "RPE",
      distance: "Distance|Entfernung|Distância|Distanza|km|mi",
      seconds: "Seconds|Sekunden|Secondes|Segundos|Secondi",
    },
    warmUps: ["w", "warmup", "warm up"],
    hasRestRows: true,
  },
  {
    app: "FitNotes",
    headers: {
      start: "Date",
      exercise: "Exercise",
      muscle: "Category",
      weight: "Weight",
      unit: "Weight Unit",
      reps: "Reps",
      distance: "Distance",
      seconds: "Time",
    },
    signs: ["muscle", "distance"],
    datesOnly: true,
    unquotedNames: true,
  },
];
