import {
  UNSTORED_ATTEMPT_WAIT,
  pauseAfter,
  pauseLeft,
  wasAwayTooLong,
} from '../../rules/lock/lockout';
import {codeMatches, sealCode} from '../../services/lockSecret';
import type {Biometric} from '../../types/device';
import type {Failure} from '../../types/failure';
import type {CodeKind, Settings} from '../../types/settings';
import {failureOf} from '../failure';
import {noticeShown, noticeWithdrawn} from '../slices/notice';
import {sessionChanged} from '../slices/session';
import {settingsChanged} from '../slices/settings';
import type {Thunk} from '../types';
import {readClocks} from './lifecycle';
import {trySaving} from './saving';

const NO_FAILURES = {failedAttempts: 0, lockoutUntil: null};
const NO_LOCK = {
  lockType: 'off',
  lockHash: '',
  lockSalt: '',
  biometricEnabled: false,
} as const;

const deadlineIn = (pause: number): string | null =>
  pause > 0 ? new Date(Date.now() + pause).toISOString() : null;

/** The milliseconds left of the pause. Pulls the deadline in if the clock was set back. */
export const checkPause =
  (lastCheck = 0): Thunk<number> =>
  (dispatch, getState) => {
    const {lockoutUntil, failedAttempts} = getState().settings;
    if (lockoutUntil === null) {
      return 0;
    }
    const now = Date.now();
    const deadline = Date.parse(lockoutUntil);
    const left = pauseLeft(deadline, failedAttempts, now, lastCheck);
    if (left === 0 || now + left < deadline) {
      dispatch(settingsChanged({lockoutUntil: deadlineIn(left)}));
    }
    return left;
  };

/**
 * Every attempt is first stored as a failure, so that a restart can't undo one,
 * and nothing tells a right code from a wrong one before the answer.
 */
export const tryCode =
  (code: string, onWait: (cause: Failure) => void): Thunk<Promise<boolean>> =>
  async (dispatch, getState, {device, persistence}) => {
    if (dispatch(checkPause()) > 0) {
      return false;
    }
    const entered = readClocks();
    const isRight = await codeMatches(
      device.cryptography,
      code,
      getState().settings,
    );
    const failedAttempts = getState().settings.failedAttempts + 1;
    const lockoutUntil = deadlineIn(pauseAfter(failedAttempts));
    dispatch(settingsChanged({failedAttempts, lockoutUntil}));
    try {
      await persistence.flush('settings');
    } catch (error) {
      onWait(failureOf(error));
      await new Promise<void>(done => setTimeout(done, UNSTORED_ATTEMPT_WAIT));
    }
    if (isRight) {
      dispatch(settingsChanged(NO_FAILURES));
    }
    // If the check outlasted a long absence, someone else may have the phone by now.
    if (wasAwayTooLong(entered, readClocks())) {
      throw new Error('The answer came too late');
    }
    return isRight;
  };

export const unlock = (): Thunk => dispatch => {
  dispatch(settingsChanged(NO_FAILURES));
  dispatch(sessionChanged({locked: false}));
};

export const tryBiometric =
  (texts: Parameters<Biometric['prompt']>[0]): Thunk<Promise<void>> =>
  async (dispatch, _getState, {device}) => {
    if (
      dispatch(checkPause()) === 0 &&
      (await device.biometric.prompt(texts))
    ) {
      dispatch(unlock());
    }
  };

export type NewLock = {kind: CodeKind; code: string} | null;

/**
 * Null turns the lock off. A change is undone if it can't be stored, so that the
 * screen never promises more than a restart keeps, or if the user has gone back.
 */
export const changeLock =
  (lock: NewLock, isWanted: () => boolean): Thunk<Promise<void>> =>
  async (dispatch, getState, {device, persistence}) => {
    const {lockType, lockHash, lockSalt, biometricEnabled} =
      getState().settings;
    function undo(): Promise<void> {
      dispatch(
        settingsChanged({lockType, lockHash, lockSalt, biometricEnabled}),
      );
      return dispatch(trySaving('settings'));
    }
    try {
      const change: Partial<Settings> = lock
        ? {
            lockType: lock.kind,
            ...(await sealCode(device.cryptography, lock.code)),
          }
        : NO_LOCK;
      if (!isWanted()) {
        return;
      }
      dispatch(settingsChanged(change));
      await persistence.flush('settings');
      if (isWanted()) {
        dispatch(noticeWithdrawn('lock.changeFailed'));
      } else {
        await undo();
      }
    } catch (error) {
      await undo();
      dispatch(
        noticeShown({text: 'lock.changeFailed', failure: failureOf(error)}),
      );
    }
  };
