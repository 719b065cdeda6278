import type {Biometric} from '../types/device';

/** The browser build has no face or fingerprint unlock; Settings says so. */
export const biometric: Biometric = {
  isEnrolled: () => Promise.resolve(false),
  prompt: () => Promise.resolve(false),
};
