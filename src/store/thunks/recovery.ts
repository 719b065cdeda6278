import type {Wait} from '../../services/storage/checkIndex';
import type {Thunk} from '../types';
import {refreshDiary} from './diary';

/** In milliseconds. A write is the user's doing, so the screen is left alone for a while after it. */
const IDLE_WAITS = {slice: 25, restart: 4000};

const waitForIdle: Wait = before =>
  new Promise(resolve => setTimeout(resolve, IDLE_WAITS[before]));

const checkDiary =
  (wait?: Wait): Thunk<Promise<string[]>> =>
  async (dispatch, _getState, {diary}) => {
    const {hasChanged, setAsideIds} = await diary.check(wait);
    if (hasChanged) {
      await dispatch(refreshDiary());
    }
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
    await dispatch(checkDiary(waitForIdle)).catch(() => undefined);
  };
