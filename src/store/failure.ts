import {KnownError} from '../services/knownError';
import {UnconfirmedWriteError} from '../services/storage/confirmedWrite';
import type {Failure} from '../types/failure';

const STORAGE_FULL =
  /ENOSPC|SQLITE_FULL|quota|disk is full|no space left|out of space/i;

export function failureOf(error: unknown): Failure {
  if (error instanceof UnconfirmedWriteError) {
    return failureOf(error.reason);
  }
  if (error instanceof KnownError) {
    return {known: error.known};
  }
  const detail = error instanceof Error ? error.message : String(error);
  // Chromium's quota error has only a name, which async-storage drops.
  if (detail === '') {
    return {known: 'unexplained'};
  }
  return STORAGE_FULL.test(detail) ? {known: 'storageFull'} : {detail};
}
