import {useIsFocused} from '@react-navigation/native';
import {Card} from '@rneui/themed';
import React, {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import styled from 'styled-components/native';
import {Glyph} from '../../components/Glyph';
import {Label} from '../../components/Label';
import {Centred, Row} from '../../components/layout';
import {Tappable} from '../../components/Tappable';
import {useDateLabels} from '../../i18n/useDateLabels';
import {useDiaryRead} from '../../store/hooks';
import {StoredSheet} from './StoredSheet';

interface SelectedDayProps {
  dayKey: string;
  onOpen(): void;
}

const PREVIEW_SIDE = 230;

/** The selected day's count and latest note, as the way into the Day viewer. */
export function SelectedDay({
  dayKey,
  onOpen,
}: SelectedDayProps): React.JSX.Element {
  const {t} = useTranslation();
  const dates = useDateLabels();
  const isFocused = useIsFocused();
  const {value: marks} = useDiaryRead(
    useCallback(diary => diary.marks(dayKey, dayKey), [dayKey]),
  );
  const mark = marks?.[dayKey];
  const title = (
    <Title role="heading" $bold>
      {dates.day(dayKey, 'day')}
    </Title>
  );
  return (
    <Card containerStyle={styles.card}>
      {mark ? (
        <Opener testID="open-day" onPress={onOpen}>
          <Row $gap={4}>
            {title}
            <Label $size={14} $tone="accentText">
              {t('notes', {count: mark.count})}
            </Label>
            <Glyph name="chevron-right" />
          </Row>
          <Preview>
            {isFocused && (
              <StoredSheet id={mark.latest.id} side={PREVIEW_SIDE} />
            )}
          </Preview>
        </Opener>
      ) : (
        <>
          <Row>{title}</Row>
          <Centred aria-live="polite">
            <Label $tone="secondText" $centred>
              {marks ? t('calendar.empty') : ' '}
            </Label>
          </Centred>
        </>
      )}
    </Card>
  );
}

const Title = styled(Label)`
  flex: 1;
`;

const Opener = styled(Tappable)`
  align-items: stretch;
  gap: 14px;
`;

const Preview = styled.View`
  min-height: ${PREVIEW_SIDE}px;
  align-items: center;
`;

const styles = StyleSheet.create({
  card: {marginBottom: 10},
});
