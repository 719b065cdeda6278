import {storedNote} from '../../rules/note/noteCheck';
import type {Note, NoteRead} from '../../types/note';
import {Unreadable} from './readValues';
import type {StoredValue} from './readValues';

/** Takes a deleted note's place, in one transaction with the index, so that a rebuild can't bring it back. */
export const BLANK = '';

export function noteReadOf(value: StoredValue, id: string): NoteRead {
  if (value instanceof Unreadable) {
    return {status: 'unreadable', reason: value.reason};
  }
  if (!value) {
    return {status: value === BLANK ? 'deleted' : 'missing'};
  }
  const note = storedNote(value);
  // One that bears another id is damaged: in a backup it could displace the note of that id.
  return note?.id === id ? {status: 'whole', note} : {status: 'damaged'};
}

export const isAbsent = ({status}: NoteRead): boolean =>
  status === 'missing' || status === 'deleted';

/** The note, if it is whole. It throws for an unreadable one, for work that can't go on without knowing. */
export function requireReadable(read: NoteRead): Note | undefined {
  if (read.status === 'unreadable') {
    throw read.reason;
  }
  return read.status === 'whole' ? read.note : undefined;
}
