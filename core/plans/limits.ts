/** What the free plan allows in one of the member's calendar months. */
export const FREE_PER_MONTH = { generations: 3, sessions: 2 } as const;
export type Allowance = keyof typeof FREE_PER_MONTH;

export const FREE_HISTORY_DAYS = 30;

/** On every plan. Far above real use, and there for the sake of the operator's AI bill. */
export const FAIR_USE_PER_DAY = { generations: 100, swaps: 300 } as const;

export const ALLOWANCE_NOUNS: Record<Allowance, string> = {
  generations: "AI workout",
  sessions: "crew session",
};

export function usedUpMessage(...allowances: Allowance[]): string {
  const used = allowances.map((kind) => `${FREE_PER_MONTH[kind]} free ${ALLOWANCE_NOUNS[kind]}s`);
  return `You've used this month's ${used.join(" and ")}.`;
}
