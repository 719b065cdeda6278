import {BackHandler, Keyboard} from 'react-native';
import type {HoldFocus} from '../types/focus';

export const holdFocus: HoldFocus = (_views, onLeave) => {
  // The keyboard is a window of its own, and would cover the dialog's buttons.
  Keyboard.dismiss();
  const back = BackHandler.addEventListener('hardwareBackPress', () => {
    onLeave();
    return true;
  });
  return () => back.remove();
};
