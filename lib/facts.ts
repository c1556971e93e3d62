/** "Mon 4 Jan · 58 min", without whatever is absent. */
export const joinFacts = (...facts: (string | false | null | undefined)[]): string =>
  facts.filter(Boolean).join(" · ");
