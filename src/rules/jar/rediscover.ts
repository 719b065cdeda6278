const REMEMBERED = 5;

/**
 * The ids of the first `poolSize` notes in a uniformly random order, but with the recent ones last.
 * It is shuffled only as far as it is read, which is past the first only if that note can't be.
 */
export function* drawOrder(
  notes: {id: string}[],
  poolSize: number,
  recentIds: string[],
  random: () => number,
): Generator<string> {
  const heldBack: string[] = [];
  const swapped = new Map<number, number>();
  for (let left = poolSize; left > 0; left--) {
    const slot = Math.floor(random() * left);
    const {id} = notes[swapped.get(slot) ?? slot];
    swapped.set(slot, swapped.get(left - 1) ?? left - 1);
    if (poolSize > REMEMBERED && recentIds.includes(id)) {
      heldBack.push(id);
    } else {
      yield id;
    }
  }
  yield* heldBack;
}

export const withRecent = (recentIds: string[], id: string): string[] =>
  [...recentIds.filter(recent => recent !== id), id].slice(-REMEMBERED);
