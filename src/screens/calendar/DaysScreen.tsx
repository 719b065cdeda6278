import {useIsFocused, useNavigation} from '@react-navigation/native';
import React, {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {Label} from '../../components/Label';
import {TabScreen} from '../../components/layout';
import {ReadFailure} from '../../components/ReadFailure';
import {useDateLabels} from '../../i18n/useDateLabels';
import {dotsOf} from '../../rules/calendar/dayIndex';
import {isInPeriod} from '../../rules/calendar/periods';
import {sum} from '../../rules/numbers';
import {
  useDiaryDispatch,
  useDiaryRead,
  useDiarySelector,
} from '../../store/hooks';
import {calendarMoved} from '../../store/slices/calendar';
import {showPeriod} from '../../store/thunks/calendar';
import {DayGrid} from './DayGrid';
import {GridCard} from './GridCard';
import {MonthJump} from './MonthJump';
import {useDateConventions} from './useDateConventions';
import {usePeriod} from './usePeriod';
import {Wall} from './wall/Wall';

export function DaysScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const dates = useDateLabels();
  const navigation = useNavigation();
  const dispatch = useDiaryDispatch();
  const {weekStart} = useDateConventions();
  const today = useDiarySelector(state => state.index.today);
  const total = useDiarySelector(state => state.index.tally.count);
  const chosen = useDiarySelector(state => state.calendar.chosen);
  const [isJumping, setIsJumping] = useState(false);
  const {latestDay, shown, period, ...turns} = usePeriod(today, weekStart);
  const {firstDay, lastDay} = period;
  const {value, lastValue, failure, retry} = useDiaryRead(
    useCallback(
      async diary => {
        const entries = await diary.between(firstDay, lastDay);
        const months = await diary.months();
        return {
          dots: dotsOf(entries),
          months,
          total: sum(months.map(({papers}) => sum(papers))),
          noteCount: (await diary.countBefore(firstDay)) + entries.length,
          isPeriodEmpty: entries.length === 0,
        };
      },
      [firstDay, lastDay],
    ),
    {followsChanges: useIsFocused()},
  );
  const dots = value?.dots;
  const isChosenEmpty = chosen && isInPeriod(period, chosen) && !dots?.[chosen];

  function choose(dayKey: string): void {
    dispatch(calendarMoved({shown: dayKey, chosen: dayKey}));
    if (dots?.[dayKey]) {
      navigation.navigate('Day', {dayKey, from: 'grid'});
    }
  }

  function showMonth(dayKey: string): void {
    dispatch(showPeriod(dayKey, 'month'));
    setIsJumping(false);
  }

  return (
    <TabScreen>
      <Wall
        contents={failure ? undefined : lastValue}
        isCurrent={value?.total === total}
        onShowMonth={showMonth}>
        <GridCard
          period={period}
          {...turns}
          onUnit={unit => dispatch(calendarMoved({unit}))}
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
          {dots && isChosenEmpty && (
            <EmptyDay testID="empty-day" role="alert">
              <Label $bold $centred>
                {t('calendar.empty.day')}
              </Label>
              <Label $size={14} $tone="secondText" $centred>
                {dates.day(chosen, 'fullDate')}
              </Label>
            </EmptyDay>
          )}
        </GridCard>
        {!failure && lastValue?.isPeriodEmpty && (
          <EmptyPeriod $tone="secondText" $centred>
            {t(`calendar.empty.${period.unit}`)}
          </EmptyPeriod>
        )}
      </Wall>
      {isJumping && (
        <MonthJump
          shown={shown}
          lastDay={latestDay}
          months={lastValue?.months ?? []}
          onJump={showMonth}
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

const EmptyPeriod = styled(Label)`
  padding: 10px 16px;
`;
