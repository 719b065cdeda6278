import {dayKeyOf} from '../../rules/calendar/dates';
import {withRecent} from '../../rules/jar/rediscover';
import type {IndexEntry} from '../../types/diary';
import type {Note} from '../../types/note';
import {failureOf} from '../failure';
import {diaryRead} from '../slices/diary';
import {draftChanged} from '../slices/draft';
import {sessionChanged} from '../slices/session';
import {settingsChanged} from '../slices/settings';
import type {Thunk} from '../types';
import {followToday, showToday} from './calendar';
import {trySaving} from './saving';
import {tellFailure, withdrawFailure} from './writeFailures';

export const readDiary =
  (arrival: Note | null = null): Thunk<Promise<void>> =>
  async (dispatch, getState, {device, diary}) => {
    const today = dayKeyOf(device.readClock());
    const overview = await diary.overview(today);
    if (arrival) {
      dispatch(showToday());
    } else if (today !== getState().diary.today) {
      dispatch(followToday());
    }
    dispatch(diaryRead({...overview, today, arrival}));
  };

/** A diary that can't be read gives way to the error screen; it never shows as empty or stale. */
export const refreshDiary =
  (arrival?: Note): Thunk<Promise<void>> =>
  dispatch =>
    dispatch(readDiary(arrival)).catch(error => {
      dispatch(sessionChanged({failure: failureOf(error)}));
    });

/** True when the note has gone. */
export const deleteNote =
  (entry: IndexEntry): Thunk<Promise<boolean>> =>
  async (dispatch, getState, {device, diary}) => {
    // A launch drops a draft that bears a deleted note's id.
    if (getState().draft.noteId === entry.id) {
      dispatch(draftChanged({noteId: device.cryptography.randomUuid()}));
      await dispatch(trySaving('draft'));
    }
    try {
      await diary.remove(entry);
      dispatch(withdrawFailure('delete'));
      return true;
    } catch (error) {
      dispatch(tellFailure('delete', error));
      return false;
    } finally {
      await dispatch(refreshDiary());
    }
  };

export const rememberRediscovered =
  (id: string): Thunk =>
  (dispatch, getState) => {
    const recentIds = getState().settings.lastRediscoveredIds;
    dispatch(settingsChanged({lastRediscoveredIds: withRecent(recentIds, id)}));
  };
