import {useEffect, useRef, useState} from 'react';
import type {RefObject} from 'react';
import {drawableText, limitEdit} from '../../rules/note/text';
import type {TextRange} from '../../rules/note/text';
import {useDevice, useDiaryStore} from '../../store/hooks';
import type {Rewrite} from './useRewrite';

interface FieldEdits {
  value: string;
  /** Set only for the render that moves the caret; otherwise the field is left to itself. */
  selection: TextRange | undefined;
  onChangeText(next: string): void;
}

/** Carries a field's edits to the draft, cut to the limits. `selected` is where its caret is. */
export function useFieldEdits(
  field: RefObject<unknown>,
  text: string,
  selected: RefObject<TextRange>,
  rewrite: Rewrite,
): FieldEdits {
  const store = useDiaryStore();
  const {guardField} = useDevice();
  const [selection, setSelection] = useState<TextRange | undefined>(
    selected.current,
  );
  // Cutting the field would break a composition, so until that ends only the draft is cut.
  const composing = useRef(false);
  const [composed, setComposed] = useState<string | null>(null);

  useEffect(() => setSelection(undefined), [selection]);

  useEffect(
    () =>
      guardField(field.current, isComposing => {
        composing.current = isComposing;
        setComposed(null);
      }),
    [guardField, field],
  );

  function onChangeText(next: string): void {
    setComposed(composing.current ? next : null);
    // Edits can come faster than renders.
    const previous = drawableText(store.getState().draft.text);
    const cut = limitEdit(previous, next, selected.current);
    if (cut && !composing.current) {
      selected.current = {start: cut.caret, end: cut.caret};
      setSelection(selected.current);
    }
    rewrite({text: cut?.text ?? next});
  }

  return {value: composed ?? drawableText(text), selection, onChangeText};
}
