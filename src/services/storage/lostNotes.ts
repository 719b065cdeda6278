import {
  entryOf,
  placeEntries,
  tallyOfCatalogue,
} from '../../rules/calendar/dayIndex';
import type {Pages} from '../../rules/calendar/dayIndex';
import {storedNote} from '../../rules/note/noteCheck';
import type {KeyValueStore} from '../../types/device';
import type {IndexEntry} from '../../types/diary';
import {NOTES_PER_CALL, inBatches, readValues} from './batches';
import {encodePage} from './indexFormat';
import {noteKey, notePrefix, pageKey, pagePrefix} from './keys';
import type {LiveIndex} from './liveIndex';

/** Up to this many notes, listing the keys and searching them is too short to be felt. */
const QUICKLY_SEARCHED = 500;
/** The screen gets a turn between two reads. */
const PAGES_PER_TURN = 10;
const EMPTY_PAGE = encodePage([]);

const under = (prefix: string, keys: string[]): string[] =>
  keys.filter(key => key.startsWith(prefix));

/** Pages are numbered from 1 and an emptied one stays, so a lost line leaves a page that isn't empty. */
async function hasStrayPage(
  storage: KeyValueStore,
  {generation, catalogue}: LiveIndex,
): Promise<boolean> {
  const listed = new Set(catalogue.map(({page}) => page));
  const last = Math.max(0, ...listed);
  for (let page = 1; ; page++) {
    if (!listed.has(page)) {
      const value = await storage.getItem(pageKey(generation, page));
      if (value !== EMPTY_PAGE) {
        return value !== null || page < last;
      }
    }
  }
}

export async function mayHaveLostNotes(
  storage: KeyValueStore,
  index: LiveIndex,
): Promise<boolean> {
  const {count} = tallyOfCatalogue(index.catalogue);
  return count > QUICKLY_SEARCHED
    ? hasStrayPage(storage, index)
    : under(notePrefix(index.generation), await storage.getAllKeys()).length >
        count;
}

/** A note that is blanked or damaged isn't lost: there is nothing to list. */
async function lostEntries(
  storage: KeyValueStore,
  index: LiveIndex,
  keys: string[],
): Promise<IndexEntry[]> {
  const {generation, catalogue} = index;
  const unlisted = new Set(under(notePrefix(generation), keys));
  for (const pages of inBatches(catalogue, PAGES_PER_TURN)) {
    for (const {id} of await index.readEntries(pages)) {
      unlisted.delete(noteKey(generation, id));
    }
  }
  const entries: IndexEntry[] = [];
  for (const batch of inBatches([...unlisted], NOTES_PER_CALL)) {
    (await readValues(storage, batch)).map(storedNote).forEach((note, i) => {
      if (note && noteKey(generation, note.id) === batch[i]) {
        entries.push(entryOf(note));
      }
    });
  }
  return entries;
}

/** Emptied, so that they don't look like lost lines at every launch. */
async function strayPages(
  storage: KeyValueStore,
  {generation, catalogue}: LiveIndex,
  keys: string[],
): Promise<Pages> {
  const listed = new Set(catalogue.map(({page}) => page));
  const last = Math.max(
    0,
    ...listed,
    under(pagePrefix(generation), keys).length,
  );
  const unlisted = Array.from({length: last}, (_, i) => i + 1).filter(
    page => !listed.has(page),
  );
  const values = await readValues(
    storage,
    unlisted.map(page => pageKey(generation, page)),
  );
  return new Map(
    unlisted.filter((_, i) => values[i] !== EMPTY_PAGE).map(page => [page, []]),
  );
}

/** Lists the generation's lost notes again. False, with nothing written, for a sound index. */
export async function relistLostNotes(
  storage: KeyValueStore,
  index: LiveIndex,
): Promise<boolean> {
  const keys = await storage.getAllKeys();
  const lost = await lostEntries(storage, index, keys);
  const changed = new Map([
    ...(await strayPages(storage, index, keys)),
    ...placeEntries(index.catalogue, new Map(), lost),
  ]);
  if (changed.size > 0) {
    await index.mend(changed);
  }
  return changed.size > 0;
}
