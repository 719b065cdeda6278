import React, {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {Fill} from '../../components/layout';
import {Marks} from '../../components/sheet/Marks';
import {NoteSheet} from '../../components/sheet/NoteSheet';
import type {Pen} from '../../components/sheet/SheetMarks';
import {useBox} from '../../components/useBox';
import {PAPERS} from '../../theme/papers';
import type {SheetContent} from '../../types/note';
import {FontPicker} from './FontPicker';
import {ModeSwitch} from './ModeSwitch';
import type {Mode} from './ModeSwitch';
import {PaperRow} from './PaperRow';
import {PenTools} from './PenTools';
import {SheetCaption} from './SheetCaption';
import {StickerLayer} from './StickerLayer';
import {StickerTools} from './StickerTools';
import {StickerTray} from './StickerTray';
import {TextField} from './TextField';
import {usePenLine} from './usePenLine';
import {useStickers} from './useStickers';

const BAR_HEIGHT = 56;
const PAPERS_HEIGHT = 78;
const TOOLS_HEIGHT = 236;
const COMFORTABLE_SIDE = 250;
const MARGIN = 16;

/** With the keyboard up the tools give way first, then the sheet shrinks; the papers stay. */
function sheetSide(width: number, height: number): number {
  const room = height - PAPERS_HEIGHT;
  const side = Math.max(room - TOOLS_HEIGHT, Math.min(room, COMFORTABLE_SIDE));
  return Math.floor(Math.min(width - 2 * MARGIN, side));
}

/** The sheet with the tools of the chosen mode. Only that mode takes touches. */
export function Workbench({
  content,
}: {
  content: SheetContent;
}): React.JSX.Element {
  const [box, onLayout] = useBox(BAR_HEIGHT);
  const side = sheetSide(box.width, box.height);
  const paper = PAPERS[content.paperColor];
  const [mode, setMode] = useState<Mode>('text');
  const [pen, setPen] = useState<Pen>({color: 0, width: 1, eraser: false});
  const {gesture, liveLine} = usePenLine(pen, content.drawing, side);
  const stickers = useStickers(content.stickers);

  return (
    <Fill onLayout={onLayout}>
      <View style={styles.stage}>
        <NoteSheet
          content={{...content, stickers: stickers.shown}}
          side={side}
          field={
            <TextField
              content={content}
              side={side}
              isActive={mode === 'text'}
            />
          }>
          {(mode === 'draw' ||
            content.drawing.length + stickers.shown.length > 0) && (
            <Marks
              {...{side, paper}}
              drawing={content.drawing}
              stickers={stickers.shown}
              liveLine={mode === 'draw' ? liveLine : undefined}
            />
          )}
          {mode === 'draw' && (
            <GestureDetector gesture={gesture}>
              <View collapsable={false} style={StyleSheet.absoluteFill} />
            </GestureDetector>
          )}
          {mode === 'sticker' && (
            <StickerLayer stickers={stickers} paper={paper} side={side} />
          )}
        </NoteSheet>
      </View>
      <SheetCaption content={content} />
      <PaperRow chosen={content.paperColor} />
      <ScrollView keyboardShouldPersistTaps="handled">
        <ModeSwitch chosen={mode} onChoose={setMode} />
        {mode === 'text' && <FontPicker chosen={content.fontId} />}
        {mode === 'draw' && (
          <PenTools
            pen={pen}
            paper={paper}
            canUndo={content.drawing.length > 0}
            onChange={setPen}
          />
        )}
        {mode === 'sticker' && (
          <>
            <StickerTray width={box.width} onPick={stickers.place} />
            <StickerTools stickers={stickers} />
          </>
        )}
      </ScrollView>
    </Fill>
  );
}

const styles = StyleSheet.create({
  stage: {alignItems: 'center', paddingTop: 4},
});
