import {TextDecoder} from '@exodus/bytes/encoding-lite.js';
import {
  MAX_IMPORT_BYTES,
  createNoteSorter,
  refusalOfBroken,
} from '../rules/backup/backupFile';
import {createBackupParser} from '../rules/backup/backupParser';
import type {BackupContents, Refusal} from '../types/backup';
import type {OnProgress} from '../types/diary';
import type {PickedFile} from '../types/files';

export const PIECE_BYTES = 256 * 1024;
const READING_SHARE = 0.5;
/** How long checking may hold the thread before the screen gets a turn, in milliseconds. */
const LONGEST_TURN = 50;

async function openFile(
  file: PickedFile,
  onProgress: OnProgress,
): Promise<unknown[] | Refusal> {
  const decoder = new TextDecoder('utf-8', {fatal: true});
  const parser = createBackupParser();
  let opening = '';
  for (let read = 0; Math.max(read, file.size) <= MAX_IMPORT_BYTES; ) {
    const bytes = await file.read(read, PIECE_BYTES);
    let piece: string;
    try {
      piece = decoder.decode(bytes, {stream: bytes.length > 0});
    } catch {
      return refusalOfBroken(opening);
    }
    opening += read < PIECE_BYTES ? piece : '';
    const outcome = bytes.length > 0 ? parser.take(piece) : parser.finish();
    if (outcome) {
      return outcome === 'notJson' ? refusalOfBroken(opening) : outcome;
    }
    read += bytes.length;
    onProgress(read / Math.max(read, file.size));
  }
  return 'tooLarge';
}

/** `onProgress` may throw to stop the reading. */
export async function readBackup(
  file: PickedFile,
  onProgress: OnProgress,
): Promise<BackupContents | Refusal> {
  const values = await openFile(file, read =>
    onProgress(read * READING_SHARE),
  ).finally(() => file.release());
  if (!Array.isArray(values)) {
    return values;
  }
  const sorter = createNoteSorter();
  let turnEnds = 0;
  for (let i = 0; i < values.length; i++) {
    if (performance.now() >= turnEnds) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      onProgress(READING_SHARE + ((1 - READING_SHARE) * i) / values.length);
      turnEnds = performance.now() + LONGEST_TURN;
    }
    sorter.take(values[i]);
  }
  return sorter.contents;
}
