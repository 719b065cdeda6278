import type {BackupContents, BackupFile, Refusal} from '../../types/backup';
import {isRecord} from '../json';
import {checkNote} from '../note/noteCheck';

const FORMAT = 'jar-diary-backup';
const VERSION = 1;
export const MAX_IMPORT_BYTES = 150_000_000;
export const MAX_EXPORT_BYTES = 50_000_000;

/** The text around a file's notes, which are written in pieces between the two. */
export function backupEnvelope(now: number): {head: string; tail: string} {
  const empty: BackupFile = {
    format: FORMAT,
    version: VERSION,
    exportedAt: new Date(now).toISOString(),
    notes: [],
  };
  const tail = ']}';
  return {head: JSON.stringify(empty).slice(0, -tail.length), tail};
}

/** Why a file that isn't JSON is refused, given how it begins. With its keys reordered, the notes come first. */
export const refusalOfBroken = (opening: string): Refusal =>
  [FORMAT, 'foldSeed'].some(word => opening.includes(`"${word}"`))
    ? 'cutShort'
    : 'notJson';

/** The file's notes, still unchecked, or why the file is no backup. */
export function openBackup(file: unknown): unknown[] | Refusal {
  if (!isRecord(file) || file.format !== FORMAT) {
    return 'otherKind';
  }
  if (typeof file.version === 'number' && file.version > VERSION) {
    return 'newerVersion';
  }
  return file.version === VERSION && Array.isArray(file.notes)
    ? file.notes
    : 'otherKind';
}

/** Sorts a file's notes into valid and skipped, fed a few at a time. */
export function createNoteSorter(): {
  contents: BackupContents;
  take(value: unknown): void;
} {
  const seen = new Set<string>();
  const contents: BackupContents = {
    notes: [],
    damagedIds: new Set(),
    skipped: {},
    repeated: 0,
    shortened: 0,
  };
  function take(value: unknown): void {
    const check = checkNote(value);
    if ('fault' in check) {
      contents.skipped[check.fault] = (contents.skipped[check.fault] ?? 0) + 1;
      if (isRecord(value) && typeof value.id === 'string') {
        contents.damagedIds.add(value.id);
      }
    } else if (seen.has(check.note.id)) {
      contents.repeated++;
    } else {
      seen.add(check.note.id);
      contents.notes.push(check.note);
      contents.shortened += Number(check.shortened);
    }
  }
  return {contents, take};
}
