import React from 'react';
import {PAPERS} from '../../theme/papers';
import type {SheetContent} from '../../types/note';
import {Marks} from './Marks';

interface KeptMarksProps {
  content: SheetContent;
  side: number;
}

export function KeptMarks({
  content: {paperColor, drawing, stickers},
  side,
}: KeptMarksProps): React.ReactNode {
  return (
    drawing.length + stickers.length > 0 && (
      <Marks paper={PAPERS[paperColor]} {...{side, drawing, stickers}} />
    )
  );
}
