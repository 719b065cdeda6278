import type {Thunk} from '../types';
import {refreshDiary} from './diary';

/** Lists every stored note that the index has lost. Rejects if the diary can't be read. */
export const recoverNotes =
  (): Thunk<Promise<void>> =>
  async (dispatch, _getState, {diary}) => {
    if (await diary.recover()) {
      await dispatch(refreshDiary());
    }
  };

/** The diary's upkeep, which costs little unless something is amiss. */
export const tidyDiary =
  (): Thunk<Promise<void>> =>
  async (dispatch, _getState, {diary}) => {
    try {
      if (await diary.mayHaveLostNotes()) {
        await dispatch(recoverNotes());
      }
      await diary.tidy();
    } catch {
      // Nobody asked for this read. The next launch, Export or Import looks again.
    }
  };
