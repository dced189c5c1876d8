export function countWhere<Item>(
  items: readonly Item[],
  isCounted: (item: Item) => boolean,
): number {
  return items.filter(isCounted).length;
}

/** Returns the item with the highest score. Each later scorer breaks the remaining ties, and then the first item wins. */
export function findMaximum<Item>(
  items: readonly Item[],
  ...scorers: ((item: Item) => number)[]
): Item | undefined {
  let bestItems = items;
  for (const getScore of scorers) {
    const scores = bestItems.map(getScore);
    const maxScore = Math.max(...scores);
    bestItems = bestItems.filter((_, index) => scores[index] === maxScore);
  }
  return bestItems[0];
}

/** Each group keeps the order of `items`. */
export function groupByKey<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}
