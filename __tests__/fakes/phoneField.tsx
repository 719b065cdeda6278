// A multiline TextInput that treats its props as React Native 0.86's native fields do.
import React, {
  useImperativeHandle,
  useLayoutEffect,
  useReducer,
  useState,
} from 'react';
import {Platform, StyleSheet} from 'react-native';

const TEXT_ATTRIBUTES = ['fontFamily', 'fontSize', 'lineHeight', 'color'];
const EMOJI = /\p{Extended_Pictographic}/u;

/** The keyboard's language, and the field that is on screen. */
export const phone = {keyboard: 'en-US', field: null};

function attributesOf({style}) {
  const flat = StyleSheet.flatten(style);
  return Object.fromEntries(TEXT_ATTRIBUTES.map(name => [name, flat[name]]));
}

function applyProps(field, props) {
  if (props.value !== field.text) {
    // iOS keeps the caret's distance from the end. Android replaces the whole Editable, which scales it.
    field.caret =
      Platform.OS === 'ios'
        ? props.value.length - (field.text.length - field.caret)
        : Math.floor((field.caret * props.value.length) / field.text.length);
    field.text = props.value;
    field.shownAs = attributesOf(props);
  }
  // RCTTextInputComponentView's `_textOf:equals:` then compares only the strings.
  const dropsStyle =
    Platform.OS === 'ios' &&
    (phone.keyboard === 'ko-KR' || EMOJI.test(field.text));
  if (!dropsStyle) {
    field.shownAs = attributesOf(props);
  }
  field.caret = props.selection?.end ?? field.caret;
}

export function PhoneField({ref, ...props}) {
  const [, sync] = useReducer(count => count + 1, 0);
  const [field] = useState(() => ({
    text: props.value,
    caret: props.value.length,
    shownAs: attributesOf(props),
    isFocused: Boolean(props.autoFocus),
  }));
  useImperativeHandle(ref, () => ({blur: () => (field.isFocused = false)}));
  useLayoutEffect(() => {
    phone.field = field;
    applyProps(field, props);
    field.tapAt = caret => {
      Object.assign(field, {caret, isFocused: true});
      props.onFocus?.();
      props.onSelectionChange({
        nativeEvent: {selection: {start: caret, end: caret}},
      });
    };
    /** Types at the caret, over so many units before it. */
    field.write = (inserted, replaced = 0) => {
      const head = field.text.slice(0, field.caret - replaced) + inserted;
      field.text = head + field.text.slice(field.caret);
      props.onChangeText(field.text);
      field.tapAt(head.length);
      sync();
    };
  });
  return React.createElement('TextInput', props);
}
