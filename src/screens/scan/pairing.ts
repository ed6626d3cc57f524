/** Turns [front 1, front 2, back 1, back 2] into [front 1, back 1, front 2, back 2]. */
export function interleaveHalves<Item>(items: Item[]): Item[] {
  const frontCount = Math.ceil(items.length / 2);
  return items.map(
    (_, index) => items[Math.floor(index / 2) + (index % 2) * frontCount],
  );
}

export function swapItems<Item>(
  items: Item[],
  firstIndex: number,
  secondIndex: number,
): Item[] {
  const swappedItems = [...items];
  swappedItems[firstIndex] = items[secondIndex];
  swappedItems[secondIndex] = items[firstIndex];
  return swappedItems;
}
