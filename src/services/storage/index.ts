import type {KeyValueStore} from '../../types/device';
import type {OnLeftOut} from '../../types/diary';
import {createIndexAccess} from './indexAccess';
import {createNoteReads} from './noteReads';
import type {NoteReads} from './noteReads';
import {createNoteWrites} from './noteWrites';
import type {NoteWrites} from './noteWrites';

export type NoteStorage = NoteReads & NoteWrites;

export function createNoteStorage(
  storage: KeyValueStore,
  onLeftOut: OnLeftOut,
): NoteStorage {
  const access = createIndexAccess(storage, onLeftOut);
  return {...createNoteReads(access), ...createNoteWrites(access)};
}
