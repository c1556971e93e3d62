import { fold } from "../text/fold";
import type { Match } from "./contract";

/** Names that differ only in case, accents or punctuation are one exercise. */
export const nameKey = (name: string) => fold(name) || name;

/** The same for matches that lead to the same exercise, whether it exists yet or not. */
export const targetKey = ({ exercise, own }: Match) => exercise?.id ?? `new/${nameKey(own.name)}`;
