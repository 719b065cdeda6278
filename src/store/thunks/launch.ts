import type {Store} from '@reduxjs/toolkit';
import {failureOf} from '../failure';
import {noticeShown} from '../slices/notice';
import {sessionChanged} from '../slices/session';
import type {Thunk} from '../types';
import {readDiary} from './diary';
import {dropKeptDraft} from './draft';
import {reportUnsaved} from './saving';

/** Also the Retry of the error screen. Nothing is saved until everything has been read. */
export const openDiary =
  (store: Store): Thunk<Promise<void>> =>
  async (dispatch, getState, {device, diary, persistence}) => {
    dispatch(sessionChanged({phase: 'loading', failure: null}));
    try {
      await device.claimStorage(() =>
        dispatch(sessionChanged({phase: 'openElsewhere'})),
      );
      const {draftWasDamaged} = await persistence.load();
      await dispatch(readDiary());
      await persistence.start(store, (slice, error) =>
        dispatch(reportUnsaved(slice, error)),
      );
      await dispatch(dropKeptDraft());
      if (draftWasDamaged) {
        dispatch(noticeShown({text: 'editor.draftDamaged'}));
      }
      const locked = getState().settings.lockType !== 'off';
      dispatch(sessionChanged({phase: 'ready', locked}));
      diary.tidy();
      // The last export's receiver has had time to read it. A failure leaves it to the next launch.
      device.files.clear().catch(() => undefined);
    } catch (error) {
      dispatch(sessionChanged({failure: failureOf(error)}));
    }
  };
