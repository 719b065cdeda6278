import {dayStart} from '../../rules/calendar/readingOrder';
import {drawOrder, withRecent} from '../../rules/jar/rediscover';
import {requireReadable} from '../../services/storage/noteStatus';
import type {IndexEntry} from '../../types/diary';
import type {Note, NoteRead} from '../../types/note';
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

/** Where so many in a row are damaged or unreadable, trying the rest would only keep her waiting. */
const MOST_DRAWS = 100;

/** A random note from before today, other than the one on screen. Null when none is whole. */
export const drawOldNote =
  (shownId?: string): Thunk<Promise<Note | null>> =>
  async (dispatch, getState, {noteStorage}) => {
    const {entries = [], today} = getState().index;
    const recentIds = getState().settings.lastRediscoveredIds;
    const poolSize = dayStart(entries, today);
    const passedOver: NoteRead[] = [];
    for (const id of drawOrder(entries, poolSize, recentIds, Math.random)) {
      const [read] = id === shownId ? [] : await noteStorage.notes([id]);
      if (read?.status === 'whole') {
        const lastRediscoveredIds = withRecent(recentIds, id);
        dispatch(settingsChanged({lastRediscoveredIds}));
        return read.note;
      }
      if (read && passedOver.push(read) === MOST_DRAWS) {
        break;
      }
    }
    // One that can't be read is a failure, and not a lack of notes.
    passedOver.forEach(requireReadable);
    return null;
  };
