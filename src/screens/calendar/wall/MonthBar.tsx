import React from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {Glyph} from '../../../components/Glyph';
import {Label} from '../../../components/Label';
import {Tappable} from '../../../components/Tappable';
import {useDateLabels} from '../../../i18n/useDateLabels';

interface MonthBarProps {
  month: string;
  onPress(month: string): void;
}

/** Stands in for the grid once that has scrolled away. */
export function MonthBar({month, onPress}: MonthBarProps): React.JSX.Element {
  const {t} = useTranslation();
  const dates = useDateLabels();
  return (
    <Bar>
      <Title
        testID="wall-month"
        accessibilityHint={t('calendar.showGrid')}
        actsOnce
        onPress={() => onPress(month)}>
        <Label $bold $tone="accentText" numberOfLines={1}>
          {dates.day(month, 'month')}
        </Label>
        <Glyph name="expand-more" size={20} />
      </Title>
    </Bar>
  );
}

const Bar = styled.View`
  position: absolute;
  top: 0;
  right: 0;
  left: 0;
  border-bottom-width: 1px;
  border-color: ${({theme}) => theme.line};
  background-color: ${({theme}) => theme.card};
`;

const Title = styled(Tappable)`
  flex-direction: row;
  gap: 3px;
`;
