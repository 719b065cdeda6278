import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import styled from 'styled-components/native';
import {Choice} from '../../components/Choice';
import {Label} from '../../components/Label';
import {Row} from '../../components/layout';
import {Prompt} from '../../components/Prompt';
import {useDateLabels} from '../../i18n/useDateLabels';
import {monthOf} from '../../rules/calendar/dates';
import {dayInMonth, yearOf} from '../../rules/calendar/days';
import {tallyOf} from '../../rules/calendar/dayIndex';
import {PAPERS} from '../../theme/papers';
import type {IndexEntry} from '../../types/diary';
import {Stepper} from './Stepper';

interface MonthJumpProps {
  shown: string;
  lastDay: string;
  entries: IndexEntry[];
  weekStart: number;
  onJump(dayKey: string): void;
  onClose(): void;
}

export function MonthJump({
  shown,
  lastDay,
  entries,
  onJump,
  onClose,
}: MonthJumpProps): React.JSX.Element {
  const {t} = useTranslation();
  const dates = useDateLabels();
  const [year, setYear] = useState(yearOf(shown));
  const firstDays = Array.from({length: 12}, (_, month) =>
    dayInMonth(year * 12 + month, 1),
  );
  return (
    <Prompt
      title={t('calendar.jump')}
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
        <Label $size={18} $bold aria-live="polite">
          {dates.day(firstDays[0], 'year')}
        </Label>
      </Stepper>
      <Months $gap={6}>
        {firstDays.map(first => {
          const {count, papers} = tallyOf(
            entries.filter(({dayKey}) => monthOf(dayKey) === monthOf(first)),
          );
          return (
            <Month
              key={first}
              testID={`month-${monthOf(first)}`}
              aria-label={`${dates.day(first, 'month')}, ${t('notes', {
                count,
              })}`}
              aria-checked={monthOf(first) === monthOf(shown)}
              disabled={first > lastDay}
              onPress={() => onJump(first)}>
              <Label
                $bold={count > 0}
                $tone={count > 0 ? 'text' : 'secondText'}>
                {dates.monthName(first)}
              </Label>
              <PaperBar
                testID={`papers-${monthOf(first)}`}
                $isEmpty={count === 0}>
                {papers.map((flexGrow, paper) => (
                  <View
                    key={paper}
                    style={{flexGrow, backgroundColor: PAPERS[paper].sheet}}
                  />
                ))}
              </PaperBar>
            </Month>
          );
        })}
      </Months>
    </Prompt>
  );
}

const Months = styled(Row)`
  flex-wrap: wrap;
`;

const Month = styled(Choice)`
  flex-basis: 30%;
  flex-grow: 1;
  gap: 4px;
  padding: 5px 8px 7px;
  background-color: transparent;
`;

/** An empty month has a thin line, which no bar of cream can be taken for. */
const PaperBar = styled.View<{$isEmpty: boolean}>`
  flex-direction: row;
  align-self: stretch;
  height: ${({$isEmpty}) => ($isEmpty ? 2 : 10)}px;
  margin: ${({$isEmpty}) => ($isEmpty ? 4 : 0)}px 0;
  border: 1px solid
    ${({theme, $isEmpty}) => ($isEmpty ? theme.line : theme.secondText)};
  border-radius: 5px;
  overflow: hidden;
`;
