/** Replaces the record with the same id in a reducer's draft list, or adds it at the end. */
export function putById<Item extends { id: string }>(list: Item[], item: Item): void {
  const index = list.findIndex(({ id }) => id === item.id);
  list[index < 0 ? list.length : index] = item;
}
