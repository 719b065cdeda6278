import React from 'react';
import {StyleSheet, View} from 'react-native';
import type {ViewStyle} from 'react-native';
import {useTheme} from 'styled-components/native';
import {OWN_COLOURS} from '../../components/inBrowser';
import {monthOf} from '../../rules/calendar/dates';
import {daysOfMonth, weekdayOf} from '../../rules/calendar/days';
import {dotOn} from '../../rules/calendar/readingOrder';
import {remembered} from '../../rules/remember';
import {PAPERS, tinyRimOf} from '../../theme/papers';
import type {Tokens} from '../../theme/tokens';
import type {IndexEntry} from '../../types/diary';

interface MonthPapersProps {
  entries: IndexEntry[];
  firstDay: string;
  weekStart: number;
  /** From one day to the next, in whole points. */
  pitch: number;
}

const GAP = 2;

/** A month in small: a tiny sheet of its dot's paper for a day with notes, and a speck for any other. */
export function MonthPapers({
  entries,
  firstDay,
  weekStart,
  pitch,
}: MonthPapersProps): React.JSX.Element {
  const looks = looksIn(useTheme());
  const firstCell = (weekdayOf(firstDay) - weekStart + 7) % 7;
  return (
    <View
      testID={`papers-${monthOf(firstDay)}`}
      style={{width: 7 * pitch - GAP, height: 6 * pitch - GAP, ...OWN_COLOURS}}>
      {daysOfMonth(firstDay).map((dayKey, day) => {
        const paper = dotOn(entries, dayKey)?.latest.paperColor;
        const place = {
          left: ((firstCell + day) % 7) * pitch,
          top: Math.floor((firstCell + day) / 7) * pitch,
          width: pitch - GAP,
          height: pitch - GAP,
        };
        return (
          <View
            key={day}
            testID={`${paper === undefined ? 'speck' : 'tiny-sheet'}-${dayKey}`}
            style={[looks[paper ?? 'speck'], place]}
          />
        );
      })}
    </View>
  );
}

/** Made once, since a browser changes a class faster than it does colours, 365 times over. */
const looksIn = remembered(
  ({dark, speck}: Tokens): Record<string, ViewStyle> =>
    StyleSheet.create({
      speck: {
        position: 'absolute',
        borderRadius: '50%',
        backgroundColor: speck,
        transform: [{scale: 0.28}],
      },
      ...Object.fromEntries(
        PAPERS.map((paper, index) => [
          index,
          {
            position: 'absolute',
            borderWidth: 0.7,
            borderRadius: 1.5,
            borderBottomRightRadius: 4.5,
            borderColor: tinyRimOf(paper, dark),
            backgroundColor: paper.sheet,
          },
        ]),
      ),
    }),
);
