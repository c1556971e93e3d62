import { fold } from "../text/fold";

export const LOOKALIKE_METERS = 1500;
const NEXT_DOOR_METERS = 150;
const SAME_SPOT_METERS = 25;
const COMMON_WORDS = new Set(["the", "gym", "fitness", "club", "center", "centre", "studio"]);

interface Neighbour {
  name: string;
  distanceMeters: number;
}

const tellingWords = (name: string) =>
  fold(name)
    .split(" ")
    .filter((word) => word.length > 2 && !COMMON_WORDS.has(word));

/** The form in which gyms' names are compared, so that "Pure Gym" is "PureGym". */
export const gymNameKey = (name: string) => fold(name).replaceAll(" ", "");

const echoes = (name: string, other: string) =>
  [gymNameKey(name), ...tellingWords(name)].some((word) => gymNameKey(other).includes(word));

/** Whether someone who adds `name` may mean this gym. */
export const mayBeSameGym = (name: string, gym: Neighbour) =>
  gym.distanceMeters <= NEXT_DOOR_METERS || echoes(name, gym.name) || echoes(gym.name, name);

export const isSameGym = (name: string, gym: Neighbour) =>
  gym.distanceMeters <= SAME_SPOT_METERS && gymNameKey(name) === gymNameKey(gym.name);
