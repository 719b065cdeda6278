import type {Device} from '../types/device';

export const watchComposition: Device['watchComposition'] = (
  field,
  onChange,
) => {
  const element = field as HTMLElement;
  const listening = new AbortController();
  const {signal} = listening;
  element.addEventListener('compositionstart', () => onChange(true), {signal});
  element.addEventListener('compositionend', () => onChange(false), {signal});
  return () => listening.abort();
};
