import React from 'react';
import {StyleSheet, View} from 'react-native';
import {Label} from '../../../components/Label';
import {useDateLabels} from '../../../i18n/useDateLabels';
import type {WallRow} from '../../../rules/calendar/wallLayout';
import {WallNote} from './WallNote';
import type {WallNoteSetting} from './WallNote';
import {WALL_MARGIN} from './wallSizes';

interface NoteRowProps extends WallNoteSetting {
  row: WallRow;
}

export function NoteRow({
  row: {month, hasHeading, notes, top, height},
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
        {notes.map(note => (
          <WallNote
            key={note.entry.id}
            y={top + height / 2}
            {...note}
            {...setting}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: WALL_MARGIN},
  heading: {justifyContent: 'flex-end', paddingBottom: 4},
  notes: {flexDirection: 'row', justifyContent: 'space-between'},
});
