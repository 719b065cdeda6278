import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ViewProps, ViewStyle} from 'react-native';
import {PAPERS} from '../../theme/papers';
import type {Paper} from '../../theme/papers';
import type {SheetContent} from '../../types/note';
import {ClearLayer} from '../layout';
import {describeSheet} from './describeSheet';
import {KeptText} from './KeptText';

interface NoteSheetProps extends React.PropsWithChildren {
  /** A paper alone gives a bare sheet, for a note that is yet to be read. */
  content: SheetContent | Pick<SheetContent, 'paperColor'>;
  side: number;
  /** The editor's text field, in place of the kept text. */
  field?: React.ReactNode;
}

const CORNER = 0.085;

function paperStyles(
  paper: Paper,
  side: number,
): Record<'face' | 'edge' | 'corner', ViewStyle> {
  const corner = CORNER * side;
  const outline = {borderRadius: 2, borderBottomRightRadius: corner};
  return {
    face: {
      ...outline,
      width: side,
      height: side,
      backgroundColor: paper.sheet,
      boxShadow: `0 3px 10px ${paper.text}40`,
    },
    edge: {...outline, borderWidth: 1, borderColor: paper.edge},
    corner: {
      width: corner,
      height: corner,
      borderTopLeftRadius: corner / 6,
      borderBottomRightRadius: corner,
      borderColor: paper.edge,
      backgroundColor: paper.fold,
      boxShadow: `-1px -1px 3px ${paper.edge}66`,
    },
  };
}

/** A note's paper and words, at any size. Its ink and stickers come as children. */
export function NoteSheet({
  content,
  side,
  field,
  children,
}: NoteSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const paper = PAPERS[content.paperColor];
  const paperStyle = paperStyles(paper, side);
  const isWritten = 'text' in content;
  const spoken: ViewProps | false = isWritten && {
    testID: 'sheet',
    accessible: !field,
    role: field ? 'group' : 'img',
    'aria-label': describeSheet(field ? {...content, text: ''} : content, t),
  };
  return (
    <View testID="bare-sheet" {...spoken} style={paperStyle.face}>
      {isWritten && (field ?? <KeptText content={content} side={side} />)}
      <ClearLayer style={paperStyle.edge} />
      <View style={[styles.corner, paperStyle.corner]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    borderWidth: 1,
    pointerEvents: 'none',
  },
});
