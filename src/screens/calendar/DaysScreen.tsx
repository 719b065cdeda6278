import {useIsFocused, useNavigation} from '@react-navigation/native';
import React, {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {Label} from '../../components/Label';
import {TabScreen} from '../../components/layout';
import {ReadFailure} from '../../components/ReadFailure';
import {useDateLabels} from '../../i18n/useDateLabels';
import {isInPeriod} from '../../rules/calendar/periods';
import type {PeriodUnit} from '../../rules/calendar/periods';
import {dotsOf} from '../../rules/calendar/dayIndex';
import {useDiaryDispatch, useDiaryRead} from '../../store/hooks';
import {dayChosen, periodShown} from '../../store/slices/calendar';
import {DayGrid} from './DayGrid';
import {GridCard} from './GridCard';
import {MonthJump} from './MonthJump';
import {useCalendarPlace} from './useCalendarPlace';
import {useDateConventions} from './useDateConventions';
import {Wall} from './wall/Wall';

export function DaysScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const dates = useDateLabels();
  const navigation = useNavigation();
  const dispatch = useDiaryDispatch();
  const {weekStart, has24HourClock} = useDateConventions();
  const [unit, setUnit] = useState<PeriodUnit>('week');
  const [isJumping, setIsJumping] = useState(false);
  const {today, latestDay, shown, chosen, period, ...turns} = useCalendarPlace(
    unit,
    weekStart,
  );
  const {firstDay, lastDay} = period;
  const {value, failure, retry} = useDiaryRead(
    useCallback(
      async diary => {
        const entries = await diary.between(firstDay, lastDay);
        return {dots: dotsOf(entries), newestFirst: entries.reverse()};
      },
      [firstDay, lastDay],
    ),
    {followsChanges: useIsFocused()},
  );
  const dots = value?.dots;
  const emptyDay =
    chosen && dots && isInPeriod(period, chosen) && !dots[chosen]
      ? chosen
      : null;

  const open = useCallback(
    (dayKey: string, noteId?: string) =>
      navigation.navigate('Day', {dayKey, noteId, movesCalendar: true}),
    [navigation],
  );

  function choose(dayKey: string): void {
    dispatch(dayChosen(dayKey));
    if (dots?.[dayKey]) {
      open(dayKey);
    }
  }

  function jump(dayKey: string): void {
    dispatch(periodShown(dayKey));
    setUnit('month');
    setIsJumping(false);
  }

  return (
    <TabScreen>
      <Wall
        period={period}
        entries={value?.newestFirst}
        has24HourClock={has24HourClock}
        onOpen={open}>
        <GridCard
          {...{shown, unit}}
          {...turns}
          onUnit={setUnit}
          onJump={() => setIsJumping(true)}>
          {failure ? (
            <ReadFailure failure={failure} onRetry={retry} />
          ) : (
            <DayGrid
              {...{period, weekStart, dots, today}}
              selected={chosen ?? today}
              onChoose={choose}
              onTurn={by => (by > 0 ? turns.onNext : turns.onPrevious)?.()}
            />
          )}
          {emptyDay && (
            <EmptyDay testID="empty-day" role="alert">
              <Label $bold $centred>
                {t('calendar.empty.day')}
              </Label>
              <Label $size={14} $tone="secondText" $centred>
                {dates.day(emptyDay, 'fullDate')}
              </Label>
            </EmptyDay>
          )}
        </GridCard>
      </Wall>
      {isJumping && (
        <MonthJump
          shown={shown}
          lastDay={latestDay}
          onJump={jump}
          onClose={() => setIsJumping(false)}
        />
      )}
    </TabScreen>
  );
}

const EmptyDay = styled.View`
  margin: 6px 4px 0;
  padding: 8px;
  border-radius: 8px;
  background-color: ${({theme}) => theme.background};
`;
