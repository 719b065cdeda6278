import {useContext, useId, useLayoutEffect} from 'react';
import type {DialogProps} from './dialog/DialogCard';
import {SetDialog} from './dialog/DialogHost';

export {
  PROMPT_PADDING,
  PROMPT_WIDTH_SHARE,
  WIDEST_PROMPT,
} from './dialog/DialogCard';

export type PromptProps = DialogProps;

/**
 * The app's one dialog. It is open for as long as it is mounted. The host draws
 * it above the navigator, so its children see no context of their screen.
 */
export function Prompt(props: PromptProps): null {
  const setDialog = useContext(SetDialog);
  const id = useId();
  useLayoutEffect(() => setDialog(id, props), [setDialog, id, props]);
  useLayoutEffect(() => () => setDialog(id, null), [setDialog, id]);
  return null;
}
