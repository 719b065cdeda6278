import {failureOf} from '../failure';
import type {PersistedSlice} from '../persistence';
import {noticeShown} from '../slices/notice';
import type {Thunk} from '../types';

export const reportUnsaved =
  (slice: PersistedSlice, error: unknown): Thunk =>
  (dispatch, getState) => {
    // With no draft open, there is nothing of the user's to lose.
    if (slice === 'settings' || getState().draft.noteId !== null) {
      dispatch(
        noticeShown({text: `unsaved.${slice}`, failure: failureOf(error)}),
      );
    }
  };

/** Saves now, and resolves either way. A first failure reaches the screen by `reportUnsaved`. */
export const trySaving =
  (slice: PersistedSlice): Thunk<Promise<void>> =>
  (_dispatch, _getState, {persistence}) =>
    persistence.flush(slice).catch(() => undefined);
