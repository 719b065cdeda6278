import type {Pages} from '../../rules/calendar/dayIndex';
import {inBatches} from '../../rules/lists';
import type {KeyValueStore} from '../../types/device';
import type {IndexEntry, PageSummary} from '../../types/diary';
import {PAGES_PER_CALL} from './batches';
import {rootValue} from './generations';
import {encodeCatalogue, encodePage} from './indexFormat';
import {ROOT_KEY, catalogueKey, pageKey} from './keys';

export const pageValues = (
  generation: number,
  pages: Iterable<[number, IndexEntry[]]>,
): Record<string, string> =>
  Object.fromEntries(
    [...pages].map(([page, all]) => [
      pageKey(generation, page),
      encodePage(all),
    ]),
  );

/** Writing these makes the generation live. */
export const headValues = (
  generation: number,
  catalogue: PageSummary[],
): Record<string, string> => ({
  [catalogueKey(generation)]: encodeCatalogue(catalogue),
  [ROOT_KEY]: rootValue(generation),
});

export async function writePages(
  storage: KeyValueStore,
  generation: number,
  pages: Pages,
): Promise<void> {
  for (const batch of inBatches([...pages], PAGES_PER_CALL)) {
    await storage.setMany(pageValues(generation, batch));
  }
}
