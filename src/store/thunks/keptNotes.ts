import {dayStart} from '../../rules/calendar/readingOrder';
import {drawOrder, withRecent} from '../../rules/jar/rediscover';
import type {IndexEntry} from '../../types/diary';
import type {Note} from '../../types/note';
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

/** A random note from before today, other than the one on screen. Null when there is none. */
export const drawOldNote =
  (shownId?: string): Thunk<Promise<Note | null>> =>
  async (dispatch, getState, {noteStorage}) => {
    const {entries = [], today} = getState().index;
    const recentIds = getState().settings.lastRediscoveredIds;
    const poolSize = dayStart(entries, today);
    for (const id of drawOrder(entries, poolSize, recentIds, Math.random)) {
      const [note] = id === shownId ? [] : await noteStorage.notes([id]);
      if (note) {
        const lastRediscoveredIds = withRecent(recentIds, id);
        dispatch(settingsChanged({lastRediscoveredIds}));
        return note;
      }
    }
    return null;
  };
