import {useIsFocused} from '@react-navigation/native';
import {Card} from '@rneui/themed';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import styled from 'styled-components/native';
import {Glyph} from '../../components/Glyph';
import {Label} from '../../components/Label';
import {StatusLabel} from '../../components/StatusLabel';
import {Row} from '../../components/layout';
import {InlineButton} from '../../components/Tappable';
import {useDateLabels} from '../../i18n/useDateLabels';
import type {Period, PeriodUnit} from '../../rules/calendar/periods';
import {Stepper} from './Stepper';
import {TodayButton} from './TodayButton';

interface GridCardProps extends React.PropsWithChildren {
  period: Period;
  hasToday: boolean;
  /** Each of these two is absent where there is nowhere to go. */
  onPrevious?(): void;
  onNext?(): void;
  onJump(): void;
  onUnit(unit: PeriodUnit): void;
}

/** The controls round the grid of days. */
export function GridCard({
  period: {unit, firstDay, lastDay},
  onPrevious,
  onNext,
  hasToday,
  onJump,
  onUnit,
  children,
}: GridCardProps): React.JSX.Element {
  const {t} = useTranslation();
  const dates = useDateLabels();
  const isMonth = unit === 'month';
  // A Keep turns the grid too, while another tab is shown.
  const Title = useIsFocused() ? StatusLabel : Label;
  return (
    <Card containerStyle={styles.card}>
      <Stepper
        name="page"
        previous={{
          label: t(
            isMonth ? 'calendar.previousMonth' : 'calendar.previousWeek',
          ),
          onPress: onPrevious,
        }}
        next={{
          label: t(isMonth ? 'calendar.nextMonth' : 'calendar.nextWeek'),
          onPress: onNext,
        }}>
        <InlineButton
          testID="month-title"
          accessibilityHint={t('calendar.jump')}
          onPress={onJump}>
          <Title $size={18} $bold $centred $tone="accentText">
            {dates.months(firstDay, lastDay)}
          </Title>
          <Glyph name="arrow-drop-down" />
        </InlineButton>
      </Stepper>
      {children}
      <Footer>
        <InlineButton
          testID="calendar-toggle"
          aria-expanded={isMonth}
          actsOnce
          onPress={() => onUnit(isMonth ? 'week' : 'month')}>
          <Label $size={14} $tone="accentText">
            {t(isMonth ? 'calendar.showWeek' : 'calendar.showMonth')}
          </Label>
          <Glyph name={isMonth ? 'expand-less' : 'expand-more'} size={20} />
        </InlineButton>
        {!hasToday && <TodayButton testID="go-today" />}
      </Footer>
    </Card>
  );
}

const Footer = styled(Row)`
  justify-content: space-between;
  padding: 0 10px;
`;

const styles = StyleSheet.create({
  card: {
    marginBottom: 6,
    paddingHorizontal: 6,
    paddingTop: 6,
    paddingBottom: 0,
  },
});
