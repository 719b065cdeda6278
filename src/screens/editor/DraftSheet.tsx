import React, {useState} from 'react';
import {KeptText} from '../../components/sheet/KeptText';
import {NoteSheet} from '../../components/sheet/NoteSheet';
import {hasMarks} from '../../rules/note/note';
import type {Pen} from '../../rules/note/stroke';
import {PAPERS} from '../../theme/papers';
import type {SheetContent} from '../../types/note';
import {FoldOrigin} from './FoldOrigin';
import {InkLayer} from './InkLayer';
import type {Mode} from './ModeSwitch';
import {StickerHandles} from './StickerHandles';
import {StickerLayer} from './StickerLayer';
import {TextField} from './TextField';
import type {Rewrite} from './useRewrite';
import type {StickerEditing} from './useStickers';

interface DraftSheetProps {
  content: SheetContent;
  side: number;
  mode: Mode;
  pen: Pen;
  editing: StickerEditing;
  rewrite: Rewrite;
  onCaretMove(y: number): void;
}

/** The sheet being written. Only the chosen mode takes touches. */
export function DraftSheet({
  content,
  side,
  mode,
  pen,
  editing,
  rewrite,
  onCaretMove,
}: DraftSheetProps): React.JSX.Element {
  const {drawing, stickers} = content;
  const paper = PAPERS[content.paperColor];
  // A draft with marks is shown first, with no keyboard over it. Choosing Text asks for one.
  const [startsFocused, setStartsFocused] = useState(!hasMarks(content));
  if (mode !== 'text' && !startsFocused) {
    setStartsFocused(true);
  }
  return (
    <FoldOrigin>
      <NoteSheet
        content={content}
        side={side}
        words={
          mode === 'text' ? (
            <TextField
              {...{content, side, startsFocused, rewrite, onCaretMove}}
            />
          ) : (
            <KeptText {...{content, side}} isAlone={false} />
          )
        }>
        {(mode === 'draw' || drawing.length > 0) && (
          <InkLayer
            {...{drawing, pen, paper, side}}
            isActive={mode === 'draw'}
          />
        )}
        {stickers.length > 0 && <StickerLayer {...{stickers, editing, side}} />}
        {mode === 'sticker' && (
          <StickerHandles {...{stickers, editing, paper, side}} />
        )}
      </NoteSheet>
    </FoldOrigin>
  );
}
