import dayjs from 'dayjs';
import React, {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import Week from 'react-native-calendars/src/expandableCalendar/week';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import {Label} from '../../components/Label';
import {Row} from '../../components/layout';
import {useDateLabels} from '../../i18n/useDateLabels';
import {pageAround} from '../../rules/calendar/calendarPages';
import type {PageUnit} from '../../rules/calendar/calendarPages';
import {DayCell, DayGridContext} from './DayCell';
import type {DayGridState} from './DayCell';

interface DayGridProps extends DayGridState {
  /** Any day on the page. */
  shown: string;
  unit: PageUnit;
  onTurn(by: 1 | -1): void;
}

const SWIPE_DISTANCE = 40;
const THEME = {calendarBackground: 'transparent', weekVerticalMargin: 0};
const NoHeader = (): null => null;

export function DayGrid({
  shown,
  unit,
  onTurn,
  ...cells
}: DayGridProps): React.JSX.Element {
  const dates = useDateLabels();
  const [firstDay] = pageAround(shown, unit);
  const weekdays = useMemo(
    () =>
      Array.from({length: 7}, (_, day) =>
        dates.day(dayjs().day(day).format('YYYY-MM-DD'), 'weekday'),
      ),
    [dates],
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
  // Keyed by page: told of a new month, the library would announce it in English.
  const page = {
    current: firstDay,
    theme: THEME,
    dayComponent: DayCell,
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
              {...page}
              hideExtraDays
              customHeader={NoHeader}
            />
          ) : (
            <Week key={firstDay} {...page} />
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
