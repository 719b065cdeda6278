import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import styled from 'styled-components/native';
import {Glyph} from '../../../components/Glyph';
import {Label} from '../../../components/Label';
import {Row} from '../../../components/layout';
import {InlineButton} from '../../../components/Tappable';
import {useIsLargeText} from '../../../components/useIsLargeText';
import {useDateLabels} from '../../../i18n/useDateLabels';
import {TodayButton} from '../TodayButton';

interface MonthBarProps {
  month: string;
  onPress(month: string): void;
}

/** Stands in for the grid once that has scrolled away. */
export function MonthBar({month, onPress}: MonthBarProps): React.JSX.Element {
  const {t} = useTranslation();
  const dates = useDateLabels();
  const isLargeText = useIsLargeText();
  return (
    <Bar>
      <InlineButton
        testID="wall-month"
        accessibilityHint={t('calendar.showGrid')}
        actsOnce
        onPress={() => onPress(month)}>
        <Label $bold $tone="accentText" numberOfLines={1}>
          {dates.day(month, isLargeText ? 'shortMonth' : 'month')}
        </Label>
        <Glyph name="expand-more" size={20} />
      </InlineButton>
      <View>
        <TodayButton testID="wall-today" />
      </View>
    </Bar>
  );
}

const Bar = styled(Row)`
  justify-content: space-between;
  padding: 0 10px;
  position: absolute;
  top: 0;
  right: 0;
  left: 0;
  border-bottom-width: 1px;
  border-color: ${({theme}) => theme.line};
  background-color: ${({theme}) => theme.card};
`;
