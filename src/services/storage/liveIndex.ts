import {catalogueWith, tallyOf} from '../../rules/calendar/dayIndex';
import type {Pages} from '../../rules/calendar/dayIndex';
import {withChange} from '../../rules/calendar/readingOrder';
import {inBatches} from '../../rules/lists';
import type {KeyValueStore} from '../../types/device';
import type {IndexEntry, PageSummary} from '../../types/diary';
import type {NoteRead} from '../../types/note';
import {PAGES_PER_CALL} from './batches';
import {decodePage} from './indexFormat';
import {headValues, pageValues, writePages} from './indexWrites';
import {catalogueKey, noteKey, pageKey} from './keys';
import {noteReadOf} from './noteStatus';
import {readValues, textOf} from './readValues';

/** The live generation's index. Pages are read when first needed. */
export interface LiveIndex {
  readonly generation: number;
  catalogue: PageSummary[];
  /** Of the pages read so far, in reading order. A change makes a new list. */
  entries: IndexEntry[];
  isWhole(): boolean;
  readPages(summaries: PageSummary[]): Promise<Pages>;
  readNotes(ids: string[]): Promise<NoteRead[]>;
  /** Writes the values and then the index, in one transaction. */
  commit(values: Record<string, string>, changed: Pages): Promise<void>;
  /** Takes effect even on a full disk, and is then stored before the next commit. */
  mend(changed: Pages): Promise<void>;
  /** True while a mend is in memory only. A commit stores it first, so none can have landed since. */
  isAheadOfStorage(): boolean;
}

export function createLiveIndex(
  storage: KeyValueStore,
  generation: number,
  catalogue: PageSummary[],
): LiveIndex {
  const loaded: Pages = new Map();
  let unstored: Pages | null = null;

  function hold(pages: Pages): void {
    const gone = [...pages.keys()].flatMap(page => loaded.get(page) ?? []);
    const come = [...pages.values()].flat();
    const {span} = tallyOf(gone.concat(come));
    if (span) {
      index.entries = withChange(index.entries, gone, come, span);
    }
    pages.forEach((entries, page) => loaded.set(page, entries));
  }

  function apply(changed: Pages, next: PageSummary[]): void {
    index.catalogue = next;
    hold(changed);
  }

  async function load(summaries: PageSummary[]): Promise<void> {
    const keys = summaries.map(({page}) => pageKey(generation, page));
    const pages: Pages = new Map();
    (await readValues(storage, keys)).forEach((value, i) => {
      // A Keep may have read and changed the page while this read was under way.
      if (!loaded.has(summaries[i].page)) {
        pages.set(summaries[i].page, decodePage(textOf(value), summaries[i]));
      }
    });
    hold(pages);
  }

  async function storeMended(pages: Pages): Promise<void> {
    // Blanked first, so that a mend cut short starts again at the next launch.
    await storage.setItem(catalogueKey(generation), '');
    await writePages(storage, generation, pages);
    await storage.setMany(headValues(generation, index.catalogue));
    unstored = null;
  }

  const index: LiveIndex = {
    generation,
    catalogue,
    entries: [],

    isWhole: () => index.catalogue.every(({page}) => loaded.has(page)),

    async readPages(summaries) {
      const missing = summaries.filter(({page}) => !loaded.has(page));
      for (const batch of inBatches(missing, PAGES_PER_CALL)) {
        await load(batch);
      }
      return new Map(summaries.map(({page}) => [page, loaded.get(page)!]));
    },

    async readNotes(ids) {
      const keys = ids.map(id => noteKey(generation, id));
      const values = await readValues(storage, keys);
      return values.map((value, i) => noteReadOf(value, ids[i]));
    },

    async commit(values, changed) {
      if (unstored) {
        await storeMended(unstored);
      }
      const next = catalogueWith(index.catalogue, changed);
      await storage.setMany({
        ...values,
        ...pageValues(generation, changed),
        ...headValues(generation, next),
      });
      apply(changed, next);
    },

    async mend(changed) {
      apply(changed, catalogueWith(index.catalogue, changed));
      unstored = new Map([...(unstored ?? []), ...changed]);
      await storeMended(unstored).catch(() => undefined);
    },

    isAheadOfStorage: () => unstored !== null,
  };
  return index;
}
