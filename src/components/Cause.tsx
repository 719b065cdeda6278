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

export const causeOf = (failure: Failure, t: TFunction): string =>
  'known' in failure ? t(`failure.${failure.known}`) : failure.detail;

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
