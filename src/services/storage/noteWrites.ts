import {
  byDayThenTime,
  catalogueWith,
  entryOf,
  placeEntries,
} from '../../rules/calendar/dayIndex';
import type {KeyValueStore} from '../../types/device';
import type {IndexEntry, OnProgress} from '../../types/diary';
import type {Note} from '../../types/note';
import {NOTES_PER_CALL, inBatches} from './batches';
import {confirmed} from './confirmedWrite';
import {namedGeneration, sweep, unusedGeneration} from './generations';
import type {IndexAccess} from './indexAccess';
import {headValues, writePages} from './indexWrites';
import {SWEEP_KEY, noteKey} from './keys';
import type {LiveIndex} from './liveIndex';
import {mayHaveLostNotes, relistLostNotes} from './lostNotes';
import {BLANK, changeNotes, noteValues} from './noteChanges';

/** A kept note never changes, so there is no update. */
export interface NoteWrites {
  /** Does nothing when the diary has a note with this id. Takes the place of `failedKeeps` that landed. */
  add(note: Note, failedKeeps?: IndexEntry[]): Promise<void>;
  remove(entry: IndexEntry): Promise<void>;
  /** Adds the notes that aren't here, and gives their number. */
  merge(notes: Note[], onProgress: OnProgress): Promise<number>;
  /** Swaps the whole diary at once. Its own notes with `sparedIds` stay. */
  replace(
    notes: Note[],
    sparedIds: Set<string>,
    onProgress: OnProgress,
  ): Promise<void>;
  /** A quick look, which says whether `recover` is worth its time. */
  mayHaveLostNotes(): Promise<boolean>;
  /** Lists the stored notes that the index has lost. True if it changed the index. */
  recover(): Promise<boolean>;
  /** Finishes the clean-up of a Replace that was cut short. Never rejects. */
  tidy(): Promise<void>;
}

const WRITING_SHARE = 0.8;

/** A listed note that storage has damaged counts as missing, so a backup mends it. */
async function addMissing(
  index: LiveIndex,
  listed: Map<string, IndexEntry>,
  notes: Note[],
): Promise<number> {
  const known = notes.filter(note => listed.has(note.id));
  const stored = await index.readNotes(known.map(note => note.id));
  const damaged = known.filter((_, i) => !stored[i]);
  const missing = notes.filter(note => !listed.has(note.id)).concat(damaged);
  if (missing.length > 0) {
    await changeNotes(
      index,
      missing,
      damaged.map(({id}) => listed.get(id)!),
    );
  }
  return missing.length;
}

/** Its last write makes the generation live. */
async function writeGeneration(
  storage: KeyValueStore,
  notes: Note[],
  onProgress: OnProgress,
): Promise<void> {
  const generation = await unusedGeneration(storage);
  const batches = inBatches(notes, NOTES_PER_CALL);
  for (const [done, batch] of batches.entries()) {
    await storage.setMany(noteValues(generation, batch));
    onProgress((done + 1) / batches.length);
  }
  const pages = placeEntries([], new Map(), notes.map(entryOf));
  await writePages(storage, generation, pages);
  await confirmed(
    storage.setMany(headValues(generation, catalogueWith([], pages))),
    async () => (await namedGeneration(storage)) === generation,
  );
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
    add: (note, failedKeeps = []) =>
      withIndex(async index => {
        const [present] = await index.readNotes([note.id]);
        if (!present) {
          await changeNotes(index, [note], failedKeeps);
        }
      }),

    remove: entry =>
      withIndex(index =>
        confirmed(changeNotes(index, [], [entry]), async () => {
          const key = noteKey(index.generation, entry.id);
          const isGone = (await storage.getItem(key)) === BLANK;
          if (isGone) {
            forgetIndex();
          }
          return isGone;
        }),
      ),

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
          await writeGeneration(storage, all, written =>
            onProgress(WRITING_SHARE * written),
          );
        } finally {
          forgetIndex();
          await trySweep(swept =>
            onProgress(WRITING_SHARE + (1 - WRITING_SHARE) * swept),
          );
        }
      }),

    mayHaveLostNotes: () =>
      withIndex(index => mayHaveLostNotes(storage, index)),

    recover: () => withIndex(index => relistLostNotes(storage, index)),

    tidy: () => withIndex(() => trySweep()).catch(() => undefined),
  };
}
