import React from 'react';
import {StyleSheet, View} from 'react-native';
import {Label} from '../../../components/Label';
import {useDateLabels} from '../../../i18n/useDateLabels';
import type {WallRow} from '../../../rules/calendar/wallLayout';
import type {RankedDays} from '../../../types/diary';
import {WallNote} from './WallNote';
import type {WallNoteSetting} from './WallNote';
import {WALL_MARGIN} from './wallSizes';

interface NoteRowProps extends WallNoteSetting {
  row: WallRow;
  /** The days that have been read so far. */
  days?: RankedDays;
}

export function NoteRow({
  row: {month, hasHeading, ranks, top, height},
  days: {firstRank, entries} = {firstRank: 0, entries: []},
  ...setting
}: NoteRowProps): React.JSX.Element {
  const dates = useDateLabels();
  return (
    <View style={[styles.row, {height}]}>
      {hasHeading && (
        <View style={[styles.heading, {height: setting.sizes.heading}]}>
          <Label role="heading" $size={18} $bold numberOfLines={1}>
            {dates.day(month, 'month')}
          </Label>
        </View>
      )}
      <View style={styles.notes}>
        {ranks.map(rank => {
          const entry = entries[rank - firstRank];
          const later = entries[rank - firstRank + 1];
          return (
            entry && (
              <WallNote
                key={entry.id}
                opensDay={later?.dayKey !== entry.dayKey}
                y={top + height / 2}
                entry={entry}
                {...setting}
              />
            )
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: WALL_MARGIN},
  heading: {justifyContent: 'flex-end', paddingBottom: 4},
  notes: {flexDirection: 'row', justifyContent: 'space-between'},
});
