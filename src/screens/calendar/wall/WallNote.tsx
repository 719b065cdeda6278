import {useNavigation} from '@react-navigation/native';
import React, {memo, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {describeSheet} from '../../../components/sheet/describeSheet';
import {NoteSheet} from '../../../components/sheet/NoteSheet';
import {Tappable} from '../../../components/Tappable';
import {useDateLabels} from '../../../i18n/useDateLabels';
import type {HungNote} from '../../../rules/calendar/wallLayout';
import {contentOf} from '../../../rules/note/note';
import type {Failure} from '../../../types/failure';
import {FaultyNote} from '../FaultyNote';
import {useStoredNote} from '../useStoredNote';
import type {MarksPainter} from './marksPainter';
import {NoteCaption} from './NoteCaption';
import {StillMarks} from './StillMarks';
import type {WallSizes} from './wallSizes';

export interface FailedRead {
  failure: Failure;
  retry(): void;
}

/** What all the wall's notes share. */
export interface WallNoteSetting {
  sizes: WallSizes;
  painter: MarksPainter;
  has24HourClock: boolean;
  /** The result takes the report back. */
  onFailure(read: FailedRead): () => void;
}

interface WallNoteProps extends WallNoteSetting, HungNote {
  /** How far down the wall it hangs. */
  y: number;
}

/** A note in miniature, under its date and time. It is bare paper until it has been read. */
export const WallNote = memo(
  ({
    entry,
    opensDay,
    y,
    sizes,
    painter,
    has24HourClock,
    onFailure,
  }: WallNoteProps) => {
    const {t} = useTranslation();
    const dates = useDateLabels();
    const navigation = useNavigation();
    const {side} = sizes;
    const {id: noteId, dayKey} = entry;
    const {note, fault, failure, isStoreDown, retry} = useStoredNote(entry);
    const content = note && contentOf(note);
    const time = note && dates.time(note.createdAt, has24HourClock);
    const spoken = [
      dates.day(dayKey, 'fullDate'),
      time,
      content && describeSheet(content, t),
      fault && t(`day.${fault}`),
    ];

    useEffect(
      () => (failure && isStoreDown ? onFailure({failure, retry}) : undefined),
      [failure, isStoreDown, retry, onFailure],
    );
    // It may have been read in the Day viewer meanwhile.
    useEffect(
      () => failure && navigation.addListener('focus', retry),
      [failure, retry, navigation],
    );

    return (
      <Tappable
        testID={`wall-note-${noteId}`}
        aria-label={spoken.filter(Boolean).join(', ')}
        onPress={() =>
          navigation.navigate('Day', {dayKey, noteId, from: 'wall'})
        }
        style={{width: side}}>
        <NoteCaption {...{dayKey, time, opensDay, sizes}} />
        {fault ? (
          <FaultyNote fault={fault} side={side} />
        ) : (
          <NoteSheet content={content ?? entry} side={side} isMiniature>
            {note && <StillMarks {...{note, side, y, painter}} />}
          </NoteSheet>
        )}
      </Tappable>
    );
  },
);
