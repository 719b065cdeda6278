import type {Refusal} from '../../types/backup';
import {isRecord, parseJson} from '../json';
import {openBackup} from './backupFile';
import {createMarkFinder} from './jsonMarks';

/** A valid note takes over 160 bytes, so no backup of an accepted size has this many. */
export const MAX_NOTES = 1_000_000;
/** A note, its ten fields and one to spare. */
const MAX_VALUES = 12 * MAX_NOTES;
/** The file is at depth 1. */
const LIST_DEPTH = 2;

export interface BackupParser {
  /** Takes the file's next piece. After a refusal there is no need for the rest. */
  take(piece: string): Refusal | null;
  /** The file's notes, still unchecked, or why the file is no backup. */
  finish(): unknown[] | Refusal;
}

/** Millions of tiny values cost far more time and memory than their size suggests. */
function createValueCount(): (mark: string) => boolean {
  let nested = 0;
  let inARow = 0;
  let values = 0;
  return function passesLimit(mark) {
    if (mark === ',') {
      return ++inARow > MAX_NOTES || ++values > MAX_VALUES;
    }
    if (mark === '{' || mark === '[') {
      inARow = 0;
      return ++nested > MAX_NOTES;
    }
    return false;
  };
}

/**
 * Gives `JSON.parse` one note at a time. On Hermes, a file's whole text and the
 * copies made of it take seven times the file, and its parse can't be cancelled.
 */
export function createBackupParser(): BackupParser {
  const findMarks = createMarkFinder();
  const passesLimit = createValueCount();
  const lists: unknown[][] = [];
  /** The file so far, with each list's place in `lists` standing for its entries. */
  let frame = '';
  let openList: unknown[] | null = null;
  let uncut = '';
  let depth = 0;
  let refusal: Refusal | null = null;

  function addEntry(list: unknown[], text: string, isLast: boolean): void {
    const isEmptyList = isLast && list.length === 0 && !/[^ \t\n\r]/.test(text);
    if (!isEmptyList) {
      const entry = parseJson(text);
      list.push(entry);
      refusal = entry === undefined ? 'notJson' : null;
    }
  }

  function take(piece: string): Refusal | null {
    let from = 0;
    function cutAt(at: number): string {
      const text = uncut + piece.slice(from, at);
      uncut = '';
      from = at + 1;
      return text;
    }
    findMarks(piece, (mark, at) => {
      refusal ??= passesLimit(mark) ? 'tooManyEntries' : null;
      if (refusal) {
        return;
      }
      if (mark === '{' || mark === '[') {
        if (++depth === LIST_DEPTH && mark === '[') {
          frame += `${cutAt(at)}[${lists.length}`;
          lists.push((openList = []));
        }
        return;
      }
      const closes = mark !== ',';
      if (openList && depth === LIST_DEPTH) {
        addEntry(openList, cutAt(at), closes);
        if (closes) {
          frame += mark;
          openList = null;
        }
      }
      depth -= Number(closes);
    });
    uncut += piece.slice(from);
    return refusal;
  }

  function finish(): unknown[] | Refusal {
    const file = openList ? undefined : parseJson(frame + uncut);
    if (isRecord(file) && Array.isArray(file.notes)) {
      file.notes = lists[file.notes[0]];
    }
    return file === undefined ? 'notJson' : openBackup(file);
  }

  return {take, finish};
}
