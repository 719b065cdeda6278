import React, {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions} from 'react-native';
import styled from 'styled-components/native';
import {Choice} from '../../components/Choice';
import {dialogBodyWidth} from '../../components/dialog/DialogCard';
import {Label} from '../../components/Label';
import {StatusLabel} from '../../components/StatusLabel';
import {Row} from '../../components/layout';
import {Prompt} from '../../components/Prompt';
import {useIsLargeText} from '../../components/useIsLargeText';
import {useDateLabels} from '../../i18n/useDateLabels';
import {monthOf} from '../../rules/calendar/dates';
import {dayInMonth, monthNumberOf, yearOf} from '../../rules/calendar/days';
import {countBetween} from '../../rules/calendar/readingOrder';
import {inBatches} from '../../rules/lists';
import type {IndexEntry} from '../../types/diary';
import {MonthPapers} from './MonthPapers';
import {Stepper} from './Stepper';

interface MonthJumpProps {
  entries: IndexEntry[];
  shown: string;
  lastDay: string;
  weekStart: number;
  onJump(dayKey: string): void;
  onClose(): void;
}

const MONTHS = [...Array(12).keys()];
/** A month's ring and the air inside it. The outer ones lie in the dialog's margin. */
const FRAME = 8;

/** A year at a time, as twelve small calendars. */
export function MonthJump({
  entries,
  shown,
  lastDay,
  weekStart,
  onJump,
  onClose,
}: MonthJumpProps): React.JSX.Element {
  const {t} = useTranslation();
  const dates = useDateLabels();
  const [year, setYear] = useState(yearOf(shown));
  const scroller = useRef<ScrollView>(null);
  const columns = useIsLargeText() ? 2 : 3;
  const width = dialogBodyWidth(useWindowDimensions().width) + 2 * FRAME;
  const pitch = Math.floor((width / columns - 2 * FRAME) / 7);
  const shownRow = Math.floor((monthNumberOf(shown) % 12) / columns);

  function monthButton(month: number): React.JSX.Element {
    const firstDay = dayInMonth(year * 12 + month, 1);
    const count = countBetween(
      entries,
      firstDay,
      dayInMonth(year * 12 + month + 1, 0),
    );
    return (
      <Month
        key={month}
        testID={`month-${monthOf(firstDay)}`}
        aria-label={`${dates.day(firstDay, 'month')}, ${t('notes', {count})}`}
        aria-checked={monthOf(firstDay) === monthOf(shown)}
        disabled={firstDay > lastDay}
        onPress={() => onJump(firstDay)}>
        <Caption>
          <Label
            $size={14}
            $bold={count > 0}
            $tone={count > 0 ? 'text' : 'secondText'}>
            {dates.monthName(firstDay)}
          </Label>
          <Label $size={12} $tone="secondText">
            {count || ''}
          </Label>
        </Caption>
        <MonthPapers {...{entries, firstDay, weekStart, pitch}} />
      </Month>
    );
  }

  return (
    <Prompt
      title={t('calendar.jump')}
      hasOwnScroll
      onDismiss={onClose}
      dismissTitle={t('cancel')}>
      <Stepper
        name="year"
        previous={{
          label: t('calendar.previousYear'),
          onPress: year > 0 ? () => setYear(year - 1) : undefined,
        }}
        next={{
          label: t('calendar.nextYear'),
          onPress: year < yearOf(lastDay) ? () => setYear(year + 1) : undefined,
        }}>
        <StatusLabel $size={18} $bold>
          {dates.day(dayInMonth(year * 12, 1), 'year')}
        </StatusLabel>
      </Stepper>
      <Months ref={scroller} alwaysBounceVertical={false}>
        {inBatches(MONTHS, columns).map((months, row) => (
          <MonthRow
            key={row}
            onLayout={({nativeEvent: {layout}}) =>
              row === shownRow &&
              scroller.current?.scrollTo({y: layout.y, animated: false})
            }>
            {months.map(monthButton)}
          </MonthRow>
        ))}
      </Months>
    </Prompt>
  );
}

const Months = styled(ScrollView)`
  margin: -6px -${FRAME}px -14px;
`;

const MonthRow = styled(Row)`
  align-items: stretch;
`;

const Month = styled(Choice)`
  flex: 1;
  justify-content: space-between;
  gap: 4px;
  padding: 5px ${FRAME - 2}px;
  background-color: transparent;
`;

const Caption = styled(Row)`
  align-self: stretch;
  align-items: baseline;
  flex-wrap: wrap;
  justify-content: space-between;
`;
