import { fold } from "../../text/fold";

/** Where two languages spell different months alike, the earlier language wins. */
const LANGUAGES = "en pt es de fr it nl sv da nb pl tr ru uk ro hu cs fi el id ca".split(" ");

function namesIn(language: string, month: "short" | "long") {
  // With a day, because some languages then decline the month.
  const spelling = new Intl.DateTimeFormat(language, { day: "numeric", month, timeZone: "UTC" });
  return Array.from({ length: 12 }, (_, index) => {
    // eslint-disable-next-line no-restricted-properties -- files are read on the server only
    const part = spelling.formatToParts(Date.UTC(2000, index)).find(({ type }) => type === "month");
    return [fold(part?.value ?? "").replace(/^de /, ""), index + 1] as const;
  });
}

const names = LANGUAGES.flatMap((language) => [
  ...namesIn(language, "short"),
  ...namesIn(language, "long"),
]);
const MONTHS = new Map(names.reverse());

/** 1 to 12, for a folded word such as "feb", "fev" or "fevrier". */
export const monthNamed = (word: string): number | undefined => MONTHS.get(word);
