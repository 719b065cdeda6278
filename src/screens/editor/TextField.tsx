import React, {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, TextInput} from 'react-native';
import {TextLayer} from '../../components/sheet/TextLayer';
import {
  SHEET_TEXT_PROPS,
  sheetTextStyle,
} from '../../components/sheet/textStyle';
import {isEmptySheet} from '../../rules/note/note';
import {limitEdit} from '../../rules/note/text';
import {useDevice, useDiaryDispatch} from '../../store/hooks';
import {editDraft} from '../../store/thunks/draft';
import {PAPERS, placeholderOn, selectionOn} from '../../theme/papers';
import type {SheetContent} from '../../types/note';

interface TextFieldProps {
  content: SheetContent;
  side: number;
  isActive: boolean;
}

export function TextField({
  content,
  side,
  isActive,
}: TextFieldProps): React.JSX.Element {
  const {t} = useTranslation();
  const dispatch = useDiaryDispatch();
  const {watchComposition} = useDevice();
  const field = useRef<React.ComponentRef<typeof TextInput>>(null);
  const selection = useRef({
    start: content.text.length,
    end: content.text.length,
  });
  // Cutting the field would break a composition, so until that ends only the draft is cut.
  const composing = useRef(false);
  const [composed, setComposed] = useState<string | null>(null);
  const paper = PAPERS[content.paperColor];

  useEffect(
    () =>
      watchComposition(field.current, isComposing => {
        composing.current = isComposing;
        setComposed(null);
      }),
    [watchComposition],
  );

  useEffect(() => {
    if (!isActive) {
      field.current?.blur();
    }
  }, [isActive]);

  function onChangeText(next: string): void {
    setComposed(composing.current ? next : null);
    dispatch(
      editDraft(({text}) => ({text: limitEdit(text, next, selection.current)})),
    );
  }

  return (
    <TextLayer text={content.text} fontId={content.fontId} side={side}>
      {layer => (
        <TextInput
          {...SHEET_TEXT_PROPS}
          ref={field}
          testID="note-text"
          aria-label={t('editor.field')}
          multiline
          autoFocus={isEmptySheet(content)}
          editable={isActive}
          value={composed ?? content.text}
          onChangeText={onChangeText}
          onSelectionChange={event =>
            (selection.current = event.nativeEvent.selection)
          }
          placeholder={isActive ? t('editor.placeholder') : ''}
          placeholderTextColor={placeholderOn(paper)}
          // iOS takes one colour for the caret and thins it for the selection itself.
          selectionColor={
            Platform.OS === 'ios' ? paper.text : selectionOn(paper)
          }
          cursorColor={paper.text}
          selectionHandleColor={paper.text}
          underlineColorAndroid="transparent"
          importantForAutofill="no"
          autoComplete="off"
          style={[
            styles.field,
            sheetTextStyle(content),
            {padding: layer.margin, paddingTop: layer.margin},
          ]}
        />
      )}
    </TextLayer>
  );
}

const styles = StyleSheet.create({
  field: {flex: 1},
});
