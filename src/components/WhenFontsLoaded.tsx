import React, {createContext, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import type {Failure} from '../types/failure';
import {ReadFailure} from './ReadFailure';
import {Waiting} from './Waiting';

export type FontStatus =
  | 'ready'
  | 'loading'
  | {failure: Failure; retry(): void};

/** A phone has the five fonts from the start; a browser fetches them behind the jar. */
export const FontStatusContext = createContext<FontStatus>('ready');

/** Holds sheets back until their fonts are in, since ink is drawn on the words. */
export function WhenFontsLoaded({
  children,
}: React.PropsWithChildren): React.ReactNode {
  const {t} = useTranslation();
  const fontStatus = useContext(FontStatusContext);
  if (fontStatus === 'ready') {
    return children;
  }
  return fontStatus === 'loading' ? (
    <Waiting />
  ) : (
    <ReadFailure
      title={t('launch.fontsFailed')}
      failure={fontStatus.failure}
      onRetry={fontStatus.retry}
    />
  );
}
