import type {KnownCause} from '../types/failure';

/** A failure that the app can put in its own words. */
export class KnownError extends Error {
  constructor(readonly known: KnownCause) {
    super(known);
  }
}
