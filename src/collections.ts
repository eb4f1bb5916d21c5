export function sumBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function sumAmounts(items: readonly { amount: number }[]): number {
  return sumBy(items, item => item.amount);
}

/** Groups and their items keep the order of `items`. */
export function groupBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** Keeps the first item of each key. */
export function deduplicateBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Item[] {
  return Array.from(groupBy(items, getKey).values(), group => group[0]);
}

export function indexById<Item extends { id: string }>(
  items: readonly Item[],
): Map<string, Item> {
  return new Map(items.map(item => [item.id, item]));
}
