import type {Device} from '../types/device';

/** A phone's own Back reaches the navigator and the dialogs without help. */
export const offerBack: Device['offerBack'] = () => {};
