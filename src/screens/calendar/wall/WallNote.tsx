import {useNavigation} from '@react-navigation/native';
import React, {memo, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import styled from 'styled-components/native';
import {Label} from '../../../components/Label';
import {describeSheet} from '../../../components/sheet/describeSheet';
import {NoteSheet} from '../../../components/sheet/NoteSheet';
import {Tappable} from '../../../components/Tappable';
import {useDateLabels} from '../../../i18n/useDateLabels';
import {contentOf} from '../../../rules/note/note';
import type {IndexEntry} from '../../../types/diary';
import type {Failure} from '../../../types/failure';
import {DamagedNote} from '../DamagedNote';
import {useStoredNote} from '../useStoredNote';
import type {MarksPainter} from './marksPainter';
import {StillMarks} from './StillMarks';
import type {WallSizes} from './wallSizes';

/** What all the wall's notes share. */
export interface WallNoteSetting {
  sizes: WallSizes;
  painter: MarksPainter;
  has24HourClock: boolean;
  onFailure(failure: Failure): void;
}

interface WallNoteProps extends WallNoteSetting {
  entry: IndexEntry;
  /** The first of its day to come on the wall, which alone bears the date. */
  opensDay: boolean;
  /** How far down the wall it hangs. */
  y: number;
}

/** A note in miniature, under its time. It is bare paper until it has been read. */
export const WallNote = memo(
  ({
    entry,
    opensDay,
    y,
    sizes: {side, caption, hasTwoLines},
    painter,
    has24HourClock,
    onFailure,
  }: WallNoteProps) => {
    const {t} = useTranslation();
    const dates = useDateLabels();
    const navigation = useNavigation();
    const {id: noteId, dayKey} = entry;
    const {value: note, failure} = useStoredNote(entry);
    const content = note && contentOf(note);
    const time = note && dates.time(note.createdAt, has24HourClock);
    const spoken = [
      dates.day(dayKey, 'fullDate'),
      time,
      content && describeSheet(content, t),
      note === null && t('day.damaged'),
    ];

    useEffect(() => {
      if (failure) {
        onFailure(failure);
      }
    }, [failure, onFailure]);

    return (
      <Tappable
        testID={`wall-note-${noteId}`}
        aria-label={spoken.filter(Boolean).join(', ')}
        onPress={() =>
          navigation.navigate('Day', {dayKey, noteId, from: 'wall'})
        }
        style={{width: side}}>
        <View
          style={[
            styles.caption,
            hasTwoLines ? styles.twoLines : styles.oneLine,
            {height: caption},
          ]}>
          {opensDay && (
            <DayTab $size={12} $bold numberOfLines={1}>
              {dates.day(dayKey, 'shortDay')}
            </DayTab>
          )}
          <Label $size={12} $tone="secondText" numberOfLines={1}>
            {time}
          </Label>
        </View>
        {note === null ? (
          <DamagedNote side={side} />
        ) : (
          <NoteSheet content={content ?? entry} side={side} isMiniature>
            {note && <StillMarks {...{note, side, y, painter}} />}
          </NoteSheet>
        )}
      </Tappable>
    );
  },
);

const DayTab = styled(Label)`
  flex-shrink: 0;
  padding: 2px 7px;
  border-radius: 5px;
  overflow: hidden;
  color: ${({theme}) => theme.background};
  background-color: ${({theme}) => theme.secondText};
`;

const styles = StyleSheet.create({
  caption: {alignSelf: 'stretch', columnGap: 6, paddingBottom: 4},
  oneLine: {flexDirection: 'row', alignItems: 'center'},
  twoLines: {alignItems: 'flex-start', justifyContent: 'flex-end'},
});
