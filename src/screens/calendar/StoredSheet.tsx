import React, {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Label} from '../../components/Label';
import {Centred} from '../../components/layout';
import {ReadFailure} from '../../components/ReadFailure';
import {KeptSheet} from '../../components/sheet/KeptSheet';
import {useDateLabels} from '../../i18n/useDateLabels';
import type {IndexEntry} from '../../types/diary';
import {PlainWords} from './PlainWords';
import {useStoredNote} from './useStoredNote';

interface StoredSheetProps {
  entry: IndexEntry;
  width: number;
  height: number;
  has24HourClock: boolean;
}

const TIME_HEIGHT = 64;
const MARGIN = 16;

/** One page of the Day viewer: a note with its time, read when it comes near. */
export const StoredSheet = memo(
  ({entry, width, height, has24HourClock}: StoredSheetProps) => {
    const {t} = useTranslation();
    const dates = useDateLabels();
    const {value: note, failure, retry} = useStoredNote(entry);
    const side = Math.floor(Math.min(width - 2 * MARGIN, height - TIME_HEIGHT));
    return (
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}>
        <View style={{width: side, minHeight: side}}>
          {note && <KeptSheet note={note} side={side} />}
          {failure && <ReadFailure failure={failure} onRetry={retry} />}
          {note === null && (
            <Centred>
              <Label $tone="secondText" $centred>
                {t('day.damaged')}
              </Label>
            </Centred>
          )}
        </View>
        <Label testID="note-time" $tone="secondText" $centred>
          {note ? dates.time(note.createdAt, has24HourClock) : ' '}
        </Label>
        {note && <PlainWords note={note} side={side} />}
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
