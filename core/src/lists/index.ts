/** The items under each key, in their order. Node 20 and Hermes lack `Map.groupBy`. */
export function grouped<Key, Item>(pairs: (readonly [Key, Item])[]): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const [key, item] of pairs) if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  return groups;
}
