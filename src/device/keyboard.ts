import type {Device} from '../types/device';

/** Phones move the focus themselves, and React Native reports no keys outside a field. */
export const restoreFocus: Device['restoreFocus'] = () => {};
export const watchPadKeys: Device['watchPadKeys'] = () => () => {};
