import {
  catalogueWith,
  entryOf,
  pagesBetween,
  pagesWithRoom,
  placeEntries,
} from '../../rules/calendar/dayIndex';
import type {Pages} from '../../rules/calendar/dayIndex';
import type {IndexEntry, PageSummary} from '../../types/diary';
import type {Note} from '../../types/note';
import {noteKey} from './keys';
import type {LiveIndex} from './liveIndex';
import {BLANK} from './noteStatus';

export const noteValues = (
  generation: number,
  notes: Note[],
): Record<string, string> =>
  Object.fromEntries(
    notes.map(note => [noteKey(generation, note.id), JSON.stringify(note)]),
  );

/** Those of the pages that list any of these notes, without them. */
export async function pagesWithout(
  index: LiveIndex,
  summaries: PageSummary[],
  ids: Set<string>,
): Promise<Pages> {
  const changed: Pages = new Map();
  (await index.readPages(summaries)).forEach((entries, page) => {
    const rest = entries.filter(({id}) => !ids.has(id));
    if (rest.length < entries.length) {
      changed.set(page, rest);
    }
  });
  return changed;
}

/** Removes and then adds, in one transaction. */
export async function changeNotes(
  index: LiveIndex,
  added: Note[],
  removed: IndexEntry[],
): Promise<void> {
  const {generation} = index;
  const ids = new Set(removed.map(({id}) => id));
  const pages = removed.flatMap(({dayKey}) =>
    pagesBetween(index.catalogue, dayKey, dayKey),
  );
  const thinned = await pagesWithout(index, [...new Set(pages)], ids);
  const catalogue =
    thinned.size > 0
      ? catalogueWith(index.catalogue, thinned)
      : index.catalogue;
  const entries = added.map(entryOf);
  const withRoom = await index.readPages(pagesWithRoom(catalogue, entries));
  withRoom.forEach((present, page) =>
    withRoom.set(page, thinned.get(page) ?? present),
  );
  await index.commit(
    {
      ...Object.fromEntries(
        removed.map(({id}) => [noteKey(generation, id), BLANK]),
      ),
      ...noteValues(generation, added),
    },
    new Map([...thinned, ...placeEntries(catalogue, withRoom, entries)]),
  );
}
