import React from 'react';
import {useTranslation} from 'react-i18next';
import type {Failure} from '../types/failure';
import {Cause, withCause} from './Cause';
import {Glyph} from './Glyph';
import {Label} from './Label';
import {Centred} from './layout';
import {TextButton} from './TextButton';
import {useAnnouncement} from './useAnnouncement';

interface ReadFailureProps {
  failure: Failure;
  onRetry(): void;
  title?: string;
}

export function ReadFailure({
  failure,
  onRetry,
  title,
}: ReadFailureProps): React.JSX.Element {
  const {t} = useTranslation();
  const heading = title ?? t('failure.read');
  return (
    <Centred {...useAnnouncement(withCause(heading, failure, t), 'alert')}>
      <Glyph name="error-outline" tone="danger" size={36} />
      <Label $size={18} $bold $centred>
        {heading}
      </Label>
      <Cause failure={failure} centred />
      <TextButton
        testID="retry"
        kind="primary"
        actsOnce
        title={t('retry')}
        onPress={onRetry}
      />
    </Centred>
  );
}
