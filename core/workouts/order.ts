/** Items in the order of `ids`. Any that it doesn't name, such as one just added, go last. */
export function inOrderOf<Item extends { id: string }>(
  ids: readonly string[],
  items: readonly Item[],
): Item[] {
  const place = ({ id }: Item) => (ids.includes(id) ? ids.indexOf(id) : ids.length);
  return [...items].sort((a, b) => place(a) - place(b));
}

export function withMoved<Item>(items: readonly Item[], from: number, to: number): Item[] {
  return items.toSpliced(from, 1).toSpliced(to, 0, ...items.slice(from, from + 1));
}
