import React, {useCallback, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {SafeScreen} from '../../components/layout';
import {useTapGuard} from '../../components/TapGuard';
import {TextButton} from '../../components/TextButton';
import {useDiaryDispatch, useDiarySelector} from '../../store/hooks';
import {tryBiometric, unlock} from '../../store/thunks/lock';
import type {CodeKind} from '../../types/settings';
import {CodeCheck} from './CodeCheck';
import {useIsEnrolled} from './useIsEnrolled';

export function LockScreen({kind}: {kind: CodeKind}): React.JSX.Element {
  const {t} = useTranslation();
  const dispatch = useDiaryDispatch();
  const isEnabled = useDiarySelector(state => state.settings.biometricEnabled);
  const hasBiometric = useIsEnrolled() && isEnabled;
  const raiseGuard = useTapGuard();
  const wasOffered = useRef(false);

  const offerBiometric = useCallback(
    () =>
      dispatch(
        tryBiometric({title: t('lock.biometricPrompt'), cancel: t('cancel')}),
      ),
    [dispatch, t],
  );

  // Once per locking: the prompt itself makes the app leave and return.
  useEffect(() => {
    if (hasBiometric && !wasOffered.current) {
      wasOffered.current = true;
      offerBiometric();
    }
  }, [hasBiometric, offerBiometric]);

  function pass(): void {
    raiseGuard();
    dispatch(unlock());
  }

  return (
    <SafeScreen testID="lock-screen">
      <CodeCheck kind={kind} onPass={pass}>
        {hasBiometric && (
          <TextButton
            testID="use-biometric"
            title={t('lock.biometric')}
            onPress={offerBiometric}
          />
        )}
      </CodeCheck>
    </SafeScreen>
  );
}
