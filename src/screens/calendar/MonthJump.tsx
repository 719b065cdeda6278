import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {Choice} from '../../components/Choice';
import {Label} from '../../components/Label';
import {Row} from '../../components/layout';
import {Prompt} from '../../components/Prompt';
import {useDateLabels} from '../../i18n/useDateLabels';
import {monthOf} from '../../rules/calendar/dates';
import {dayInMonth, yearOf} from '../../rules/calendar/days';
import {Stepper} from './Stepper';

interface MonthJumpProps {
  shown: string;
  lastDay: string;
  onJump(dayKey: string): void;
  onClose(): void;
}

export function MonthJump({
  shown,
  lastDay,
  onJump,
  onClose,
}: MonthJumpProps): React.JSX.Element {
  const {t} = useTranslation();
  const dates = useDateLabels();
  const [year, setYear] = useState(yearOf(shown));
  const months = Array.from({length: 12}, (_, month) =>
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
          {dates.day(months[0], 'year')}
        </Label>
      </Stepper>
      <Months $gap={6}>
        {months.map(first => (
          <Month
            key={first}
            testID={`month-${monthOf(first)}`}
            aria-label={dates.day(first, 'month')}
            aria-checked={monthOf(first) === monthOf(shown)}
            disabled={first > lastDay}
            onPress={() => onJump(first)}>
            <Label>{dates.monthName(first)}</Label>
          </Month>
        ))}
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
`;
