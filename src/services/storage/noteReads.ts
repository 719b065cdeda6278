import type {Overview} from '../../types/diary';
import type {NoteRead} from '../../types/note';
import type {IndexAccess} from './indexAccess';
import {overviewOf} from './overview';

export interface NoteReads {
  /** Once one has had every entry, all later ones do. */
  overview(today: string): Promise<Overview>;
  /** Reads the rest of the index, for the next overview. Other jobs go on meanwhile. */
  loadIndex(): Promise<void>;
  notes(ids: string[]): Promise<NoteRead[]>;
}

export function createNoteReads({withIndex}: IndexAccess): NoteReads {
  let mustBeWhole = false;
  return {
    overview: today =>
      withIndex(async index => {
        await index.readPages(mustBeWhole ? index.catalogue : []);
        const overview = await overviewOf(index, today);
        mustBeWhole ||= index.isWhole();
        return overview;
      }),

    async loadIndex() {
      const opened = await withIndex(async index => index);
      // Outside the queue. What fails here is met again inside it, where a damaged index can be rebuilt.
      await opened.readPages(opened.catalogue).catch(() => undefined);
      await withIndex(index => index.readPages(index.catalogue));
      mustBeWhole = true;
    },

    notes: ids => withIndex(index => index.readNotes(ids)),
  };
}
