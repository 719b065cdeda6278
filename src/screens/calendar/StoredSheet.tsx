import React, {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View, useWindowDimensions} from 'react-native';
import styled from 'styled-components/native';
import {Label} from '../../components/Label';
import {Centred} from '../../components/layout';
import {ReadFailure} from '../../components/ReadFailure';
import {KeptSheet} from '../../components/sheet/KeptSheet';
import {useDateLabels} from '../../i18n/useDateLabels';
import {drawableText} from '../../rules/note/text';
import {fittedTextSize} from '../../rules/note/textFit';
import type {IndexEntry} from '../../types/diary';
import {useStoredNote} from './useStoredNote';

interface StoredSheetProps {
  entry: IndexEntry;
  width: number;
  height: number;
  has24HourClock: boolean;
}

const TIME_HEIGHT = 64;
const MARGIN = 16;
const BODY_TEXT = 16;

/** One page of the Day viewer: a note with its time, read when it comes near. */
export const StoredSheet = memo(
  ({entry, width, height, has24HourClock}: StoredSheetProps) => {
    const {t} = useTranslation();
    const dates = useDateLabels();
    const {value: note, failure, retry} = useStoredNote(entry);
    const side = Math.floor(Math.min(width - 2 * MARGIN, height - TIME_HEIGHT));
    const {fontScale} = useWindowDimensions();
    const words = note ? drawableText(note.text).trim() : '';
    const isHardToRead =
      note &&
      words !== '' &&
      fittedTextSize(note) * side < BODY_TEXT * fontScale;
    return (
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.page}>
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
        {isHardToRead && (
          <PlainText
            testID="plain-text"
            aria-hidden
            $size={BODY_TEXT}
            style={{width: side}}>
            {words}
          </PlainText>
        )}
      </ScrollView>
    );
  },
);

/** Hidden from screen readers, to which the sheet has read it out. */
const PlainText = styled(Label)`
  flex-shrink: 0;
  text-align: auto;
`;

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingVertical: 8,
  },
});
