import { fold } from "../../text/fold";

/** Applied in this order, to a folded name whose words have lost their plural. */
const SAME_MEANING: [RegExp, string][] = [
  [/\b(pull|push|chin|sit|step) (up|down)\b/g, "$1$2"],
  [/\bskull crusher\b/g, "skullcrusher"],
  [/\b(flye|flie)\b/g, "fly"],
  [/\bsingle arm\b/g, "one arm"],
  [/\b(bb|barra(?! fixa)|barre|langhantel)\b/g, "barbell"],
  [/\b(db|dumbell|haltere?|mancuerna|kurzhantel)\b/g, "dumbbell"],
  [/\b(plate loaded|maquina|maschine)\b/g, "machine"],
  [/\b(cabo|polia|polea|poulie|kabel|kabelzug)\b/g, "cable"],
  [/\bsmith\b/g, "smith machine"],
  [/\b(bicep|flat)\b/g, ""],
];

/** An exercise's name in one spelling: "Pull-Ups (DB)" is "pullup dumbbell". */
export function plainWords(name: string): string {
  const singular = fold(name).replace(/([^s\s])s\b/g, "$1");
  return SAME_MEANING.reduce((text, [from, to]) => text.replace(from, to), singular);
}

/** The same for the same words in any order. */
export function wordSet(words: string): string {
  return [...new Set(words.split(" ").filter(Boolean))].sort().join(" ");
}
