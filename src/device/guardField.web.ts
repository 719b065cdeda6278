import {limitEdit} from '../rules/note/text';
import type {Device} from '../types/device';

const INSERTIONS = /^insert(Text|LineBreak|FromPaste|FromDrop)$/;

const stateOf = ({
  value,
  selectionStart,
  selectionEnd,
}: HTMLTextAreaElement): {text: string; start: number; end: number} => ({
  text: value,
  start: selectionStart,
  end: selectionEnd,
});

/** Setting `value` would empty the undo history. */
function typeOverSelection(text: string): void {
  document.execCommand('insertText', false, text);
}

function cutInsertion(field: HTMLTextAreaElement, event: InputEvent): void {
  if (!INSERTIONS.test(event.inputType)) {
    return;
  }
  const {text, start, end} = stateOf(field);
  const inserted = (event.data ?? '\n').replace(/\r\n?/g, '\n');
  const next = text.slice(0, start) + inserted + text.slice(end);
  const cut = limitEdit(text, next, {start, end});
  if (cut) {
    event.preventDefault();
    if (cut.text !== text) {
      typeOverSelection(cut.text.slice(start, cut.caret));
    }
  }
}

export const guardField: Device['guardField'] = (element, onComposing) => {
  const field = element as HTMLTextAreaElement;
  const listening = new AbortController();
  const {signal} = listening;
  let before = stateOf(field);

  function startComposing(): void {
    before = stateOf(field);
    onComposing(true);
  }

  function endComposing(): void {
    const cut = limitEdit(before.text, field.value, before);
    if (cut) {
      // A composition can't be refused, so it is taken back and what fits is typed.
      document.execCommand('undo');
      field.select();
      typeOverSelection(cut.text);
      field.setSelectionRange(cut.caret, cut.caret);
    }
    onComposing(false);
  }

  field.addEventListener('beforeinput', event => cutInsertion(field, event), {
    signal,
  });
  field.addEventListener('compositionstart', startComposing, {signal});
  field.addEventListener('compositionend', endComposing, {signal});
  return () => listening.abort();
};
