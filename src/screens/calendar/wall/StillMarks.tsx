import React, {useEffect, useState} from 'react';
import {Image, PixelRatio, StyleSheet} from 'react-native';
import {contentOf, hasMarks} from '../../../rules/note/note';
import type {Note} from '../../../types/note';
import type {MarksPainter} from './marksPainter';

interface StillMarksProps {
  note: Note;
  side: number;
  /** How far down the wall it hangs. */
  y: number;
  painter: MarksPainter;
}

/** Ink and stickers as a plain image: a browser has only 16 canvases, and a phone pays for each. */
export function StillMarks({
  note,
  side,
  y,
  painter,
}: StillMarksProps): React.ReactNode {
  const [painted, setPainted] = useState<{of: Note; uri: string}>();

  useEffect(() => {
    if (hasMarks(contentOf(note))) {
      const pixels = PixelRatio.getPixelSizeForLayoutSize(side);
      return painter.paint({note, pixels, y}, uri =>
        setPainted({of: note, uri}),
      );
    }
  }, [note, side, y, painter]);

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
