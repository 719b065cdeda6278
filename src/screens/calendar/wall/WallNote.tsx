import React, {memo, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import styled from 'styled-components/native';
import {Label} from '../../../components/Label';
import {Row} from '../../../components/layout';
import {describeSheet} from '../../../components/sheet/describeSheet';
import {NoteSheet} from '../../../components/sheet/NoteSheet';
import {Tappable} from '../../../components/Tappable';
import {useDateLabels} from '../../../i18n/useDateLabels';
import {contentOf} from '../../../rules/note/note';
import type {IndexEntry} from '../../../types/diary';
import type {Failure} from '../../../types/failure';
import {useStoredNote} from '../useStoredNote';
import type {MarksPainter} from './marksPainter';
import {StillMarks} from './StillMarks';

interface WallNoteProps {
  entry: IndexEntry;
  side: number;
  painter: MarksPainter;
  has24HourClock: boolean;
  onOpen(dayKey: string, noteId: string): void;
  onFailure(failure: Failure): void;
}

/** A note in miniature, over its day and time. */
export const WallNote = memo(
  ({
    entry,
    side,
    painter,
    has24HourClock,
    onOpen,
    onFailure,
  }: WallNoteProps) => {
    const {t} = useTranslation();
    const dates = useDateLabels();
    const {value: note, failure} = useStoredNote(entry);
    const content = note && contentOf(note);
    const time = note && dates.time(note.createdAt, has24HourClock);
    const spoken = [
      dates.day(entry.dayKey, 'fullDate'),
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
        testID={`wall-note-${entry.id}`}
        aria-label={spoken.filter(Boolean).join(', ')}
        onPress={() => onOpen(entry.dayKey, entry.id)}
        style={[styles.note, {width: side}]}>
        {note && content ? (
          <NoteSheet content={content} side={side}>
            <StillMarks {...{note, content, side, painter}} />
          </NoteSheet>
        ) : (
          <Blank style={{minHeight: side}}>
            {note === null && (
              <Label $size={14} $tone="secondText" $centred>
                {t('day.damaged')}
              </Label>
            )}
          </Blank>
        )}
        <Caption>
          <Label $size={12} $centred>
            {dates.day(entry.dayKey, 'shortDay')}
          </Label>
          <Label $size={12} $tone="secondText">
            {time}
          </Label>
        </Caption>
      </Tappable>
    );
  },
);

const Caption = styled(Row)`
  flex-wrap: wrap;
  justify-content: center;
  column-gap: 8px;
`;

const Blank = styled.View`
  align-self: stretch;
  justify-content: center;
  padding: 10px;
  border-radius: 2px;
  background-color: ${({theme}) => theme.card};
`;

const styles = StyleSheet.create({
  note: {justifyContent: 'flex-start', gap: 7},
});
