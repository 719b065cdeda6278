import {catalogueWith} from '../../rules/calendar/dayIndex';
import type {Pages} from '../../rules/calendar/dayIndex';
import {storedNote} from '../../rules/note/noteCheck';
import type {KeyValueStore} from '../../types/device';
import type {IndexEntry, PageSummary} from '../../types/diary';
import type {Note} from '../../types/note';
import {readValues} from './batches';
import {liveGeneration, rootValue} from './generations';
import {
  decodeCatalogue,
  decodePage,
  encodeCatalogue,
  encodePage,
} from './indexFormat';
import {ROOT_KEY, catalogueKey, noteKey, pageKey} from './keys';

/** The live generation's index. Pages are read when first needed. */
export interface LiveIndex {
  readonly generation: number;
  catalogue: PageSummary[];
  readPages(summaries: PageSummary[]): Promise<Pages>;
  readEntries(summaries: PageSummary[]): Promise<IndexEntry[]>;
  /** Null in the place of a note that is missing or damaged. */
  readNotes(ids: string[]): Promise<(Note | null)[]>;
  /** Writes the values and then the index, in one transaction. */
  commit(values: Record<string, string>, changed: Pages): Promise<void>;
}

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

export const headValues = (
  generation: number,
  catalogue: PageSummary[],
): Record<string, string> => ({
  [catalogueKey(generation)]: encodeCatalogue(catalogue),
  [ROOT_KEY]: rootValue(generation),
});

export async function openIndex(storage: KeyValueStore): Promise<LiveIndex> {
  const stored = await liveGeneration(storage);
  const generation = stored ?? 1;
  const loaded: Pages = new Map();

  const index: LiveIndex = {
    generation,
    catalogue:
      stored === null
        ? []
        : decodeCatalogue(await storage.getItem(catalogueKey(generation))),

    async readPages(summaries) {
      const missing = summaries.filter(({page}) => !loaded.has(page));
      const keys = missing.map(({page}) => pageKey(generation, page));
      (await readValues(storage, keys)).forEach((value, i) =>
        loaded.set(missing[i].page, decodePage(value, missing[i])),
      );
      return new Map(summaries.map(({page}) => [page, loaded.get(page)!]));
    },

    async readEntries(summaries) {
      return [...(await index.readPages(summaries)).values()].flat();
    },

    async readNotes(ids) {
      const keys = ids.map(id => noteKey(generation, id));
      return (await readValues(storage, keys)).map(storedNote);
    },

    async commit(values, changed) {
      const catalogue = catalogueWith(index.catalogue, changed);
      await storage.setMany({
        ...values,
        ...pageValues(generation, changed),
        ...headValues(generation, catalogue),
      });
      index.catalogue = catalogue;
      changed.forEach((entries, page) => loaded.set(page, entries));
    },
  };
  return index;
}
