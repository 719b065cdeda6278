import type {Refusal} from '../../types/backup';
import {isRecord, parseJson} from '../json';
import {openBackup} from './backupFile';
import {createPunctuationFinder} from './jsonPunctuation';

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
function createValueCount(): (symbol: string) => boolean {
  let nested = 0;
  let inARow = 0;
  let values = 0;
  return function passesLimit(symbol) {
    if (symbol === ',') {
      return ++inARow > MAX_NOTES || ++values > MAX_VALUES;
    }
    if (symbol === '{' || symbol === '[') {
      inARow = 0;
      return ++nested > MAX_NOTES;
    }
    return false;
  };
}

/**
 * Gives `JSON.parse` the notes that each piece completes. On Hermes, a file's
 * whole text and its copies take seven times the file, and one long parse
 * can't be cancelled.
 */
export function createBackupParser(): BackupParser {
  const findPunctuation = createPunctuationFinder();
  const passesLimit = createValueCount();
  const lists: unknown[][] = [];
  /** The file so far, with each list's place in `lists` standing for its entries. */
  let envelope = '';
  let openList: unknown[] | null = null;
  let uncut = '';
  let depth = 0;
  let refusal: Refusal | null = null;

  function addEntries(list: unknown[], text: string, mayBeNone: boolean): void {
    const entries = parseJson(`[${text}]`);
    if (Array.isArray(entries) && (entries.length > 0 || mayBeNone)) {
      entries.forEach(entry => list.push(entry));
    } else {
      refusal = 'notJson';
    }
  }

  function take(piece: string): Refusal | null {
    let from = 0;
    let lastComma = -1;
    function cutAt(at: number): string {
      const text = uncut + piece.slice(from, at);
      uncut = '';
      from = at + 1;
      return text;
    }
    findPunctuation(piece, (symbol, at) => {
      if (refusal || passesLimit(symbol)) {
        refusal ??= 'tooManyEntries';
      } else if (symbol === ',') {
        lastComma = depth === LIST_DEPTH ? at : lastComma;
      } else if (symbol === '{' || symbol === '[') {
        if (++depth === LIST_DEPTH && symbol === '[') {
          envelope += `${cutAt(at)}[${lists.length}`;
          lists.push((openList = []));
        }
      } else if (depth-- === LIST_DEPTH && openList) {
        addEntries(openList, cutAt(at), openList.length === 0);
        envelope += symbol;
        openList = null;
      }
    });
    if (openList && lastComma >= from && !refusal) {
      addEntries(openList, cutAt(lastComma), false);
    }
    uncut += piece.slice(from);
    return refusal;
  }

  function finish(): unknown[] | Refusal {
    const file = openList ? undefined : parseJson(envelope + uncut);
    if (isRecord(file) && Array.isArray(file.notes)) {
      file.notes = lists[file.notes[0]];
    }
    return file === undefined ? 'notJson' : openBackup(file);
  }

  return {take, finish};
}
