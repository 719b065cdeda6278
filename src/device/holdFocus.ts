import {AccessibilityInfo, BackHandler, Keyboard} from 'react-native';
import type {HostInstance} from 'react-native';
import type {HoldFocus} from '../types/focus';

/** In milliseconds. The event would go out at once, but native views mount only after the task that made them. */
const MOUNTED_AFTER = 150;

export const holdFocus: HoldFocus = ({heading}, onLeave) => {
  // The keyboard is a window of its own, and would cover the dialog's buttons.
  Keyboard.dismiss();
  const focusing = setTimeout(
    () =>
      AccessibilityInfo.sendAccessibilityEvent(
        heading as HostInstance,
        'focus',
      ),
    MOUNTED_AFTER,
  );
  const back = BackHandler.addEventListener('hardwareBackPress', () => {
    onLeave();
    return true;
  });
  return () => {
    clearTimeout(focusing);
    back.remove();
  };
};
