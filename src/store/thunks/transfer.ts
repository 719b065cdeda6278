import {readBackup, summarise} from '../../services/backupReader';
import {writeBackup} from '../../services/backupWriter';
import type {OnProgress} from '../../types/diary';
import {failureOf} from '../failure';
import {noticeShown} from '../slices/notice';
import {transferMoved} from '../slices/transfer';
import type {TransferJob} from '../slices/transfer';
import type {Thunk} from '../types';
import {refreshDiary} from './diary';

const startJob =
  (job: TransferJob): Thunk<OnProgress> =>
  dispatch => {
    let shown = 0;
    dispatch(transferMoved({step: 'working', job, percent: shown}));
    return fraction => {
      const percent = Math.floor(fraction * 100);
      if (percent !== shown) {
        shown = percent;
        dispatch(transferMoved({step: 'working', job, percent}));
      }
    };
  };

export const endTransfer =
  (): Thunk =>
  (dispatch, _getState, {offered}) => {
    offered.backup = null;
    dispatch(transferMoved({step: 'idle'}));
  };

export const exportDiary =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, {device, diary}) => {
    if (getState().transfer.step !== 'idle') {
      return;
    }
    try {
      const onProgress = dispatch(startJob('export'));
      const {names, unreadable} = await writeBackup(
        diary,
        device.files,
        device.readClock(),
        onProgress,
      );
      const {session, settings} = getState();
      // A share sheet that opened over the lock would hand the diary to anyone.
      if (
        session.locked ||
        (session.inBackground && settings.lockType !== 'off')
      ) {
        dispatch(endTransfer());
        dispatch(noticeShown({text: 'export.interrupted'}));
        return;
      }
      await device.files.share(names);
      dispatch(
        names.length > 1 || unreadable > 0
          ? transferMoved({step: 'exported', files: names.length, unreadable})
          : transferMoved({step: 'idle'}),
      );
    } catch (error) {
      dispatch(endTransfer());
      dispatch(noticeShown({text: 'export.failed', failure: failureOf(error)}));
      // A part-written file may be what fills the disk. The next launch tries again.
      await device.files.clear().catch(() => undefined);
    }
  };

export const pickBackup =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, {device, diary, offered}) => {
    if (getState().transfer.step !== 'idle') {
      return;
    }
    dispatch(transferMoved({step: 'picking'}));
    try {
      const file = await device.files.pick();
      const backup =
        file && (await readBackup(file, dispatch(startJob('read'))));
      if (backup === null) {
        dispatch(endTransfer());
      } else if (typeof backup === 'string') {
        dispatch(transferMoved({step: 'refused', refusal: backup}));
      } else {
        offered.backup = backup;
        dispatch(
          transferMoved({
            step: 'summary',
            summary: await summarise(backup, diary),
          }),
        );
      }
    } catch (error) {
      dispatch(
        transferMoved({step: 'failed', job: 'read', failure: failureOf(error)}),
      );
    }
  };

export const importBackup =
  (job: 'merge' | 'replace'): Thunk<Promise<void>> =>
  async (dispatch, _getState, {diary, offered}) => {
    const {backup} = offered;
    if (!backup?.notes.length) {
      return;
    }
    offered.backup = null;
    const onProgress = dispatch(startJob(job));
    const imported =
      job === 'merge'
        ? diary.merge(backup.notes, onProgress)
        : diary
            .replace(backup.notes, backup.damagedIds, onProgress)
            .then(() => backup.notes.length);
    const outcome = await imported.then(
      count => transferMoved({step: 'imported', count}),
      error => transferMoved({step: 'failed', job, failure: failureOf(error)}),
    );
    await dispatch(refreshDiary());
    dispatch(outcome);
  };
