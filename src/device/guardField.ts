import type {Device} from '../types/device';

/** React Native tells of no composition, and of an edit only once it is made. */
export const guardField: Device['guardField'] = () => () => {};
