import React, {useEffect, useLayoutEffect} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import styled from 'styled-components/native';
import {Label} from '../components/Label';
import {Centred, ClearLayer} from '../components/layout';
import {TapGuard} from '../components/TapGuard';
import {Waiting} from '../components/Waiting';
import {chooseLanguage} from '../rules/language';
import {LockScreen} from '../screens/lock/LockScreen';
import {useDevice, useDiaryDispatch, useDiarySelector} from '../store/hooks';
import {openDiary} from '../store/thunks/launch';
import {watchDate, watchPresence} from '../store/thunks/lifecycle';
import {FailureScreen, Thrown, ThrownWithExport} from './FailureScreen';
import {Overlays} from './Overlays';

/** Nothing of the diary is mounted until it has been read and unlocked. */
export function Gate({children}: React.PropsWithChildren): React.JSX.Element {
  const {t, i18n} = useTranslation();
  const store = useStore();
  const dispatch = useDiaryDispatch();
  const device = useDevice();
  const {phase, failure, hasSettings, locked, inBackground} = useDiarySelector(
    state => state.session,
  );
  const lockType = useDiarySelector(state => state.settings.lockType);
  const language = useDiarySelector(state => state.settings.language);
  const hasLock = lockType !== 'off';

  useEffect(() => {
    dispatch(openDiary(store));
    const watchers = [dispatch(watchDate()), dispatch(watchPresence())];
    return () => watchers.forEach(stop => stop());
  }, [dispatch, store]);

  // Also after each return: Android doesn't restart the app when its language changes.
  useLayoutEffect(() => {
    const chosen = chooseLanguage(language, device.systemLanguages());
    if (chosen !== i18n.language) {
      i18n.changeLanguage(chosen);
    }
  }, [language, inBackground, device, i18n]);

  useEffect(() => {
    if (phase === 'ready') {
      device.setSwitcherCover(hasLock);
    }
  }, [phase, hasLock, device]);

  function content(): React.JSX.Element {
    if (failure) {
      return (
        <FailureScreen
          title={t('launch.failed')}
          failure={failure}
          onRetry={() => dispatch(openDiary(store))}>
          {!hasSettings && (
            <Advice $size={14}>{t('launch.withoutSettings')}</Advice>
          )}
        </FailureScreen>
      );
    }
    if (phase === 'loading') {
      return <Waiting />;
    }
    if (phase === 'openElsewhere') {
      return (
        <Centred>
          <Label $centred>{t('launch.openElsewhere')}</Label>
        </Centred>
      );
    }
    return locked && hasLock ? (
      <LockScreen kind={lockType} />
    ) : (
      <ErrorBoundary FallbackComponent={ThrownWithExport}>
        <Overlays>{children}</Overlays>
      </ErrorBoundary>
    );
  }

  return (
    <Ground role="main">
      <TapGuard>
        <ErrorBoundary FallbackComponent={Thrown}>{content()}</ErrorBoundary>
      </TapGuard>
      {/* Hides the first frame of a return, before it is known whether to lock. */}
      {inBackground && hasLock && <Cover testID="cover" />}
    </Ground>
  );
}

const Ground = styled.View`
  flex: 1;
  background-color: ${({theme}) => theme.background};
`;

const Advice = styled(Label)`
  padding: 16px;
`;

const Cover = styled(ClearLayer)`
  background-color: ${({theme}) => theme.background};
`;
