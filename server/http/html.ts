import escapeHtml from "escape-html";

export interface Html {
  readonly markup: string;
}

type Inserted = string | number | Html | false | null | undefined | readonly Inserted[];

function markupOf(value: Inserted): string {
  if (typeof value === "string" || typeof value === "number") return escapeHtml(String(value));
  if (!value) return "";
  return "markup" in value ? value.markup : value.map(markupOf).join("");
}

/** A template in which inserted text stays text. Only what `html` made goes in as markup. */
export function html(parts: TemplateStringsArray, ...values: Inserted[]): Html {
  return { markup: String.raw({ raw: parts }, ...values.map(markupOf)) };
}
