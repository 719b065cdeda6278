import React, {createContext, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import type {Failure} from '../types/failure';
import {ReadFailure} from './ReadFailure';
import {Waiting} from './Waiting';

export type Handwriting =
  | 'ready'
  | 'loading'
  | {failure: Failure; retry(): void};

/** A phone has the five fonts from the start; a browser fetches them behind the jar. */
export const HandwritingContext = createContext<Handwriting>('ready');

/** Holds sheets back until their fonts are in, since ink is drawn on the words. */
export function Handwritten({
  children,
}: React.PropsWithChildren): React.ReactNode {
  const {t} = useTranslation();
  const handwriting = useContext(HandwritingContext);
  if (handwriting === 'ready') {
    return children;
  }
  return handwriting === 'loading' ? (
    <Waiting />
  ) : (
    <ReadFailure
      title={t('launch.fontsFailed')}
      failure={handwriting.failure}
      onRetry={handwriting.retry}
    />
  );
}
