import {configureStore} from '@reduxjs/toolkit';
import {createQueue} from '../services/queue';
import {createNoteStorage} from '../services/storage';
import type {Device} from '../types/device';
import {createPersistence} from './persistence';
import {calendarSlice} from './slices/calendar';
import {diarySlice} from './slices/diary';
import {draftSlice} from './slices/draft';
import {noticeSlice} from './slices/notice';
import {sessionSlice} from './slices/session';
import {settingsSlice} from './slices/settings';
import {transferSlice} from './slices/transfer';
import type {DiaryStore, Services} from './types';

export function createDiaryStore(device: Device): DiaryStore {
  const persistence = createPersistence(device.storage);
  const services: Services = {
    device,
    persistence,
    diary: createNoteStorage(device.storage, createQueue()),
    offered: {backup: null},
  };
  const reducer = {
    settings: persistence.wrap('settings', settingsSlice.reducer),
    draft: persistence.wrap('draft', draftSlice.reducer),
    diary: diarySlice.reducer,
    calendar: calendarSlice.reducer,
    session: sessionSlice.reducer,
    transfer: transferSlice.reducer,
    notice: noticeSlice.reducer,
  };
  const store = configureStore({
    reducer,
    devTools: false,
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: services},
        // Both checks would walk every point of the drawing on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return Object.assign(store, {services});
}
