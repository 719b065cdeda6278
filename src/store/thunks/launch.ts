import type {Store} from '@reduxjs/toolkit';
import {failureOf} from '../failure';
import {noticeShown} from '../slices/notice';
import {sessionChanged} from '../slices/session';
import {settingsChanged} from '../slices/settings';
import type {Thunk} from '../types';
import {dropKeptDraft} from './keep';
import {completeIndex, syncIndex} from './noteIndex';
import {createSaveListener} from './saving';

/** Milliseconds from the first frame, which only measures the room for the jar. */
const JAR_PAINTED_AFTER = 100;

/** For the screens that show in place of a diary that hasn't opened. */
const speakChosenLanguage =
  (): Thunk<Promise<void>> =>
  async (dispatch, _getState, {persistence}) => {
    const language = await persistence.peekLanguage();
    if (language) {
      dispatch(settingsChanged({language}));
    }
  };

/** Also the Retry of the error screen. Nothing is saved until everything has been read. */
export const openDiary =
  (store: Store): Thunk<Promise<void>> =>
  async (dispatch, getState, {device, persistence}) => {
    dispatch(sessionChanged({phase: 'loading', failure: null}));
    try {
      await device.claimStorage(() => {
        dispatch(sessionChanged({phase: 'openElsewhere'}));
        dispatch(speakChosenLanguage());
      });
      const draftNotices = await persistence.load();
      dispatch(sessionChanged({hasSettings: true}));
      await dispatch(syncIndex());
      await persistence.start(store, createSaveListener(dispatch, getState));
      draftNotices.forEach(text => dispatch(noticeShown({text})));
      await dispatch(dropKeptDraft());
      const locked = getState().settings.lockType !== 'off';
      dispatch(sessionChanged({phase: 'ready', locked}));
      requestAnimationFrame(() =>
        setTimeout(() => dispatch(completeIndex()), JAR_PAINTED_AFTER),
      );
      // The last export's receiver has had time to read it. A failure leaves it to the next launch.
      device.files.clear().catch(() => undefined);
    } catch (error) {
      await dispatch(speakChosenLanguage());
      dispatch(sessionChanged({failure: failureOf(error)}));
    }
  };
