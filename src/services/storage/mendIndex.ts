import {entryOf, placeEntries} from '../../rules/calendar/dayIndex';
import {inBatches} from '../../rules/lists';
import type {IndexEntry} from '../../types/diary';
import {NOTES_PER_CALL} from './batches';
import {idOfNoteKey, noteKey, notePrefix} from './keys';
import type {LiveIndex} from './liveIndex';
import {pagesWithout} from './noteChanges';
import {isAbsent} from './noteStatus';

interface Mended {
  /** Of the notes that can't be listed, as they are damaged or unreadable. */
  setAsideIds: string[];
  /** By how many the listed notes have fallen. */
  lost: number;
}

/** Makes the index list each stored note once, and nothing else. A sound index is not written. */
export async function mendIndex(
  index: LiveIndex,
  keys: string[],
): Promise<Mended> {
  const {generation, catalogue} = index;
  const unlisted = new Set(keys);
  /** Listed twice, or with no key. */
  const doubted = new Set<string>();
  await index.readPages(catalogue);
  for (const {id} of index.entries) {
    if (!unlisted.delete(noteKey(generation, id))) {
      doubted.add(id);
    }
  }

  const unlistedIds = [...unlisted]
    .filter(key => key.startsWith(notePrefix(generation)))
    .map(idOfNoteKey);
  const found: IndexEntry[] = [];
  const setAsideIds: string[] = [];
  for (const ids of inBatches([...doubted, ...unlistedIds], NOTES_PER_CALL)) {
    (await index.readNotes(ids)).forEach((read, i) => {
      if (read.status === 'whole') {
        found.push(entryOf(read.note));
      } else if (!isAbsent(read) && !doubted.delete(ids[i])) {
        setAsideIds.push(ids[i]);
      }
    });
  }

  if (doubted.size + found.length > 0) {
    await index.mend(
      new Map([
        ...(await pagesWithout(index, catalogue, doubted)),
        ...placeEntries(catalogue, new Map(), found),
      ]),
    );
  }
  return {setAsideIds, lost: doubted.size - found.length};
}
