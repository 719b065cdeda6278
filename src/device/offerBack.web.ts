// The history has one entry for each step that Back can take in the app. An entry
// holds only its number, so neither the address nor the history tells of the diary.
import type {Device} from '../types/device';

const offers = {
  dialog: {steps: 0, onBack: (): void => {}},
  screens: {steps: 0, onBack: (): void => {}},
};
let entry = Number(history.state);
let isTravelling = false;
let timer: ReturnType<typeof setTimeout>;

function matchHistory(): void {
  const steps = offers.dialog.steps + offers.screens.steps;
  while (!isTravelling && entry < steps) {
    history.pushState(++entry, '');
  }
  if (!isTravelling && entry > steps) {
    isTravelling = true;
    history.go(steps - entry);
  }
}

/** Waits for React, which may close one thing and open another. */
function matchHistorySoon(): void {
  clearTimeout(timer);
  timer = setTimeout(matchHistory, 50);
}

window.addEventListener('popstate', ({state}) => {
  const wasBack = !isTravelling && Number(state) < entry;
  entry = Number(state);
  isTravelling = false;
  if (wasBack) {
    (offers.dialog.steps > 0 ? offers.dialog : offers.screens).onBack();
  }
  matchHistorySoon();
});
// A reload starts on the Jar, whichever entry it was made on.
matchHistorySoon();

export const offerBack: Device['offerBack'] = (layer, steps, onBack) => {
  offers[layer] = {steps, onBack};
  matchHistorySoon();
};
