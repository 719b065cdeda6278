import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {ImportSummary, Refusal} from '../../types/backup';
import type {Failure} from '../../types/failure';

export type TransferJob = 'export' | 'read' | 'merge' | 'replace';

/** The job that failed, or a Replace of which it can't be told whether it did. */
export type FailedJob = Exclude<TransferJob, 'export'> | 'unconfirmed';

/** Where an export or import stands. It is here, not in a screen, so that it outlasts the lock. */
export type Transfer =
  | {step: 'idle' | 'picking' | 'interrupted'}
  | {step: 'working'; job: TransferJob; run: string; percent: number}
  | {step: 'exported'; files: number; leftOut: number}
  | {step: 'refused'; refusal: Refusal}
  | {step: 'summary' | 'confirmReplace'; summary: ImportSummary}
  | {step: 'imported'; count: number}
  | {step: 'diaryUnread'; job: 'export' | 'read'; failure: Failure}
  | {step: 'failed'; job: FailedJob; failure: Failure};

export const transferSlice = createSlice({
  name: 'transfer',
  initialState: {step: 'idle'} as Transfer,
  reducers: {
    transferMoved: (_, {payload}: PayloadAction<Transfer>) => payload,
  },
});

export const {transferMoved} = transferSlice.actions;
