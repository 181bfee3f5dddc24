/** Keeps every `stride`-th item, and the last. */
export function downsampleItems<Item>(items: readonly Item[], stride: number): Item[] {
  return items.filter((_, index) => index % stride === 0 || index === items.length - 1);
}
