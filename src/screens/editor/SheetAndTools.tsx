import React, {memo, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Expanded} from '../../components/layout';
import {useBox} from '../../components/useBox';
import {hasMarks} from '../../rules/note/note';
import type {Pen} from '../../rules/note/stroke';
import {fitText} from '../../rules/note/textFit';
import {PAPERS} from '../../theme/papers';
import type {SheetContent} from '../../types/note';
import {CONTROLS_HEIGHT, editorLayout} from './editorLayout';
import {DraftSheet} from './DraftSheet';
import {FontPicker} from './FontPicker';
import type {Mode} from './ModeSwitch';
import {PenTools} from './PenTools';
import {SheetControls} from './SheetControls';
import {SheetWindow} from './SheetWindow';
import {StickerTools} from './StickerTools';
import {StickerTray} from './StickerTray';
import {useKeyboardIsUp} from './useKeyboardIsUp';
import {useRewrite} from './useRewrite';
import {useStickers} from './useStickers';

interface SheetAndToolsProps {
  content: SheetContent;
  isSideBySide: boolean;
}

const BAR_HEIGHT = 56;

/** The sheet with the tools of the chosen mode. */
export const SheetAndTools = memo(
  ({content, isSideBySide}: SheetAndToolsProps) => {
    const [{width, height}, onLayout] = useBox(BAR_HEIGHT);
    const [controlsHeight, setControlsHeight] = useState(CONTROLS_HEIGHT);
    const [mode, setMode] = useState<Mode>('text');
    const [pen, setPen] = useState<Pen>({color: 0, width: 1, eraser: false});
    const [caret, setCaret] = useState(0);
    const editing = useStickers(mode);
    const rewrite = useRewrite(mode);
    const isKeyboardUp = useKeyboardIsUp();
    const layout = editorLayout({
      ...{width, height, controlsHeight, isSideBySide, isKeyboardUp},
      isTyping: mode === 'text',
      textSize: fitText({...content, isAlone: !hasMarks(content)}).size,
    });
    const {air, hasCompactTools} = layout;

    return (
      <Expanded onLayout={onLayout} style={isSideBySide && styles.sideBySide}>
        <SheetWindow layout={layout} caret={caret} text={content.text}>
          <DraftSheet
            {...{content, mode, pen, editing, rewrite}}
            side={layout.side}
            onCaretMove={setCaret}
          />
        </SheetWindow>
        <ScrollView
          style={styles.panel}
          contentContainerStyle={styles.centred}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="always">
          <View
            style={[styles.centred, {marginTop: air / 2, marginBottom: air}]}
            onLayout={({nativeEvent}) =>
              setControlsHeight(Math.round(nativeEvent.layout.height) - air)
            }>
            <SheetControls
              {...{content, layout, mode, isKeyboardUp}}
              onChooseMode={setMode}
            />
          </View>
          <View
            style={{
              gap: air / 2,
              width: mode === 'sticker' ? layout.gridWidth : layout.rowWidth,
            }}>
            {mode === 'text' && (
              <FontPicker chosen={content.fontId} rewrite={rewrite} />
            )}
            {mode === 'draw' && (
              <PenTools
                pen={pen}
                isCompact={hasCompactTools}
                paper={PAPERS[content.paperColor]}
                canUndo={content.drawing.length > 0}
                onChange={setPen}
              />
            )}
            {mode === 'sticker' && (
              <>
                <StickerTray
                  isOneRow={hasCompactTools}
                  width={layout.gridWidth}
                  onPick={editing.place}
                />
                <StickerTools stickers={editing} />
              </>
            )}
          </View>
        </ScrollView>
      </Expanded>
    );
  },
);

const styles = StyleSheet.create({
  sideBySide: {flexDirection: 'row'},
  panel: {flex: 1},
  centred: {alignItems: 'center'},
});
