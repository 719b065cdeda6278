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

/** Sets fields of the stored settings or draft, each to the JSON text given; undefined removes one. */
export function damageFields(store, slice, fields) {
  const stored = JSON.parse(store.values.get(slice));
  store.values.set(slice, JSON.stringify({...stored, ...fields}));
}

export function dropCatalogueLine(store, line, generation = 1) {
  const key = `g${generation}/catalogue`;
  const lines = JSON.parse(store.values.get(key));
  lines.splice(line, 1);
  store.values.set(key, JSON.stringify(lines));
}

export const ioError = () => Promise.reject(new Error('disk I/O error'));
