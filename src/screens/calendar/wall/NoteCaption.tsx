import React from 'react';
import {StyleSheet, View} from 'react-native';
import styled from 'styled-components/native';
import {Label} from '../../../components/Label';
import {useDateLabels} from '../../../i18n/useDateLabels';
import type {WallSizes} from './wallSizes';

interface NoteCaptionProps {
  dayKey: string;
  /** Absent until the note has been read. */
  time?: string;
  /** A day's first note has its date on a dark tab. */
  opensDay: boolean;
  sizes: WallSizes;
}

export function NoteCaption({
  dayKey,
  time,
  opensDay,
  sizes: {caption, captionLines},
}: NoteCaptionProps): React.JSX.Element {
  const dates = useDateLabels();
  const Day = opensDay ? DayTab : Quiet;
  return (
    <View
      style={[
        styles.caption,
        captionLines > 1 ? styles.stacked : styles.oneLine,
        {height: caption},
      ]}>
      <Day $bold={opensDay} numberOfLines={Math.max(1, captionLines - 1)}>
        {dates.day(dayKey, 'shortDay')}
      </Day>
      {/* The blank holds the time's line, so that the date doesn't jump when it comes. */}
      <Quiet numberOfLines={1}>{time ?? '\u00a0'}</Quiet>
    </View>
  );
}

const Quiet = styled(Label).attrs({$size: 12, $tone: 'secondText'})``;

const DayTab = styled(Quiet)`
  flex-shrink: 0;
  padding: 2px 6px;
  border-radius: 5px;
  overflow: hidden;
  color: ${({theme}) => theme.background};
  background-color: ${({theme}) => theme.secondText};
`;

const styles = StyleSheet.create({
  caption: {alignSelf: 'stretch', columnGap: 8, paddingBottom: 4},
  oneLine: {flexDirection: 'row', alignItems: 'center'},
  stacked: {alignItems: 'flex-start', justifyContent: 'flex-end'},
});
