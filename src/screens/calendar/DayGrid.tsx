import React, {useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import type {DateData} from 'react-native-calendars';
import Calendar from 'react-native-calendars/src/calendar';
import Week from 'react-native-calendars/src/expandableCalendar/week';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import {Label} from '../../components/Label';
import {Row} from '../../components/layout';
import {useDateLabels} from '../../i18n/useDateLabels';
import type {Period} from '../../rules/calendar/periods';
import {
  addDays,
  daysBetween,
  weekdayOf,
  yearOf,
} from '../../rules/calendar/days';
import {DayCell, DayGridContext} from './DayCell';
import type {DayGridState} from './DayCell';

interface DayGridProps extends DayGridState {
  period: Period;
  weekStart: number;
  onTurn(by: 1 | -1): void;
}

const SWIPE_DISTANCE = 40;
const THEME = {calendarBackground: 'transparent', weekVerticalMargin: 0};
const NoHeader = (): null => null;

/** The library misreads early years. The calendar repeats every 400, so it is shown one like ours. */
const likeDay = (dayKey: string): string =>
  `${2000 + (yearOf(dayKey) % 400)}${dayKey.slice(4)}`;

export function DayGrid({
  period: {unit, firstDay},
  weekStart,
  onTurn,
  ...cells
}: DayGridProps): React.JSX.Element {
  const dates = useDateLabels();
  const current = likeDay(firstDay);
  const weekdays = Array.from({length: 7}, (_, column) =>
    dates.day(
      addDays(current, weekStart - weekdayOf(current) + column),
      'weekday',
    ),
  );
  const dayComponent = useCallback(
    ({date}: {date?: DateData}) => {
      const offset = daysBetween(current, date!.dateString);
      const dateString = addDays(firstDay, offset);
      // The first and the last week of all are short.
      return daysBetween(firstDay, dateString) === offset ? (
        <DayCell date={{...date!, dateString}} />
      ) : null;
    },
    [current, firstDay],
  );
  // One swipe for both views: the library's scrolling strip can skip a week.
  const swipe = usePanGesture({
    testID: 'calendar-swipe',
    runOnJS: true,
    activeOffsetX: [-12, 12],
    failOffsetY: [-24, 24],
    onDeactivate: ({translationX, canceled}) => {
      if (!canceled && Math.abs(translationX) >= SWIPE_DISTANCE) {
        onTurn(translationX < 0 ? 1 : -1);
      }
    },
  });
  // Keyed by period: told of a new month, the library would announce it in English.
  const calendar = {
    current,
    firstDay: weekStart,
    theme: THEME,
    dayComponent,
    style: styles.flush,
  };

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View testID="day-grid" collapsable={false}>
        <Row aria-hidden>
          {weekdays.map((name, day) => (
            <Weekday
              key={day}
              $size={12}
              $tone="secondText"
              $centred
              maxFontSizeMultiplier={1.5}>
              {name}
            </Weekday>
          ))}
        </Row>
        <DayGridContext value={cells}>
          {unit === 'month' ? (
            <Calendar
              key={firstDay}
              {...calendar}
              hideExtraDays
              customHeader={NoHeader}
            />
          ) : (
            <Week key={firstDay} {...calendar} />
          )}
        </DayGridContext>
      </View>
    </GestureDetector>
  );
}

const Weekday = styled(Label)`
  flex: 1;
  padding: 4px 0 6px;
`;

const styles = StyleSheet.create({
  flush: {marginTop: 0, marginBottom: 0, paddingLeft: 0, paddingRight: 0},
});
