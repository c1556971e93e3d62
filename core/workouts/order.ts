/** Items in the order of `ids`. Any that it doesn't name, such as one just added, go last. */
export function inOrderOf<Item extends { id: string }>(
  ids: readonly string[],
  items: readonly Item[],
): Item[] {
  const place = ({ id }: Item) => (ids.includes(id) ? ids.indexOf(id) : ids.length);
  return [...items].sort((a, b) => place(a) - place(b));
}
