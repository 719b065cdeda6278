import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import styled from 'styled-components/native';
import {dialogBodyWidth} from '../../components/dialog/DialogCard';
import {Glyph} from '../../components/Glyph';
import {WhenFontsLoaded} from '../../components/WhenFontsLoaded';
import {Label} from '../../components/Label';
import {Pending} from '../../components/Pending';
import {Prompt} from '../../components/Prompt';
import {ReadableSheet} from '../../components/sheet/ReadableSheet';
import {Tappable} from '../../components/Tappable';
import type {TextButtonProps} from '../../components/TextButton';
import {useDateLabels} from '../../i18n/useDateLabels';
import type {Note} from '../../types/note';
import type {Rediscovery} from './useRediscovery';

interface RediscoverCardProps {
  rediscovery: Rediscovery;
  today: string;
  onAnother(): void;
  onClose(): void;
}

export function RediscoverCard({
  rediscovery,
  today,
  onAnother,
  onClose,
}: RediscoverCardProps): React.JSX.Element {
  const {t} = useTranslation();
  const dates = useDateLabels();
  const navigation = useNavigation();
  const side = dialogBodyWidth(useWindowDimensions().width);
  const {note, poolSize = 0} = 'note' in rediscovery ? rediscovery : {};
  const another: TextButtonProps = {
    title: t('rediscover.another'),
    testID: 'another',
    kind: 'primary',
    actsOnce: true,
    disabled: poolSize < 2,
    onPress: onAnother,
  };

  function open({dayKey, id}: Note): void {
    onClose();
    navigation.navigate('Day', {dayKey, noteId: id});
  }

  return (
    <Prompt
      testID="rediscover"
      title={note ? dates.age(note.dayKey, today) : t('rediscover.title')}
      actions={note ? [another] : []}
      dismissTitle={t('close')}
      onDismiss={onClose}>
      {'failure' in rediscovery ? (
        <Pending {...rediscovery} />
      ) : note ? (
        <>
          <DateLink
            testID="open-day"
            accessibilityHint={t('rediscover.open')}
            onPress={() => open(note)}>
            <Label $size={14} $tone="accentText">
              {dates.day(note.dayKey, 'fullDate')}
            </Label>
            <Glyph name="chevron-right" size={20} />
          </DateLink>
          <WhenFontsLoaded>
            <ReadableSheet note={note} side={side} />
          </WhenFontsLoaded>
        </>
      ) : (
        <Label $tone="secondText">
          {t(poolSize > 0 ? 'day.damaged' : 'rediscover.none')}
        </Label>
      )}
    </Prompt>
  );
}

const DateLink = styled(Tappable)`
  flex-direction: row;
  justify-content: flex-start;
  margin: -12px 0 -8px;
`;
