import {entryOf, placeEntries} from '../../rules/calendar/dayIndex';
import type {IndexEntry} from '../../types/diary';
import {NOTES_PER_CALL, inBatches} from './batches';
import {idOfNoteKey, noteKey, notePrefix} from './keys';
import {noteIn} from './liveIndex';
import type {LiveIndex} from './liveIndex';
import {pagesWithout} from './noteChanges';

/** Runs a short piece of the work. It may wait first, and throws to give the work up. */
export type RunSlice = (slice: () => Promise<void>) => Promise<void>;

const PAGES_PER_SLICE = 3;

/**
 * Makes the index list each stored note once, and nothing else. Gives the ids of the notes
 * that can't be listed, as they are damaged or unreadable. A sound index is not written.
 */
export async function mendIndex(
  index: LiveIndex,
  keys: string[],
  runSlice: RunSlice,
): Promise<string[]> {
  const {generation, catalogue} = index;
  const unlisted = new Set(keys);
  /** Listed twice, or with no key. */
  const doubted = new Set<string>();
  for (const pages of inBatches(catalogue, PAGES_PER_SLICE)) {
    await runSlice(async () => {
      for (const {id} of await index.readEntries(pages)) {
        if (!unlisted.delete(noteKey(generation, id))) {
          doubted.add(id);
        }
      }
    });
  }

  const unlistedIds = [...unlisted]
    .filter(key => key.startsWith(notePrefix(generation)))
    .map(idOfNoteKey);
  const found: IndexEntry[] = [];
  const setAside: string[] = [];
  for (const ids of inBatches([...doubted, ...unlistedIds], NOTES_PER_CALL)) {
    await runSlice(async () =>
      (
        await index.readNoteValues(ids)
      ).forEach((value, i) => {
        const note = noteIn(value, ids[i]);
        if (note) {
          found.push(entryOf(note));
        } else if (value && !doubted.delete(ids[i])) {
          setAside.push(ids[i]);
        }
      }),
    );
  }

  if (doubted.size + found.length > 0) {
    await runSlice(async () =>
      index.mend(
        new Map([
          ...(await pagesWithout(index, catalogue, doubted)),
          ...placeEntries(catalogue, new Map(), found),
        ]),
      ),
    );
  }
  return setAside;
}
