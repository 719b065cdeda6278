import React, {useCallback, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, TextInput} from 'react-native';
import {inBrowser} from '../../components/inBrowser';
import {TextLayer} from '../../components/sheet/TextLayer';
import type {LayerSizes} from '../../components/sheet/TextLayer';
import {
  LAYOUT_LINE_HEIGHT,
  SHEET_TEXT_PROPS,
  UNSCROLLED,
  sheetTextStyle,
} from '../../components/sheet/textStyle';
import {hasMarks} from '../../rules/note/note';
import {drawableText, paragraphsOf} from '../../rules/note/text';
import type {TextRange} from '../../rules/note/text';
import {caretHeight} from '../../rules/note/wordBoxes';
import {canKeepAllWords} from '../../rules/note/wordJoiners';
import {PAPERS, placeholderOn, selectionOn} from '../../theme/papers';
import type {SheetContent} from '../../types/note';
import {useFieldEdits} from './useFieldEdits';
import type {Rewrite} from './useRewrite';

interface TextFieldProps {
  content: SheetContent;
  side: number;
  startsFocused: boolean;
  rewrite: Rewrite;
  /** Gets how far down the sheet the caret stands, in sheet sides. */
  onCaretMove(y: number): void;
}

interface InputProps extends Omit<TextFieldProps, 'side'> {
  layer: LayerSizes;
  selected: React.RefObject<TextRange>;
  hasFocus: React.RefObject<boolean>;
}

/** For the line that a key opens before the text has shrunk. */
const SPARE_LINES = 2;

function Input({
  content,
  rewrite,
  onCaretMove,
  layer,
  selected,
  hasFocus,
}: InputProps): React.JSX.Element {
  const {t} = useTranslation();
  const field = useRef<React.ComponentRef<typeof TextInput>>(null);
  const edits = useFieldEdits(field, content.text, selected, rewrite);
  const paper = PAPERS[content.paperColor];
  // The field outgrows the sheet, so not even blank lines at the end make it scroll.
  const linesBelow = paragraphsOf(edits.value).length + SPARE_LINES;
  const height = layer.height + linesBelow * LAYOUT_LINE_HEIGHT;

  const {text, fontId} = content;
  const isAlone = !hasMarks(content);
  // The kept text's joiners can't go in a field, so it is told to break alike. Android has no way to.
  const breaks = isAlone && {
    lineBreak: 'strict',
    wordBreak: canKeepAllWords(text) ? 'keep-all' : 'normal',
  };
  const followCaret = useCallback(() => {
    onCaretMove(caretHeight({text, fontId, isAlone}, selected.current.end));
  }, [onCaretMove, text, fontId, isAlone, selected]);
  useEffect(followCaret, [followCaret]);

  return (
    <TextInput
      {...SHEET_TEXT_PROPS}
      {...edits}
      ref={field}
      testID="note-text"
      aria-label={t('editor.field')}
      multiline
      scrollEnabled={false}
      autoFocus={hasFocus.current}
      lineBreakStrategyIOS={isAlone ? 'hangul-word' : 'none'}
      onFocus={() => (hasFocus.current = true)}
      onBlur={() => (hasFocus.current = false)}
      onSelectionChange={({nativeEvent: {selection}}) => {
        selected.current = selection;
        followCaret();
      }}
      placeholder={t('editor.placeholder')}
      placeholderTextColor={placeholderOn(paper)}
      // iOS takes one colour for the caret and thins it for the selection itself.
      selectionColor={Platform.OS === 'ios' ? paper.text : selectionOn(paper)}
      cursorColor={paper.text}
      selectionHandleColor={paper.text}
      underlineColorAndroid="transparent"
      importantForAutofill="no"
      autoComplete="off"
      style={[
        sheetTextStyle(content),
        {...layer, height},
        inBrowser({...UNSCROLLED, ...breaks}),
      ]}
    />
  );
}

export function TextField({side, ...props}: TextFieldProps): React.JSX.Element {
  const {t} = useTranslation();
  const {text, fontId, paperColor} = props.content;
  const end = drawableText(text).length;
  const selected = useRef({start: end, end});
  const hasFocus = useRef(props.startsFocused);
  // iOS doesn't restyle Korean or emoji in a field, so a new field takes over its focus and caret.
  const fieldKey = Platform.OS === 'ios' ? `${fontId} ${paperColor}` : null;
  return (
    <TextLayer
      text={text || t('editor.placeholder')}
      isAlone={!hasMarks(props.content)}
      {...{fontId, side}}>
      {layer => (
        <Input key={fieldKey} {...props} {...{layer, selected, hasFocus}} />
      )}
    </TextLayer>
  );
}
