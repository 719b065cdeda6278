import {
  byDayThenTime,
  entryOf,
  pagesBetween,
  pagesWithRoom,
  placeEntries,
} from '../../rules/calendar/dayIndex';
import type {Pages} from '../../rules/calendar/dayIndex';
import type {IndexEntry, OnProgress} from '../../types/diary';
import type {Note} from '../../types/note';
import {NOTES_PER_CALL, inBatches} from './batches';
import {sweep, unusedGeneration} from './generations';
import type {IndexAccess} from './indexAccess';
import {SWEEP_KEY, noteKey} from './keys';
import type {LiveIndex} from './liveIndex';
import {writeWholeIndex} from './wholeIndex';

/** A kept note never changes, so there is no update. */
export interface NoteWrites {
  /** Does nothing when the diary has a note with this id. */
  add(note: Note): Promise<void>;
  remove(entry: IndexEntry): Promise<void>;
  /** Adds the notes that aren't here, and gives their number. */
  merge(notes: Note[], onProgress: OnProgress): Promise<number>;
  /** Swaps the whole diary at once. Its own notes with `sparedIds` stay. */
  replace(
    notes: Note[],
    sparedIds: Set<string>,
    onProgress: OnProgress,
  ): Promise<void>;
  /** Finishes the clean-up of a Replace that was cut short. Never rejects. */
  tidy(): Promise<void>;
}

const WRITING_SHARE = 0.8;

const noteValues = (
  generation: number,
  notes: Note[],
): Record<string, string> =>
  Object.fromEntries(
    notes.map(note => [noteKey(generation, note.id), JSON.stringify(note)]),
  );

async function insert(index: LiveIndex, notes: Note[]): Promise<void> {
  const entries = notes.map(entryOf);
  const withRoom = await index.readPages(
    pagesWithRoom(index.catalogue, entries),
  );
  await index.commit(
    noteValues(index.generation, notes),
    placeEntries(index.catalogue, withRoom, entries),
  );
}

async function erase(
  index: LiveIndex,
  {id, dayKey}: IndexEntry,
): Promise<void> {
  const pages = await index.readPages(
    pagesBetween(index.catalogue, dayKey, dayKey),
  );
  const changed: Pages = new Map();
  pages.forEach((entries, page) => {
    const rest = entries.filter(entry => entry.id !== id);
    if (rest.length < entries.length) {
      changed.set(page, rest);
    }
  });
  if (changed.size > 0) {
    // Blanked with the index, so that a rebuild can't bring the note back.
    await index.commit({[noteKey(index.generation, id)]: ''}, changed);
  }
}

/** A listed note that storage has damaged counts as missing, so a backup mends it. */
async function addMissing(
  index: LiveIndex,
  listed: Map<string, IndexEntry>,
  notes: Note[],
): Promise<number> {
  const missing = notes.filter(note => !listed.has(note.id));
  const known = notes.filter(note => listed.has(note.id));
  const stored = await index.readNotes(known.map(note => note.id));
  for (const damaged of known.filter((_, i) => !stored[i])) {
    await erase(index, listed.get(damaged.id)!);
    missing.push(damaged);
  }
  if (missing.length > 0) {
    await insert(index, missing);
  }
  return missing.length;
}

export function createNoteWrites({
  storage,
  withIndex,
  forgetIndex,
}: IndexAccess): NoteWrites {
  /** Dead keys only take room, and the marker brings the next launch back to them. */
  const trySweep = (onProgress?: OnProgress): Promise<void> =>
    sweep(storage, onProgress).catch(() => undefined);

  return {
    add: note =>
      withIndex(async index => {
        const [present] = await index.readNotes([note.id]);
        if (!present) {
          await insert(index, [note]);
        }
      }),

    remove: entry => withIndex(index => erase(index, entry)),

    merge: (notes, onProgress) =>
      withIndex(async index => {
        const inOrder = notes
          .map(note => ({...entryOf(note), note}))
          .sort(byDayThenTime)
          .map(({note}) => note);
        const batches = inBatches(inOrder, NOTES_PER_CALL);
        const listed = new Map(
          (await index.readEntries(index.catalogue)).map(entry => [
            entry.id,
            entry,
          ]),
        );
        let added = 0;
        for (const [done, batch] of batches.entries()) {
          added += await addMissing(index, listed, batch);
          onProgress((done + 1) / batches.length);
        }
        return added;
      }),

    replace: (notes, sparedIds, onProgress) =>
      withIndex(async index => {
        const incoming = new Set(notes.map(note => note.id));
        const spared = await index.readNotes(
          [...sparedIds].filter(id => !incoming.has(id)),
        );
        const all = notes.concat(spared.filter(note => note !== null));
        await index.commit({[SWEEP_KEY]: '1'}, new Map());
        try {
          const generation = await unusedGeneration(storage);
          const batches = inBatches(all, NOTES_PER_CALL);
          for (const [done, batch] of batches.entries()) {
            await storage.setMany(noteValues(generation, batch));
            onProgress((WRITING_SHARE * (done + 1)) / batches.length);
          }
          await writeWholeIndex(storage, generation, all.map(entryOf));
        } finally {
          forgetIndex();
          await trySweep(swept =>
            onProgress(WRITING_SHARE + (1 - WRITING_SHARE) * swept),
          );
        }
      }),

    tidy: () => withIndex(() => trySweep()).catch(() => undefined),
  };
}
