import React, {useCallback, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, TextInput} from 'react-native';
import {TextLayer} from '../../components/sheet/TextLayer';
import type {LayerSizes} from '../../components/sheet/TextLayer';
import {
  LAYOUT_LINE_HEIGHT,
  SHEET_TEXT_PROPS,
  sheetTextStyle,
} from '../../components/sheet/textStyle';
import {isEmptySheet} from '../../rules/note/note';
import {drawableText, paragraphsOf} from '../../rules/note/text';
import type {TextRange} from '../../rules/note/text';
import {caretHeight} from '../../rules/note/wordBoxes';
import {PAPERS, placeholderOn, selectionOn} from '../../theme/papers';
import type {SheetContent} from '../../types/note';
import {useFieldEdits} from './useFieldEdits';

interface TextFieldProps {
  content: SheetContent;
  side: number;
  isActive: boolean;
  /** Gets how far down the sheet the caret stands, in sheet sides. */
  onCaretMove?(y: number): void;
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
  isActive,
  onCaretMove,
  layer,
  selected,
  hasFocus,
}: InputProps): React.JSX.Element {
  const {t} = useTranslation();
  const field = useRef<React.ComponentRef<typeof TextInput>>(null);
  const edits = useFieldEdits(field, content.text, selected);
  const paper = PAPERS[content.paperColor];
  // The field outgrows the sheet, so not even blank lines at the end make it scroll.
  const linesBelow = paragraphsOf(edits.value).length + SPARE_LINES;
  const box = {
    height: layer.height + linesBelow * LAYOUT_LINE_HEIGHT,
    padding: layer.margin,
    // An iOS field ignores `padding` at the top.
    paddingTop: layer.margin,
  };

  const {text, fontId} = content;
  const followCaret = useCallback(() => {
    onCaretMove?.(caretHeight({text, fontId}, selected.current.end));
  }, [onCaretMove, text, fontId, selected]);
  useEffect(followCaret, [followCaret]);

  useEffect(() => {
    if (!isActive) {
      hasFocus.current = false;
      field.current?.blur();
    }
  }, [isActive, hasFocus]);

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
      editable={isActive}
      onFocus={() => (hasFocus.current = true)}
      onBlur={() => (hasFocus.current = false)}
      onSelectionChange={({nativeEvent: {selection}}) => {
        selected.current = selection;
        followCaret();
      }}
      placeholder={isActive ? t('editor.placeholder') : ''}
      placeholderTextColor={placeholderOn(paper)}
      // iOS takes one colour for the caret and thins it for the selection itself.
      selectionColor={Platform.OS === 'ios' ? paper.text : selectionOn(paper)}
      cursorColor={paper.text}
      selectionHandleColor={paper.text}
      underlineColorAndroid="transparent"
      importantForAutofill="no"
      autoComplete="off"
      style={[sheetTextStyle(content), box]}
    />
  );
}

export function TextField({side, ...props}: TextFieldProps): React.JSX.Element {
  const {text, fontId, paperColor} = props.content;
  const end = drawableText(text).length;
  const selected = useRef({start: end, end});
  const hasFocus = useRef(isEmptySheet(props.content));
  // iOS doesn't restyle Korean or emoji in a field, so a new field takes over its focus and caret.
  const fieldKey = Platform.OS === 'ios' ? `${fontId} ${paperColor}` : null;
  return (
    <TextLayer text={text} fontId={fontId} side={side}>
      {layer => (
        <Input key={fieldKey} {...props} {...{layer, selected, hasFocus}} />
      )}
    </TextLayer>
  );
}
