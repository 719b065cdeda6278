import {createNoteStorage} from '../../src/services/storage';

export const ignore = () => {};

/** The note storage as a newly started app would open it. */
export const diaryOn = store => createNoteStorage(store.connect(), ignore);

export const byId = notes => [...notes].sort((a, b) => (a.id < b.id ? -1 : 1));

export async function entriesIn(diary) {
  await diary.loadIndex();
  return (await diary.overview('')).entries;
}

export const idsIn = async diary => (await entriesIn(diary)).map(({id}) => id);

export const notesIn = async diary =>
  byId((await diary.notes(await idsIn(diary))).map(read => read.note ?? read));

export function editStored(store, key, edit) {
  store.values.set(
    key,
    JSON.stringify(edit(JSON.parse(store.values.get(key)))),
  );
}

/** Sets fields of the stored settings or draft, each to the JSON text given; undefined removes one. */
export function damageFields(store, slice, fields) {
  const stored = JSON.parse(store.values.get(slice));
  store.values.set(slice, JSON.stringify({...stored, ...fields}));
}

export const dropCatalogueLine = (store, line) =>
  editStored(store, 'g1/catalogue', lines =>
    lines.filter(each => each !== lines.at(line)),
  );

export const ioError = () => Promise.reject(new Error('disk I/O error'));

/** The next change of the notes lands but reports failure, and can't be read back. */
export function leaveNextChangeUnconfirmed(store) {
  store.onWrite = keys => {
    if (keys.includes('root')) {
      store.onWrite = null;
      store.breakWrite(0, 'fails though written');
      store.onRead = () => {
        store.onRead = null;
        return ioError();
      };
    }
  };
}
