import React, {useEffect, useMemo, useState} from 'react';
import {Image, PixelRatio, StyleSheet} from 'react-native';
import type {Note, SheetContent} from '../../../types/note';
import type {MarksPainter} from './marksPainter';

interface StillMarksProps {
  note: Note;
  content: SheetContent;
  side: number;
  painter: MarksPainter;
}

/** Ink and stickers as a plain image: a browser has only 16 canvases, and a phone pays for each. */
export function StillMarks({
  note,
  content,
  side,
  painter,
}: StillMarksProps): React.ReactNode {
  const hasMarks = content.drawing.length + content.stickers.length > 0;
  const order = useMemo(
    () => ({note, content, pixels: PixelRatio.getPixelSizeForLayoutSize(side)}),
    [note, content, side],
  );
  const [painted, setPainted] = useState<{of: Note; uri: string}>();

  useEffect(() => {
    if (hasMarks) {
      return painter.paint(order, uri => setPainted({of: order.note, uri}));
    }
  }, [hasMarks, order, painter]);

  return (
    painted?.of === note && (
      <Image
        testID="still-marks"
        aria-hidden
        source={{uri: painted.uri}}
        fadeDuration={0}
        style={[styles.image, {width: side, height: side}]}
      />
    )
  );
}

const styles = StyleSheet.create({
  image: {position: 'absolute', top: 0, left: 0},
});
