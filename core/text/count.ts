// Made once: `toLocaleString` would build a formatter at each call.
const grouped = new Intl.NumberFormat("en-US");

/** "1 set", "3 sets", "1,828 sets". */
export function countOf(count: number, singular: string, plural = `${singular}s`): string {
  return `${grouped.format(count)} ${count === 1 ? singular : plural}`;
}
