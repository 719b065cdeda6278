import {
  MAX_IMPORT_BYTES,
  backupText,
  createNoteSorter,
  openBackup,
} from '../rules/backup/backupFile';
import {tallyOf} from '../rules/calendar/dayIndex';
import type {BackupContents, ImportSummary, Refusal} from '../types/backup';
import type {OnProgress} from '../types/diary';
import type {PickedFile} from '../types/files';
import type {NoteStorage} from './storage';

const READING_SHARE = 0.3;
/** How long checking may hold the thread before the screen gets a turn, in milliseconds. */
const LONGEST_TURN = 50;

async function openFile(
  file: PickedFile,
  onProgress: OnProgress,
): Promise<unknown[] | Refusal> {
  try {
    // In two steps, so that the bytes can be freed before the text is parsed.
    return file.size > MAX_IMPORT_BYTES
      ? 'tooLarge'
      : openBackup(await file.read(onProgress).then(backupText));
  } finally {
    await file.release();
  }
}

export async function readBackup(
  file: PickedFile,
  onProgress: OnProgress,
): Promise<BackupContents | Refusal> {
  const values = await openFile(file, read => onProgress(read * READING_SHARE));
  if (!Array.isArray(values)) {
    return values;
  }
  const sorter = createNoteSorter();
  let turnEnds = 0;
  for (let i = 0; i < values.length; i++) {
    if (performance.now() >= turnEnds) {
      onProgress(READING_SHARE + ((1 - READING_SHARE) * i) / values.length);
      await new Promise<void>(resolve => setTimeout(resolve));
      turnEnds = performance.now() + LONGEST_TURN;
    }
    sorter.take(values[i]);
  }
  return sorter.contents;
}

export async function summarise(
  {notes, damagedIds, skipped, repeated, shortened}: BackupContents,
  diary: NoteStorage,
): Promise<ImportSummary> {
  const inFile = new Set(notes.map(note => note.id));
  const entries = await diary.allEntries();
  const others = entries.filter(({id}) => !inFile.has(id));
  return {
    tally: tallyOf(notes),
    alreadyHere: entries.length - others.length,
    notInFile: others.filter(({id}) => !damagedIds.has(id)).length,
    skipped,
    repeated,
    shortened,
  };
}
