import {tallyOf} from '../rules/calendar/dayIndex';
import {isSameNote} from '../rules/note/note';
import {inBatches} from '../rules/lists';
import type {BackupContents, ImportSummary} from '../types/backup';
import type {OnProgress} from '../types/diary';
import type {NoteStorage} from './storage';
import {NOTES_PER_CALL} from './storage/batches';

/** What the file would do to the diary, whose notes have these ids. A note that is damaged or unreadable is new, as Merge mends it. */
export async function summarise(
  {notes, damagedIds, skipped, repeated, shortened}: BackupContents,
  noteStorage: NoteStorage,
  ids: string[],
  onProgress: OnProgress,
): Promise<ImportSummary> {
  const inFile = new Map(notes.map(note => [note.id, note]));
  const batches = inBatches(
    ids.filter(id => inFile.has(id)),
    NOTES_PER_CALL,
  );
  let alreadyHere = 0;
  let overwritten = 0;
  const notInFile = ids.filter(
    id => !inFile.has(id) && !damagedIds.has(id),
  ).length;
  for (const [done, batch] of batches.entries()) {
    for (const read of await noteStorage.notes(batch)) {
      const isWhole = read.status === 'whole';
      alreadyHere += Number(isWhole);
      overwritten += Number(
        !isWhole || !isSameNote(read.note, inFile.get(read.note.id)!),
      );
    }
    onProgress((done + 1) / batches.length);
  }
  return {
    tally: tallyOf(notes),
    alreadyHere,
    notInFile,
    overwritten,
    skipped,
    repeated,
    shortened,
  };
}
