import {nanoid} from '@reduxjs/toolkit';
import type {OnProgress} from '../../types/diary';
import {transferMoved} from '../slices/transfer';
import type {TransferJob} from '../slices/transfer';
import type {Thunk} from '../types';

interface RunningJob {
  /** Throws once the job is cancelled, which stops the work that reports to it. */
  onProgress: OnProgress;
  isCancelled(): boolean;
}

/** Shows a job's progress. The job is cancelled when the transfer moves on without it. */
export const startJob =
  (job: TransferJob): Thunk<RunningJob> =>
  (dispatch, getState) => {
    const run = nanoid();
    let shown = 0;
    dispatch(transferMoved({step: 'working', job, run, percent: shown}));

    function isCancelled(): boolean {
      const {transfer} = getState();
      return transfer.step !== 'working' || transfer.run !== run;
    }
    function onProgress(fraction: number): void {
      if (isCancelled()) {
        throw new Error('Cancelled');
      }
      const percent = Math.floor(fraction * 100);
      if (percent !== shown) {
        shown = percent;
        dispatch(transferMoved({step: 'working', job, run, percent}));
      }
    }
    return {onProgress, isCancelled};
  };

export const endTransfer =
  (): Thunk =>
  (dispatch, _getState, {offered}) => {
    offered.backup = null;
    dispatch(transferMoved({step: 'idle'}));
  };
