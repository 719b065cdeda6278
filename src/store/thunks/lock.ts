import {pauseAfter, pauseLeft} from '../../rules/lock/lockout';
import {codeMatches, sealCode} from '../../services/lockSecret';
import type {Biometric} from '../../types/device';
import type {CodeKind, Settings} from '../../types/settings';
import {failureOf} from '../failure';
import {noticeShown} from '../slices/notice';
import {sessionChanged} from '../slices/session';
import {settingsChanged} from '../slices/settings';
import type {Thunk} from '../types';
import {trySaving} from './saving';

const NO_FAILURES = {failedAttempts: 0, lockoutUntil: null};

const deadlineIn = (pause: number): string | null =>
  pause > 0 ? new Date(Date.now() + pause).toISOString() : null;

/** The milliseconds left of the pause. Pulls the deadline in if the clock was set back. */
export const checkPause =
  (lastLook = 0): Thunk<number> =>
  (dispatch, getState) => {
    const {lockoutUntil, failedAttempts} = getState().settings;
    if (lockoutUntil === null) {
      return 0;
    }
    const now = Date.now();
    const deadline = Date.parse(lockoutUntil);
    const left = pauseLeft(deadline, failedAttempts, now, lastLook);
    if (left === 0 || now + left < deadline) {
      dispatch(settingsChanged({lockoutUntil: deadlineIn(left)}));
    }
    return left;
  };

/** Resolves only once the outcome is stored, so that a restart can't undo a failure. */
export const tryCode =
  (code: string): Thunk<Promise<boolean>> =>
  async (dispatch, getState, {device}) => {
    if (dispatch(checkPause()) > 0) {
      return false;
    }
    const isRight = await codeMatches(
      device.cryptography,
      code,
      getState().settings,
    );
    const failedAttempts = getState().settings.failedAttempts + 1;
    const lockoutUntil = deadlineIn(pauseAfter(failedAttempts));
    dispatch(
      settingsChanged(isRight ? NO_FAILURES : {failedAttempts, lockoutUntil}),
    );
    await dispatch(trySaving('settings'));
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

/** Null turns the lock off. A change that can't be stored is undone, so the screen never promises more than a restart keeps. */
export const changeLock =
  (lock: {kind: CodeKind; code: string} | null): Thunk<Promise<void>> =>
  async (dispatch, getState, {device, persistence}) => {
    const {lockType, lockHash, lockSalt, biometricEnabled} =
      getState().settings;
    try {
      const change: Partial<Settings> = lock
        ? {
            lockType: lock.kind,
            ...(await sealCode(device.cryptography, lock.code)),
          }
        : {
            lockType: 'off',
            lockHash: '',
            lockSalt: '',
            biometricEnabled: false,
          };
      dispatch(settingsChanged(change));
      await persistence.flush('settings');
    } catch (error) {
      dispatch(
        settingsChanged({lockType, lockHash, lockSalt, biometricEnabled}),
      );
      await dispatch(trySaving('settings'));
      dispatch(
        noticeShown({text: 'lock.changeFailed', failure: failureOf(error)}),
      );
    }
  };
