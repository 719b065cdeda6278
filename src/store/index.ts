import {configureStore} from '@reduxjs/toolkit';
import {createNoteStorage} from '../services/storage';
import type {Device} from '../types/device';
import {createPersistence} from './persistence';
import {reducers} from './slices';
import {noticeShown} from './slices/notice';
import type {DiaryStore, Services} from './types';

export function createDiaryStore(device: Device): DiaryStore {
  const persistence = createPersistence(device.storage);
  const services: Services = {
    device,
    persistence,
    noteStorage: createNoteStorage(device.storage, count => {
      if (count > 0) {
        store.dispatch(noticeShown({text: 'index.leftOut', count}));
      }
    }),
    offered: {backup: null},
  };
  const reducer = {
    ...reducers,
    settings: persistence.wrap('settings', reducers.settings),
    draft: persistence.wrap('draft', reducers.draft),
  };
  const store = configureStore({
    reducer,
    devTools: false,
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: services},
        // Both checks would walk every entry of the index, and every point of the drawing, on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return Object.assign(store, {services});
}
