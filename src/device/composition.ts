import type {Device} from '../types/device';

/** React Native has no composition events. */
export const watchComposition: Device['watchComposition'] = () => () => {};
