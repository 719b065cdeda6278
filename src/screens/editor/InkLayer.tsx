import {ColorMatrix, Path} from '@shopify/react-native-skia';
import React, {memo, useCallback, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {inkMatrix, snapshotInk} from '../../components/sheet/inkSurface';
import {SheetImage, SheetMarks} from '../../components/sheet/SheetMarks';
import {useSnapshot} from '../../components/sheet/useSnapshot';
import {lineWidthOf} from '../../rules/note/stroke';
import type {Pen} from '../../rules/note/stroke';
import type {Paper} from '../../theme/papers';
import type {Stroke} from '../../types/note';
import {usePenLine} from './usePenLine';

interface InkLayerProps {
  drawing: Stroke[];
  pen: Pen;
  paper: Paper;
  side: number;
  isActive: boolean;
}

/** A canvas takes its children a task after React commits; an effect among them runs once it has. */
function AfterDrawing({run}: {run(): void}): null {
  useEffect(run, [run]);
  return null;
}

/** The draft's ink, on a canvas of its own so that a pen point redraws no stickers. */
export const InkLayer = memo(
  ({drawing, pen, paper, side, isActive}: InkLayerProps) => {
    const image = useSnapshot(
      useCallback(
        () => (drawing.length > 0 ? snapshotInk(drawing) : null),
        [drawing],
      ),
    );
    const {gesture, path, onInkShown} = usePenLine(pen, drawing, side);
    return (
      <>
        <SheetMarks side={side}>
          <SheetImage image={image}>
            <ColorMatrix matrix={inkMatrix(paper)} />
          </SheetImage>
          <Path
            path={path}
            style="stroke"
            strokeCap="round"
            strokeJoin="round"
            strokeWidth={lineWidthOf(pen)}
            color={paper.inks[pen.color]}
            blendMode={pen.eraser ? 'clear' : 'srcOver'}
          />
          <AfterDrawing run={onInkShown} />
        </SheetMarks>
        {isActive && (
          <GestureDetector gesture={gesture}>
            <View collapsable={false} style={StyleSheet.absoluteFill} />
          </GestureDetector>
        )}
      </>
    );
  },
);
