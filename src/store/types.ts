import type {
  StateFromReducersMapObject,
  Store,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type {NoteStorage} from '../services/storage';
import type {BackupContents} from '../types/backup';
import type {Device} from '../types/device';
import type {Persistence} from './persistence';
import type {reducers} from './slices';

export type DiaryAppState = StateFromReducersMapObject<typeof reducers>;

export interface Services {
  device: Device;
  noteStorage: NoteStorage;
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
