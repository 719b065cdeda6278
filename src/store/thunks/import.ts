import {mix} from '../../rules/numbers';
import {readBackup} from '../../services/backupReader';
import {summarise} from '../../services/backupSummary';
import {UnconfirmedWriteError} from '../../services/storage/confirmedWrite';
import type {PickedFile} from '../../types/files';
import {failureOf} from '../failure';
import {transferMoved} from '../slices/transfer';
import type {FailedJob, Transfer} from '../slices/transfer';
import type {Thunk} from '../types';
import {storedNoteIds, syncIndexOrShut} from './noteIndex';
import {endTransfer, startJob} from './transferJob';

/** The rest of a reading's progress is the comparison with the diary. */
const FILE_SHARE = 0.8;

const failed = (job: FailedJob, error: unknown): Transfer => ({
  step: 'failed',
  job,
  failure: failureOf(error),
});

/** Also the Retry, where the diary couldn't be read. */
export const compareWithDiary =
  (): Thunk<Promise<void>> =>
  async (dispatch, _getState, {noteStorage, offered}) => {
    const {onProgress, isCancelled} = dispatch(startJob('read'));
    const onCompared = (share: number): void =>
      onProgress(mix(FILE_SHARE, 1, share));
    try {
      onCompared(0);
      const summary = await summarise(
        offered.backup!,
        noteStorage,
        await dispatch(storedNoteIds()),
        onCompared,
      );
      // It throws if she has cancelled meanwhile.
      onCompared(1);
      dispatch(transferMoved({step: 'summary', summary}));
    } catch (error) {
      if (!isCancelled()) {
        const failure = failureOf(error);
        dispatch(transferMoved({step: 'diaryUnread', job: 'read', failure}));
      }
    }
  };

const offerFile =
  (file: PickedFile): Thunk<Promise<void>> =>
  async (dispatch, _getState, {offered}) => {
    const {onProgress, isCancelled} = dispatch(startJob('read'));
    try {
      const backup = await readBackup(file, read =>
        onProgress(read * FILE_SHARE),
      );
      onProgress(FILE_SHARE);
      if (typeof backup === 'string') {
        dispatch(transferMoved({step: 'refused', refusal: backup}));
      } else {
        offered.backup = backup;
        await dispatch(compareWithDiary());
      }
    } catch (error) {
      if (!isCancelled()) {
        dispatch(transferMoved(failed('read', error)));
      }
    }
  };

export const pickBackup =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, {device}) => {
    if (getState().transfer.step !== 'idle') {
      return;
    }
    dispatch(transferMoved({step: 'picking'}));
    try {
      const file = await device.files.pick();
      await dispatch(file ? offerFile(file) : endTransfer());
    } catch (error) {
      dispatch(transferMoved(failed('read', error)));
    }
  };

export const importBackup =
  (job: 'merge' | 'replace'): Thunk<Promise<void>> =>
  async (dispatch, _getState, {noteStorage, offered}) => {
    const {backup} = offered;
    if (!backup?.notes.length) {
      return;
    }
    offered.backup = null;
    const {onProgress} = dispatch(startJob(job));
    const imported =
      job === 'merge'
        ? noteStorage.merge(backup.notes, onProgress)
        : noteStorage
            .replace(backup.notes, backup.damagedIds, onProgress)
            .then(() => backup.notes.length);
    const outcome = await imported.then(
      (count): Transfer => ({step: 'imported', count}),
      error =>
        failed(
          job === 'replace' && error instanceof UnconfirmedWriteError
            ? 'unconfirmed'
            : job,
          error,
        ),
    );
    await dispatch(syncIndexOrShut());
    dispatch(transferMoved(outcome));
  };
