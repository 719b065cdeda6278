import React, {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Label} from '../../components/Label';
import {ReadFailure} from '../../components/ReadFailure';
import {ReadableSheet} from '../../components/sheet/ReadableSheet';
import {useDateLabels} from '../../i18n/useDateLabels';
import type {IndexEntry} from '../../types/diary';
import {FaultyNote} from './FaultyNote';
import {useStoredNote} from './useStoredNote';

interface StoredSheetProps {
  entry: IndexEntry;
  /** Off for the slides that wait on either side. */
  isInView: boolean;
  width: number;
  height: number;
  has24HourClock: boolean;
}

const TIME_HEIGHT = 64;
const MARGIN = 16;

/** One slide of the Day viewer: a note with its time, read when it comes near. */
export const StoredSheet = memo(
  ({entry, isInView, width, height, has24HourClock}: StoredSheetProps) => {
    const {t} = useTranslation();
    const dates = useDateLabels();
    const {note, fault, failure, retry} = useStoredNote(entry);
    const side = Math.floor(Math.min(width - 2 * MARGIN, height - TIME_HEIGHT));
    return (
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}>
        {note && (
          <ReadableSheet note={note} side={side}>
            <Label testID="note-time" $tone="secondText" $centred>
              {dates.time(note.createdAt, has24HourClock)}
            </Label>
          </ReadableSheet>
        )}
        {fault === 'damaged' && <FaultyNote fault={fault} side={side} />}
        {failure && isInView && (
          <ReadFailure
            title={t('day.unreadable')}
            failure={failure}
            onRetry={retry}
          />
        )}
      </ScrollView>
    );
  },
);

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingVertical: 8,
  },
});
