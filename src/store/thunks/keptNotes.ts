import {withRecent} from '../../rules/jar/rediscover';
import type {IndexEntry} from '../../types/diary';
import {draftChanged} from '../slices/draft';
import {settingsChanged} from '../slices/settings';
import type {Thunk} from '../types';
import {syncIndexOrShut} from './noteIndex';
import {trySaving} from './saving';
import {tellFailure, withdrawFailure} from './writeFailures';

/** True when the note has gone. */
export const deleteNote =
  (entry: IndexEntry): Thunk<Promise<boolean>> =>
  async (dispatch, getState, {device, noteStorage}) => {
    // A launch drops a draft that bears a deleted note's id.
    if (getState().draft.noteId === entry.id) {
      dispatch(draftChanged({noteId: device.cryptography.randomUuid()}));
      await dispatch(trySaving('draft'));
    }
    try {
      await noteStorage.remove(entry);
      dispatch(withdrawFailure('delete'));
      return true;
    } catch (error) {
      dispatch(tellFailure('delete', error));
      return false;
    } finally {
      await dispatch(syncIndexOrShut());
    }
  };

export const rememberRediscovered =
  (id: string): Thunk =>
  (dispatch, getState) => {
    const recentIds = getState().settings.lastRediscoveredIds;
    dispatch(settingsChanged({lastRediscoveredIds: withRecent(recentIds, id)}));
  };
