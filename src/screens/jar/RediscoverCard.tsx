import React from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import styled from 'styled-components/native';
import {Label} from '../../components/Label';
import {
  PROMPT_PADDING,
  PROMPT_WIDTH_SHARE,
  Prompt,
  WIDEST_PROMPT,
} from '../../components/Prompt';
import {ReadFailure} from '../../components/ReadFailure';
import {KeptSheet} from '../../components/sheet/KeptSheet';
import type {TextButtonProps} from '../../components/TextButton';
import {useDateLabels} from '../../i18n/useDateLabels';
import type {Find} from './useRediscovery';

interface RediscoverCardProps {
  find: Find;
  today: string;
  onAnother(): void;
  onClose(): void;
}

export function RediscoverCard({
  find,
  today,
  onAnother,
  onClose,
}: RediscoverCardProps): React.JSX.Element {
  const {t} = useTranslation();
  const dates = useDateLabels();
  const {width} = useWindowDimensions();
  const side =
    Math.floor(Math.min(width * PROMPT_WIDTH_SHARE, WIDEST_PROMPT)) -
    2 * PROMPT_PADDING;
  const note = 'note' in find ? find.note : null;
  const another: TextButtonProps = {
    title: t('rediscover.another'),
    testID: 'another',
    kind: 'primary',
    onPress: onAnother,
  };
  return (
    <Prompt
      testID="rediscover"
      title={note ? dates.age(note.dayKey, today) : t('rediscover.title')}
      actions={note ? [another] : []}
      dismissTitle={t('close')}
      onDismiss={onClose}>
      {'failure' in find ? (
        <ReadFailure failure={find.failure} onRetry={onAnother} />
      ) : note ? (
        <>
          <DateLine $size={14} $tone="secondText">
            {dates.day(note.dayKey, 'fullDate')}
          </DateLine>
          <KeptSheet note={note} side={side} />
        </>
      ) : (
        <Label $tone="secondText">{t('rediscover.none')}</Label>
      )}
    </Prompt>
  );
}

const DateLine = styled(Label)`
  margin-top: -8px;
`;
