import {useContext, useId, useLayoutEffect} from 'react';
import type {DialogProps} from './dialog/DialogCard';
import {SetDialog} from './dialog/DialogHost';

/**
 * The app's one dialog. It is open for as long as it is mounted. The host draws
 * it above the navigator, so its children see no context of their screen.
 */
export function Prompt(props: DialogProps): null {
  const setDialog = useContext(SetDialog);
  const id = useId();
  useLayoutEffect(() => setDialog(id, props), [setDialog, id, props]);
  useLayoutEffect(() => () => setDialog(id, null), [setDialog, id]);
  return null;
}
