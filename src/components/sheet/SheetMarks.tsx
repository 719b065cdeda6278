import {
  FilterMode,
  Group,
  Image,
  MipmapMode,
  Path,
} from '@shopify/react-native-skia';
import type {SkImage} from '@shopify/react-native-skia';
import React from 'react';
import type {DerivedValue} from 'react-native-reanimated';
import {STICKER_SIZE} from '../../rules/note/sticker';
import {lineWidthOf} from '../../rules/note/stroke';
import type {Paper} from '../../theme/papers';
import type {PlacedSticker, Stroke} from '../../types/note';
import {Sticker} from './Sticker';
import {isKnownSticker} from './stickerArt';

export type Pen = Omit<Stroke, 'points'>;

/** The line under the finger, which changes without a React render. */
export interface LiveLine {
  pen: Pen;
  path: DerivedValue<string>;
}

interface SheetMarksProps {
  side: number;
  paper: Paper;
  ink: SkImage | null;
  stickers: PlacedSticker[];
  liveLine?: LiveLine;
}

export const SMOOTH = {filter: FilterMode.Linear, mipmap: MipmapMode.Linear};

/** Ink and stickers, on a clear canvas over the paper and the text, so that erasing takes ink only. */
export const SheetMarks = ({
  side,
  paper,
  ink,
  stickers,
  liveLine,
}: SheetMarksProps): React.JSX.Element => (
  <Group transform={[{scale: side}]}>
    <Image
      image={ink}
      x={0}
      y={0}
      width={1}
      height={1}
      fit="fill"
      sampling={SMOOTH}
    />
    {liveLine && (
      <Path
        path={liveLine.path}
        style="stroke"
        strokeCap="round"
        strokeJoin="round"
        strokeWidth={lineWidthOf(liveLine.pen)}
        color={paper.inks[liveLine.pen.color]}
        blendMode={liveLine.pen.eraser ? 'clear' : 'srcOver'}
      />
    )}
    {stickers.map(
      ({stickerId, x, y, scale, rotation}, index) =>
        isKnownSticker(stickerId) && (
          <Sticker
            key={index}
            id={stickerId}
            x={x}
            y={y}
            size={STICKER_SIZE * scale}
            degrees={rotation}
          />
        ),
    )}
  </Group>
);
