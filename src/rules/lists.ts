export function inBatches<Item>(items: Item[], size: number): Item[][] {
  return Array.from({length: Math.ceil(items.length / size)}, (_, batch) =>
    items.slice(batch * size, (batch + 1) * size),
  );
}
