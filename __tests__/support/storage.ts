import {createQueue} from '../../src/services/queue';
import {createNoteStorage} from '../../src/services/storage';

export const ignore = () => {};

/** The note storage as a newly started app would open it. */
export const diaryOn = store =>
  createNoteStorage(store.connect(), createQueue());

export const byId = notes => [...notes].sort((a, b) => (a.id < b.id ? -1 : 1));

export async function notesIn(diary) {
  const entries = await diary.allEntries();
  return byId(await diary.notes(entries.map(entry => entry.id)));
}
