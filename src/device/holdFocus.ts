import {AccessibilityInfo, BackHandler, Keyboard} from 'react-native';
import type {HostInstance} from 'react-native';
import type {HoldFocus} from '../types/focus';

export const holdFocus: HoldFocus = ({heading}, onLeave) => {
  // The keyboard is a window of its own, and would cover the dialog's buttons.
  Keyboard.dismiss();
  AccessibilityInfo.sendAccessibilityEvent(heading as HostInstance, 'focus');
  const back = BackHandler.addEventListener('hardwareBackPress', () => {
    onLeave();
    return true;
  });
  return () => back.remove();
};
