// The history has at least one entry for each step that Back can take in the app. An
// entry holds only its number, so neither the address nor the history tells of the diary.
import type {Device} from '../types/device';

const offers = {
  dialog: {steps: 0, onBack: (): void => {}},
  screens: {steps: 0, onBack: (): void => {}},
};
let entry = Number(history.state);

function addEntries(): void {
  while (entry < offers.dialog.steps + offers.screens.steps) {
    history.pushState(++entry, '');
  }
}

window.addEventListener('popstate', ({state}) => {
  const wasBack = Number(state) < entry;
  const offer = [offers.dialog, offers.screens].find(({steps}) => steps > 0);
  entry = Number(state);
  if (wasBack) {
    // With no step to take, Back passes the spare entries and leaves the app.
    offer ? offer.onBack() : history.go(-entry - 1);
    // A dialog may refuse to close, and then needs its entry again.
    setTimeout(addEntries, 100);
  }
});

export const offerBack: Device['offerBack'] = (layer, steps, onBack) => {
  offers[layer] = {steps, onBack};
  addEntries();
};
