import type {KeyValueStore} from '../../types/device';
import type {Queue} from '../queue';
import {createIndexAccess} from './indexAccess';
import {createNoteReads} from './noteReads';
import type {NoteReads} from './noteReads';
import {createNoteWrites} from './noteWrites';
import type {NoteWrites} from './noteWrites';

export type NoteStorage = NoteReads & NoteWrites;

export function createNoteStorage(
  storage: KeyValueStore,
  queue: Queue,
): NoteStorage {
  const access = createIndexAccess(storage, queue);
  return {...createNoteReads(access), ...createNoteWrites(access)};
}
