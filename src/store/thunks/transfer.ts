import {AppState} from 'react-native';
import {readBackup} from '../../services/backupReader';
import {summarise} from '../../services/backupSummary';
import {writeBackup} from '../../services/backupWriter';
import {UnconfirmedWriteError} from '../../services/storage/confirmedWrite';
import type {PickedFile} from '../../types/files';
import {failureOf} from '../failure';
import {noticeShown, noticeWithdrawn} from '../slices/notice';
import {transferMoved} from '../slices/transfer';
import type {FailedJob, Transfer} from '../slices/transfer';
import type {Thunk} from '../types';
import {checkIndex, syncIndexOrShut} from './noteIndex';
import {startJob} from './transferJob';

/** The rest of a reading's progress is the comparison with the diary. */
const FILE_SHARE = 0.8;

const failed = (job: FailedJob, error: unknown): Transfer => ({
  step: 'failed',
  job,
  failure: failureOf(error),
});

const nextReturn = (): Promise<void> =>
  new Promise(resolve => {
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });

/** Of every stored note, in reading order and with the damaged ones that have no place in it last. */
const storedNoteIds =
  (): Thunk<Promise<string[]>> =>
  async (dispatch, getState, {noteStorage}) => {
    await noteStorage.loadIndex();
    const setAsideIds = await dispatch(checkIndex());
    const listedIds = getState().index.entries!.map(({id}) => id);
    return listedIds.concat(setAsideIds);
  };

export const endTransfer =
  (): Thunk =>
  (dispatch, _getState, {offered}) => {
    offered.backup = null;
    dispatch(transferMoved({step: 'idle'}));
  };

export const exportDiary =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, {device, noteStorage}) => {
    if (getState().transfer.step !== 'idle') {
      return;
    }
    try {
      const {onProgress} = dispatch(startJob('export'));
      const {names, leftOut} = await writeBackup(
        noteStorage,
        await dispatch(storedNoteIds()),
        device.files,
        device.readClock(),
        onProgress,
      );
      dispatch(noticeWithdrawn('export.failed'));
      const {session, settings} = getState();
      // A share sheet that opened over the lock would hand the diary to anyone.
      if (
        session.locked ||
        (session.inBackground && settings.lockType !== 'off')
      ) {
        dispatch(transferMoved({step: 'interrupted'}));
      } else {
        // Android drops a share sheet that is opened from the background.
        if (session.inBackground) {
          await nextReturn();
        }
        await device.files.share(names);
        dispatch(
          names.length > 1 || leftOut > 0
            ? transferMoved({step: 'exported', files: names.length, leftOut})
            : transferMoved({step: 'idle'}),
        );
        return;
      }
    } catch (error) {
      dispatch(endTransfer());
      dispatch(noticeShown({text: 'export.failed', failure: failureOf(error)}));
    }
    // The files were never shared, and may be what fills the disk. The next launch tries again.
    await device.files.clear().catch(() => undefined);
  };

const offerFile =
  (file: PickedFile): Thunk<Promise<void>> =>
  async (dispatch, _getState, {noteStorage, offered}) => {
    const {onProgress, isCancelled} = dispatch(startJob('read'));
    try {
      const backup = await readBackup(file, read =>
        onProgress(read * FILE_SHARE),
      );
      onProgress(FILE_SHARE);
      if (typeof backup === 'string') {
        dispatch(transferMoved({step: 'refused', refusal: backup}));
        return;
      }
      const ids = await dispatch(storedNoteIds());
      const summary = await summarise(backup, noteStorage, ids, compared =>
        onProgress(FILE_SHARE + compared * (1 - FILE_SHARE)),
      );
      if (!isCancelled()) {
        offered.backup = backup;
        dispatch(transferMoved({step: 'summary', summary}));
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
