import {entryOf} from '../../rules/calendar/dayIndex';
import {byDayThenTime} from '../../rules/calendar/readingOrder';
import {inBatches} from '../../rules/lists';
import type {IndexEntry, OnProgress} from '../../types/diary';
import type {Note, NoteRead} from '../../types/note';
import {NOTES_PER_CALL} from './batches';
import {confirmed} from './confirmedWrite';
import {sweep} from './generations';
import type {IndexAccess} from './indexAccess';
import {SWEEP_KEY, noteKey} from './keys';
import type {LiveIndex} from './liveIndex';
import {mendIndex} from './mendIndex';
import {writeGeneration} from './newGeneration';
import {changeNotes} from './noteChanges';
import {BLANK, isAbsent, requireReadable} from './noteStatus';

/** A kept note never changes, so there is no update. */
export interface NoteWrites {
  /** Gives what is then under the note's id. Nothing is written where that is or may be taken. */
  add(note: Note): Promise<NoteRead>;
  remove(entry: IndexEntry): Promise<void>;
  /** Adds the notes that aren't here, and gives their number. */
  merge(notes: Note[], onProgress: OnProgress): Promise<number>;
  /** Swaps the whole diary at once. Its own notes with `sparedIds` stay. */
  replace(
    notes: Note[],
    sparedIds: Set<string>,
    onProgress: OnProgress,
  ): Promise<void>;
  /** Mends the index where it disagrees with the stored notes. Gives the ids of those that it can't list. */
  check(): Promise<string[]>;
  /** Finishes the clean-up of a Replace that was cut short. Never rejects. */
  sweep(): Promise<void>;
}

const WRITING_SHARE = 0.8;

/** A listed note that is damaged or unreadable counts as missing, so a backup mends it. */
async function addMissing(
  index: LiveIndex,
  listed: Map<string, IndexEntry>,
  notes: Note[],
): Promise<number> {
  const known = notes.filter(note => listed.has(note.id));
  const stored = await index.readNotes(known.map(note => note.id));
  const damaged = known.filter((_, i) => stored[i].status !== 'whole');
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

export function createNoteWrites(access: IndexAccess): NoteWrites {
  const {storage, onLeftOut, withIndex, forgetIndex} = access;

  /** A failed sweep only wastes space, and the next launch tries it again. */
  const trySweep = (onProgress?: OnProgress): Promise<void> =>
    sweep(storage, onProgress).catch(() => undefined);

  const confirmChange = (
    write: Promise<void>,
    key: string,
    value: string,
  ): Promise<void> =>
    confirmed(write, async () => {
      const hasLanded = (await storage.getItem(key)) === value;
      if (hasLanded) {
        forgetIndex();
      }
      return hasLanded;
    });

  return {
    add: note =>
      withIndex(async index => {
        const [present] = await index.readNotes([note.id]);
        if (!isAbsent(present)) {
          return present;
        }
        await confirmChange(
          changeNotes(index, [note], []),
          noteKey(index.generation, note.id),
          JSON.stringify(note),
        );
        return {status: 'whole', note};
      }),

    remove: entry =>
      withIndex(index =>
        confirmChange(
          changeNotes(index, [], [entry]),
          noteKey(index.generation, entry.id),
          BLANK,
        ),
      ),

    merge: (notes, onProgress) =>
      withIndex(async index => {
        const inOrder = notes
          .map(note => ({...entryOf(note), note}))
          .sort(byDayThenTime)
          .map(({note}) => note);
        const batches = inBatches(inOrder, NOTES_PER_CALL);
        await index.readPages(index.catalogue);
        const listed = new Map(index.entries.map(entry => [entry.id, entry]));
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
        const all = notes.concat(
          spared.flatMap(read => requireReadable(read) ?? []),
        );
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

    check: () =>
      withIndex(async index => {
        const {setAsideIds, lost} = await mendIndex(
          index,
          await storage.getAllKeys(),
        );
        onLeftOut(lost);
        return setAsideIds;
      }),

    sweep: () => withIndex(() => trySweep()).catch(() => undefined),
  };
}
