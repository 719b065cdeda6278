import type {Thunk} from '../types';
import {refreshDiary} from './diary';

const checkDiary =
  (): Thunk<Promise<string[]>> =>
  async (dispatch, _getState, {diary}) => {
    const setAsideIds = await diary.check();
    await dispatch(refreshDiary());
    return setAsideIds;
  };

/** Of every stored note, in reading order and with the damaged ones that have no place in it last. */
export const storedNoteIds =
  (): Thunk<Promise<string[]>> =>
  async (dispatch, _getState, {diary}) => {
    const setAsideIds = await dispatch(checkDiary());
    return (await diary.allEntries()).map(({id}) => id).concat(setAsideIds);
  };

/** The upkeep after a launch. */
export const tidyDiary =
  (): Thunk<Promise<void>> =>
  async (dispatch, _getState, {diary}) => {
    await diary.tidy();
    // The user asked for nothing, so a failure isn't shown. The next launch, Export or Import checks again.
    await dispatch(checkDiary()).catch(() => undefined);
  };
