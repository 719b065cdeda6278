import React from 'react';
import {PAPERS} from '../../theme/papers';
import type {SheetContent} from '../../types/note';
import {Ink} from './Ink';
import {useInkImage} from './inkImage';
import {SheetMarks} from './SheetMarks';
import {Sticker} from './Sticker';

interface KeptMarksProps {
  content: SheetContent;
  side: number;
}

export function KeptMarks({
  content: {paperColor, drawing, stickers},
  side,
}: KeptMarksProps): React.ReactNode {
  const ink = useInkImage(drawing);
  return (
    drawing.length + stickers.length > 0 && (
      <SheetMarks side={side}>
        <Ink image={ink} paper={PAPERS[paperColor]} />
        {stickers.map((sticker, index) => (
          <Sticker key={index} sticker={sticker} />
        ))}
      </SheetMarks>
    )
  );
}
