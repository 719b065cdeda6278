import React, {useEffect, useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {clamp} from '../../rules/numbers';
import {SHEET_WINDOW_PADDING} from './editorLayout';
import type {EditorLayout} from './editorLayout';

interface SheetWindowProps extends React.PropsWithChildren {
  layout: EditorLayout;
  /** The middle of the caret's line, in sheet sides. */
  caret: number;
  /** Typing brings the caret back into view. */
  text: string;
}

/** In sheet sides: the caret stays a line clear of either edge. */
const CARET_CLEARANCE = 0.1;

/** The window onto the sheet. Where it is too low for all of it, the sheet scrolls as a whole. */
export function SheetWindow({
  layout: {side, shown},
  caret,
  text,
  children,
}: SheetWindowProps): React.JSX.Element {
  const scroller = useRef<React.ComponentRef<typeof ScrollView>>(null);
  const offset = useRef(0);
  const height = shown + SHEET_WINDOW_PADDING.top + SHEET_WINDOW_PADDING.bottom;

  function showCaret(): void {
    const clearance = Math.min(CARET_CLEARANCE * side, height / 2);
    const y = SHEET_WINDOW_PADDING.top + caret * side;
    const nearest = clamp(
      offset.current,
      y + clearance - height,
      y - clearance,
    );
    scroller.current?.scrollTo({
      y: clamp(nearest, 0, side - shown),
      animated: false,
    });
  }
  useEffect(showCaret, [caret, text, side, shown, height]);

  return (
    <ScrollView
      ref={scroller}
      testID="stage"
      style={[styles.window, {height}]}
      contentContainerStyle={styles.content}
      scrollEnabled={side > shown}
      bounces={false}
      // Android would scroll to where the caret lies before the text is scaled.
      scrollsChildToFocus={false}
      keyboardShouldPersistTaps="always"
      scrollEventThrottle={16}
      onScroll={({nativeEvent}) =>
        (offset.current = nativeEvent.contentOffset.y)
      }
      onLayout={showCaret}
      onContentSizeChange={showCaret}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  window: {flexGrow: 0, flexShrink: 0},
  content: {
    alignItems: 'center',
    paddingHorizontal: 16,
    paddingTop: SHEET_WINDOW_PADDING.top,
    paddingBottom: SHEET_WINDOW_PADDING.bottom,
  },
});
