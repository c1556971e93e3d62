/** Ten years of five workouts a week are some 60,000 sets: 5 MB from Strong, 20 MB from Samebar. */
export const MAX_FILE_MB = 40;
export const MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024;
export const TOO_LARGE = `This file is over ${MAX_FILE_MB} MB, the most that Samebar imports at once.`;

export const MAX_ROWS = 500_000;
export const MAX_WORKOUTS = 30_000;
export const MAX_EXERCISE_NAMES = 3000;
export const MAX_SETS_PER_WORKOUT = 2000;

/** Far above the limits of a typed set: a sled or a day of skipping is real, and comes in. */
export const MAX_POSSIBLE_KG = 1000;
export const MAX_POSSIBLE_REPS = 1000;
