import type {Device} from '../types/device';

let isEnabled = false;

function update(): void {
  const isAway = document.hidden || !document.hasFocus();
  document.documentElement.style.filter =
    isEnabled && isAway ? 'blur(24px)' : '';
}

window.addEventListener('blur', update);
window.addEventListener('focus', update);
document.addEventListener('visibilitychange', update);

export const setSwitcherCover: Device['setSwitcherCover'] = enabled => {
  isEnabled = enabled;
  update();
};
