import {utf8fromString} from '@exodus/bytes/utf8.js';
import {MAX_EXPORT_BYTES, backupEnvelope} from '../rules/backup/backupFile';
import {dayKeyOf} from '../rules/calendar/dates';
import {inBatches} from '../rules/lists';
import type {Moment} from '../types/device';
import type {OnProgress} from '../types/diary';
import type {Files} from '../types/files';
import {KnownError} from './knownError';
import type {NoteStorage} from './storage';
import {NOTES_PER_CALL} from './storage/batches';

export interface WrittenBackup {
  names: string[];
  /** Notes that are damaged or unreadable. */
  leftOut: number;
}

/** Writes the notes of these ids in pieces, as files that are each a whole backup within `maxBytes`. */
export async function writeBackup(
  noteStorage: NoteStorage,
  ids: string[],
  files: Files,
  now: Moment,
  onProgress: OnProgress,
  maxBytes = MAX_EXPORT_BYTES,
): Promise<WrittenBackup> {
  const {head, tail} = backupEnvelope(now.at);
  const stem = `sticky-note-diary-${dayKeyOf(now)}`;
  const unfinished = (part: number): string => `${stem}-${part}.json`;
  const batches = inBatches(ids, NOTES_PER_CALL);
  let part = 1;
  let piece = head;
  let noteBytes = 0;
  let leftOut = 0;
  let cause: unknown = new KnownError('damagedNotes');

  await files.clear();
  for (const [done, batch] of batches.entries()) {
    for (const read of await noteStorage.notes(batch)) {
      if (read.status !== 'whole') {
        leftOut++;
        cause = read.status === 'unreadable' ? read.reason : cause;
        continue;
      }
      const json = JSON.stringify(read.note);
      const bytes = utf8fromString(json).length + ','.length;
      if (
        noteBytes > 0 &&
        head.length + noteBytes + bytes + tail.length > maxBytes
      ) {
        await files.append(unfinished(part++), piece + tail);
        piece = head;
        noteBytes = 0;
      }
      piece += noteBytes > 0 ? `,${json}` : json;
      noteBytes += bytes;
    }
    await files.append(unfinished(part), piece);
    piece = '';
    onProgress((done + 1) / batches.length);
  }
  if (leftOut === ids.length) {
    throw cause;
  }
  await files.append(unfinished(part), piece + tail);

  const names: string[] = [];
  for (let each = 1; each <= part; each++) {
    const name = part > 1 ? `${stem}-${each}-of-${part}.json` : `${stem}.json`;
    await files.rename(unfinished(each), name);
    names.push(name);
  }
  return {names, leftOut};
}
