import {tallyOf} from '../rules/calendar/dayIndex';
import type {BackupContents, ImportSummary} from '../types/backup';
import type {OnProgress} from '../types/diary';
import type {NoteStorage} from './storage';
import {NOTES_PER_CALL, inBatches} from './storage/batches';

/** What the file would do to the diary. A note that storage has damaged is new, as Merge mends it. */
export async function summarise(
  {notes, damagedIds, skipped, repeated, shortened}: BackupContents,
  diary: NoteStorage,
  onProgress: OnProgress,
): Promise<ImportSummary> {
  const inFile = new Set(notes.map(note => note.id));
  const ids = (await diary.allEntries()).map(entry => entry.id);
  const batches = inBatches(
    ids.filter(id => inFile.has(id)),
    NOTES_PER_CALL,
  );
  let alreadyHere = 0;
  for (const [done, batch] of batches.entries()) {
    alreadyHere += (await diary.notes(batch)).filter(Boolean).length;
    onProgress((done + 1) / batches.length);
  }
  return {
    tally: tallyOf(notes),
    alreadyHere,
    notInFile: ids.filter(id => !inFile.has(id) && !damagedIds.has(id)).length,
    skipped,
    repeated,
    shortened,
  };
}
