import type {Device} from '../types/device';

/** A phone runs one copy of the app, so the diary is always free. */
export const claimStorage: Device['claimStorage'] = () => Promise.resolve();
