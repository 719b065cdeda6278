import type {KeyValueStore} from '../../types/device';
import type {OnLeftOut} from '../../types/diary';
import {createQueue} from '../queue';
import {DamagedIndexError} from './indexFormat';
import type {LiveIndex} from './liveIndex';
import {openIndex, rebuildIndex} from './openIndex';

export interface IndexAccess {
  storage: KeyValueStore;
  onLeftOut: OnLeftOut;
  /** Runs a job in its turn. One that meets a damaged index runs again on the rebuilt one. */
  withIndex<Result>(
    job: (index: LiveIndex) => Promise<Result>,
  ): Promise<Result>;
  /** Makes the next job read the index afresh. */
  forgetIndex(): void;
}

export function createIndexAccess(
  storage: KeyValueStore,
  onLeftOut: OnLeftOut,
): IndexAccess {
  const queue = createQueue();
  let index: LiveIndex | null = null;
  const forgetIndex = (): void => {
    index = null;
  };

  async function attempt<Result>(
    job: (index: LiveIndex) => Promise<Result>,
    open: typeof openIndex,
  ): Promise<Result> {
    try {
      index ??= await open(storage, onLeftOut);
      return await job(index);
    } catch (error) {
      // After a failure only the store knows what was written.
      if (error instanceof DamagedIndexError || !index?.isAheadOfStorage()) {
        forgetIndex();
      }
      throw error;
    }
  }

  const withIndex: IndexAccess['withIndex'] = job =>
    queue(() =>
      attempt(job, openIndex).catch(error => {
        if (!(error instanceof DamagedIndexError)) {
          throw error;
        }
        return attempt(job, rebuildIndex);
      }),
    );

  return {storage, onLeftOut, withIndex, forgetIndex};
}
