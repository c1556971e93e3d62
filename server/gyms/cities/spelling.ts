import { fold } from "@samebar/core/text/fold";

const WRITTEN_OUT: Record<string, string> = { ä: "ae", ö: "oe", ø: "oe", ü: "ue", å: "aa" };

/** The form in which a place's name is stored and looked up. */
export const spellingOf = (name: string) => fold(name).replace(/\b(saint|sankt) /g, "st ");

/** Tønder is typed as "tonder" by some, and as "toender" by others. */
export function spellingsOfName(name: string): string[] {
  const lower = name.toLowerCase();
  const writtenOut = lower.replace(/[äöøüå]/g, (letter) => WRITTEN_OUT[letter] ?? letter);
  return (lower === writtenOut ? [lower] : [lower, writtenOut]).map(spellingOf);
}
