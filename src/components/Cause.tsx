import type {TFunction} from 'i18next';
import React from 'react';
import {useTranslation} from 'react-i18next';
import type {Failure} from '../types/failure';
import {Label} from './Label';
import type {Tone} from './Label';

interface CauseProps {
  failure: Failure;
  tone?: Tone;
  centred?: boolean;
}

const causeOf = (failure: Failure, t: TFunction): string =>
  'known' in failure ? t(`failure.${failure.known}`) : failure.detail;

export const withCause = (
  text: string,
  failure: Failure | undefined,
  t: TFunction,
): string => (failure ? `${text}\n${causeOf(failure, t)}` : text);

export function Cause({
  failure,
  tone = 'secondText',
  centred,
}: CauseProps): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <Label $size={14} $tone={tone} $centred={centred} numberOfLines={6}>
      {causeOf(failure, t)}
    </Label>
  );
}
