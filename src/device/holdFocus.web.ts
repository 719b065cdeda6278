import type {HoldFocus} from '../types/focus';
import {offerBack} from './offerBack';

export const holdFocus: HoldFocus = (views, onLeave) => {
  const dialog = views.dialog as HTMLElement;
  const behind = views.behind as HTMLElement;
  const opener = document.activeElement as HTMLElement | null;

  function onKey(event: KeyboardEvent): void {
    if (event.key === 'Escape' && !event.repeat) {
      onLeave();
    } else if (event.key === 'Tab') {
      const stops = [...dialog.querySelectorAll<HTMLElement>('[tabindex="0"]')];
      const place = stops.indexOf(document.activeElement as HTMLElement);
      const next = event.shiftKey ? Math.max(place, 0) - 1 : place + 1;
      stops.at(next % stops.length)?.focus();
      event.preventDefault();
    }
  }

  behind.inert = true;
  dialog.focus();
  offerBack('dialog', 1, onLeave);
  document.addEventListener('keydown', onKey);
  return () => {
    document.removeEventListener('keydown', onKey);
    offerBack('dialog', 0, onLeave);
    behind.inert = false;
    opener?.focus({preventScroll: true});
  };
};
