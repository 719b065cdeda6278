import {dayKeyOf} from '../../rules/calendar/dates';
import type {Note} from '../../types/note';
import {failureOf} from '../failure';
import {noteKept} from '../slices/fold';
import {indexChanged} from '../slices/noteIndex';
import {sessionChanged} from '../slices/session';
import type {Thunk} from '../types';
import {followToday, showToday} from './calendar';

/** Copies storage's index into the store. An arrival comes in the same render, or the jar would show it before its fold. */
export const syncIndex =
  (arrival?: Note): Thunk<Promise<void>> =>
  async (dispatch, getState, {device, noteStorage}) => {
    const overview = await noteStorage.overview(dayKeyOf(device.readClock()));
    if (arrival) {
      dispatch(showToday());
      dispatch(noteKept(arrival));
    } else if (overview.today !== getState().index.today) {
      dispatch(followToday());
    }
    dispatch(indexChanged(overview));
  };

/** A diary that can't be read gives way to the error screen; it never shows as empty or stale. */
export const syncIndexOrShut =
  (arrival?: Note): Thunk<Promise<void>> =>
  dispatch =>
    dispatch(syncIndex(arrival)).catch(error => {
      dispatch(sessionChanged({failure: failureOf(error)}));
    });

/** Mends the index from the stored notes. Gives the ids of those that it can't list. */
const checkIndex =
  (): Thunk<Promise<string[]>> =>
  async (dispatch, _getState, {noteStorage}) => {
    const setAsideIds = await noteStorage.check();
    await dispatch(syncIndex());
    return setAsideIds;
  };

/** Loads what the jar did without, then checks it all. Also the Retry of a failed load. */
export const completeIndex =
  (): Thunk<Promise<void>> =>
  async (dispatch, _getState, {noteStorage}) => {
    dispatch(sessionChanged({indexFailure: null}));
    try {
      await noteStorage.loadIndex();
      await dispatch(syncIndex());
    } catch (error) {
      dispatch(sessionChanged({indexFailure: failureOf(error)}));
      return;
    }
    await noteStorage.sweep();
    // The user asked for nothing, so a failure isn't shown. The next launch, Export or Import checks again.
    await dispatch(checkIndex()).catch(() => undefined);
  };

/** Of every stored note, in reading order and with the damaged ones that have no place in it last. */
export const storedNoteIds =
  (): Thunk<Promise<string[]>> =>
  async (dispatch, getState, {noteStorage}) => {
    await noteStorage.loadIndex();
    const setAsideIds = await dispatch(checkIndex());
    const listedIds = getState().index.entries!.map(({id}) => id);
    return listedIds.concat(setAsideIds);
  };
