import React, {useCallback, useEffect, useState} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
import {FontStatusContext} from '../src/components/WhenFontsLoaded';
import type {FontStatus} from '../src/components/WhenFontsLoaded';
import {Waiting} from '../src/components/Waiting';
import {i18n} from '../src/i18n';
import {Shell} from '../src/Shell';
import {ScriptError, loadFonts, loadScreens} from './downloads';

let needsReload = false;

const explained = (error: Error): string =>
  `${i18n.t('launch.downloadFailed')}\n${error.message}`;

/** The diary's screens, once they and Skia have arrived. Retry mounts it anew. */
function LateScreens({onShown}: {onShown(): void}): React.JSX.Element {
  const {showBoundary} = useErrorBoundary();
  const [Screens, setScreens] = useState<React.ComponentType>();

  useEffect(() => {
    if (Screens) {
      onShown();
    } else if (needsReload) {
      location.reload();
    } else {
      loadScreens().then(
        loaded => setScreens(() => loaded),
        error => {
          needsReload = error instanceof ScriptError;
          showBoundary(new Error(explained(error)));
        },
      );
    }
  }, [Screens, onShown, showBoundary]);

  return Screens ? <Screens /> : <Waiting />;
}

/** Fetches all five fonts as soon as the jar shows, so that the open app needs no server. */
export function BrowserApp(): React.JSX.Element {
  const [fontStatus, setFontStatus] = useState<FontStatus>('loading');

  const fetchFonts = useCallback(function fetchMissing(): void {
    function retry(): void {
      setFontStatus('loading');
      fetchMissing();
    }
    loadFonts().then(
      () => setFontStatus('ready'),
      error => setFontStatus({failure: {detail: explained(error)}, retry}),
    );
  }, []);

  return (
    <FontStatusContext value={fontStatus}>
      <Shell>
        <LateScreens onShown={fetchFonts} />
      </Shell>
    </FontStatusContext>
  );
}
