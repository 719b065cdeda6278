import {useIsFocused, useNavigation} from '@react-navigation/native';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {Label} from '../../components/Label';
import {TabScreen} from '../../components/layout';
import {Pending} from '../../components/Pending';
import {useAnnouncement} from '../../components/useAnnouncement';
import {useDateLabels} from '../../i18n/useDateLabels';
import {isInPeriod} from '../../rules/calendar/periods';
import {countBetween, dotOn} from '../../rules/calendar/readingOrder';
import {
  useDiaryDispatch,
  useDiarySelector,
  useWholeIndex,
} from '../../store/hooks';
import {calendarMoved} from '../../store/slices/calendar';
import {showPeriod} from '../../store/thunks/calendar';
import type {IndexEntry} from '../../types/diary';
import {DayGrid} from './DayGrid';
import {GridCard} from './GridCard';
import {MonthJump} from './MonthJump';
import {useDateConventions} from './useDateConventions';
import {usePeriod} from './usePeriod';
import {Wall} from './wall/Wall';

function Days({entries}: {entries: IndexEntry[]}): React.JSX.Element {
  const {t} = useTranslation();
  const dates = useDateLabels();
  const navigation = useNavigation();
  const dispatch = useDiaryDispatch();
  const {weekStart} = useDateConventions();
  const today = useDiarySelector(state => state.index.today);
  const chosen = useDiarySelector(state => state.calendar.chosen);
  const [isJumping, setIsJumping] = useState(false);
  const {latestDay, shown, period, ...turns} = usePeriod(today, weekStart);
  const {firstDay, lastDay} = period;
  const isPeriodEmpty = countBetween(entries, firstDay, lastDay) === 0;
  const isChosenEmpty =
    chosen && isInPeriod(period, chosen) && !dotOn(entries, chosen);
  const emptyDayAlert = useAnnouncement(
    isChosenEmpty
      ? `${t('calendar.empty.day')}\n${dates.day(chosen, 'fullDate')}`
      : null,
    'alert',
  );

  function choose(dayKey: string): void {
    dispatch(calendarMoved({shown: dayKey, chosen: dayKey}));
    if (dotOn(entries, dayKey)) {
      navigation.navigate('Day', {dayKey, from: 'grid'});
    }
  }

  function showMonth(dayKey: string): void {
    dispatch(showPeriod(dayKey, 'month'));
    setIsJumping(false);
  }

  return (
    <>
      <Wall {...{entries, lastDay, isPeriodEmpty}} onShowMonth={showMonth}>
        <GridCard
          period={period}
          {...turns}
          onUnit={unit => dispatch(calendarMoved({unit}))}
          onJump={() => setIsJumping(true)}>
          <DayGrid
            {...{period, weekStart, entries, today}}
            selected={chosen ?? today}
            onChoose={choose}
            onTurn={by => (by > 0 ? turns.onNext : turns.onPrevious)?.()}
          />
          {isChosenEmpty && (
            <EmptyDay testID="empty-day" {...emptyDayAlert}>
              <Label $bold $centred>
                {t('calendar.empty.day')}
              </Label>
              <Label $size={14} $tone="secondText" $centred>
                {dates.day(chosen, 'fullDate')}
              </Label>
            </EmptyDay>
          )}
        </GridCard>
        {isPeriodEmpty && (
          <EmptyPeriod $tone="secondText" $centred>
            {t(`calendar.empty.${period.unit}`)}
          </EmptyPeriod>
        )}
      </Wall>
      {isJumping && (
        <MonthJump
          {...{entries, shown, weekStart}}
          lastDay={latestDay}
          onJump={showMonth}
          onClose={() => setIsJumping(false)}
        />
      )}
    </>
  );
}

export function DaysScreen(): React.JSX.Element {
  const {entries, ...loading} = useWholeIndex(useIsFocused());
  return (
    <TabScreen>
      {entries ? <Days entries={entries} /> : <Pending {...loading} />}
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
