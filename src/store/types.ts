import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type {NoteStorage} from '../services/storage';
import type {BackupContents} from '../types/backup';
import type {Device} from '../types/device';
import type {Persistence} from './persistence';
import type {calendarSlice} from './slices/calendar';
import type {diarySlice} from './slices/diary';
import type {draftSlice} from './slices/draft';
import type {noticeSlice} from './slices/notice';
import type {sessionSlice} from './slices/session';
import type {settingsSlice} from './slices/settings';
import type {transferSlice} from './slices/transfer';

export interface DiaryAppState {
  settings: ReturnType<typeof settingsSlice.reducer>;
  draft: ReturnType<typeof draftSlice.reducer>;
  diary: ReturnType<typeof diarySlice.reducer>;
  calendar: ReturnType<typeof calendarSlice.reducer>;
  session: ReturnType<typeof sessionSlice.reducer>;
  transfer: ReturnType<typeof transferSlice.reducer>;
  notice: ReturnType<typeof noticeSlice.reducer>;
}

export interface Services {
  device: Device;
  diary: NoteStorage;
  persistence: Persistence;
  /** The checked file that awaits Merge or Replace: too big for the store. */
  offered: {backup: BackupContents | null};
}

export type Thunk<Result = void> = ThunkAction<
  Result,
  DiaryAppState,
  Services,
  UnknownAction
>;

export type DiaryDispatch = ThunkDispatch<
  DiaryAppState,
  Services,
  UnknownAction
>;

export type DiaryStore = Store<DiaryAppState> & {
  dispatch: DiaryDispatch;
  services: Services;
};
