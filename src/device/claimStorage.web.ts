import type {Device} from '../types/device';

const LOCK = 'diary';
/** Long enough for a page that is reloading to let go. */
const PATIENCE = 400;

let claim: Promise<void> | undefined;

/** One tab has the diary at a time, so none can write over another's notes, draft or lock. */
export const claimStorage: Device['claimStorage'] = onWait =>
  (claim ??= new Promise((resolve, reject) => {
    const waiting = setTimeout(onWait, PATIENCE);
    navigator.locks
      .request(LOCK, () => {
        clearTimeout(waiting);
        resolve();
        // Otherwise the browser may clear the diary when it runs short of room.
        navigator.storage.persist();
        // Never settles, so the lock is held until the tab closes.
        return new Promise(() => {});
      })
      .catch(reject);
  }));
