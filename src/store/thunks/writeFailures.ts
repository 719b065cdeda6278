import {UnconfirmedWriteError} from '../../services/storage/confirmedWrite';
import {failureOf} from '../failure';
import {noticeShown, noticeWithdrawn} from '../slices/notice';
import type {Thunk} from '../types';

type Write = 'keep' | 'delete';

export const withdrawFailure =
  (write: Write): Thunk =>
  dispatch => {
    dispatch(noticeWithdrawn(`${write}.failed`));
    dispatch(noticeWithdrawn(`${write}.unconfirmed`));
  };

/** Says that the write failed, or that it can't be told whether it did. */
export const tellFailure =
  (write: Write, error: unknown): Thunk =>
  dispatch => {
    const outcome =
      error instanceof UnconfirmedWriteError ? 'unconfirmed' : 'failed';
    dispatch(
      noticeShown({text: `${write}.${outcome}`, failure: failureOf(error)}),
    );
  };
