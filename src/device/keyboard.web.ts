import type {Device} from '../types/device';

const focused = (): HTMLElement => document.activeElement as HTMLElement;
const isFocusLost = (): boolean => focused() === document.body;

/** What has had the focus, latest first. */
let trail: HTMLElement[] = [];

document.addEventListener('focusin', () => {
  trail = [...new Set([focused(), ...trail])].filter(each => each.isConnected);
});

// react-native-web takes Space only on a button.
document.addEventListener('keydown', event => {
  if (
    event.key === ' ' &&
    /radio|tab|switch|checkbox/.test(focused().role ?? '')
  ) {
    event.preventDefault();
    focused().click();
  }
});

export const restoreFocus: Device['restoreFocus'] = () =>
  trail.forEach(each => isFocusLost() && each.focus({preventScroll: true}));

export const watchPadKeys: Device['watchPadKeys'] = onKey => {
  function onKeyDown({key, ctrlKey, metaKey, altKey}: KeyboardEvent): void {
    if (/^(\d|Backspace)$/.test(key) && !ctrlKey && !metaKey && !altKey) {
      // Otherwise the Enter that follows would press the control that has the focus.
      focused().blur();
      onKey(key);
    } else if (key === 'Enter' && isFocusLost()) {
      onKey(key);
    }
  }
  document.addEventListener('keydown', onKeyDown);
  return () => document.removeEventListener('keydown', onKeyDown);
};
