/** For an id that the content itself, or a checked link, has given. */
export function byId<Item extends { id: string }>(
  items: readonly Item[],
  id: string,
): Item {
  const item = items.find(each => each.id === id);
  if (!item) {
    throw new Error(`No content has the id ${id}`);
  }
  return item;
}
