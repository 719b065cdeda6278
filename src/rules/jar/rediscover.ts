const REMEMBERED = 5;

/**
 * Picks uniformly from a pool without listing it: a pick that is recent or
 * unreadable is put aside, and another is made from the rest.
 */
export async function pickFromPool<Item extends {id: string}>(
  poolSize: number,
  itemAt: (rank: number) => Promise<Item | null>,
  recentIds: string[],
  random: () => number,
): Promise<Item | null> {
  const leftOut = poolSize > REMEMBERED ? recentIds : [];
  const swapped = new Map<number, number>();
  let recentItem: Item | null = null;
  for (let left = poolSize; left > 0; left--) {
    const slot = Math.floor(random() * left);
    const item = await itemAt(swapped.get(slot) ?? slot);
    if (item && !leftOut.includes(item.id)) {
      return item;
    }
    recentItem ??= item;
    swapped.set(slot, swapped.get(left - 1) ?? left - 1);
  }
  return recentItem;
}

export const withRecent = (recentIds: string[], id: string): string[] =>
  [...recentIds.filter(recent => recent !== id), id].slice(-REMEMBERED);
