import {AppState} from 'react-native';
import {writeBackup} from '../../services/backupWriter';
import {failureOf} from '../failure';
import {noticeShown, noticeWithdrawn} from '../slices/notice';
import {transferMoved} from '../slices/transfer';
import type {Thunk} from '../types';
import {storedNoteIds} from './noteIndex';
import {endTransfer, startJob} from './transferJob';

const nextReturn = (): Promise<void> =>
  new Promise(resolve => {
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });

export const exportDiary =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, {device, noteStorage}) => {
    if (!['idle', 'diaryUnread'].includes(getState().transfer.step)) {
      return;
    }
    let ids: string[] | undefined;
    try {
      const {onProgress} = dispatch(startJob('export'));
      ids = await dispatch(storedNoteIds());
      const {names, leftOut} = await writeBackup(
        noteStorage,
        ids,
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
      const failure = failureOf(error);
      if (ids) {
        dispatch(endTransfer());
        dispatch(noticeShown({text: 'export.failed', failure}));
      } else {
        dispatch(transferMoved({step: 'diaryUnread', job: 'export', failure}));
      }
    }
    // The files were never shared, and may be what fills the disk. The next launch tries again.
    await device.files.clear().catch(() => undefined);
  };
