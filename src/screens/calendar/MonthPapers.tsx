import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'styled-components/native';
import {OWN_COLOURS} from '../../components/inBrowser';
import {monthOf} from '../../rules/calendar/dates';
import {daysOfMonth, weekdayOf} from '../../rules/calendar/days';
import {dotOn} from '../../rules/calendar/readingOrder';
import {PAPERS, tinyRimOf} from '../../theme/papers';
import type {IndexEntry} from '../../types/diary';

interface MonthPapersProps {
  entries: IndexEntry[];
  firstDay: string;
  weekStart: number;
  /** From one day to the next, in whole points. */
  pitch: number;
}

const GAP = 2;
const SPECK = 3;

/** A month in small: a tiny sheet of its dot's paper for a day with notes, and a speck for any other. */
export function MonthPapers({
  entries,
  firstDay,
  weekStart,
  pitch,
}: MonthPapersProps): React.JSX.Element {
  const {dark, speck} = useTheme();
  const firstCell = (weekdayOf(firstDay) - weekStart + 7) % 7;
  return (
    <View
      testID={`papers-${monthOf(firstDay)}`}
      style={{width: 7 * pitch - GAP, height: 6 * pitch - GAP, ...OWN_COLOURS}}>
      {daysOfMonth(firstDay).map((dayKey, day) => {
        const dot = dotOn(entries, dayKey);
        const paper = dot && PAPERS[dot.latest.paperColor];
        const side = paper ? pitch - GAP : SPECK;
        const inset = (pitch - GAP - side) / 2;
        const look = {
          left: ((firstCell + day) % 7) * pitch + inset,
          top: Math.floor((firstCell + day) / 7) * pitch + inset,
          width: side,
          height: side,
          backgroundColor: paper?.sheet ?? speck,
          borderColor: paper ? tinyRimOf(paper, dark) : speck,
        };
        return (
          <View
            key={day}
            testID={`${paper ? 'tiny-sheet' : 'speck'}-${dayKey}`}
            style={[styles.day, paper ? styles.sheet : styles.speck, look]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  day: {position: 'absolute', borderWidth: 0.7},
  sheet: {borderRadius: 1.5, borderBottomRightRadius: 4.5},
  speck: {borderRadius: SPECK / 2},
});
