import type {KeyValueStore} from '../../types/device';
import type {Queue} from '../queue';
import {DamagedIndexError} from './indexFormat';
import {openIndex} from './liveIndex';
import type {LiveIndex} from './liveIndex';
import {rebuildIndex} from './wholeIndex';

export interface IndexAccess {
  storage: KeyValueStore;
  /** Runs a job in its turn. One that meets a damaged index runs again on the rebuilt one. */
  withIndex<Result>(
    job: (index: LiveIndex) => Promise<Result>,
  ): Promise<Result>;
  /** Makes the next job read the index afresh. */
  forgetIndex(): void;
}

export function createIndexAccess(
  storage: KeyValueStore,
  queue: Queue,
): IndexAccess {
  let index: LiveIndex | null = null;
  const forgetIndex = (): void => {
    index = null;
  };

  async function attempt<Result>(
    job: (index: LiveIndex) => Promise<Result>,
  ): Promise<Result> {
    try {
      index ??= await openIndex(storage);
      return await job(index);
    } catch (error) {
      // After a failure only the store knows what was written.
      forgetIndex();
      throw error;
    }
  }

  const withIndex: IndexAccess['withIndex'] = job =>
    queue(() =>
      attempt(job).catch(async error => {
        if (!(error instanceof DamagedIndexError)) {
          throw error;
        }
        await rebuildIndex(storage);
        return attempt(job);
      }),
    );

  return {storage, withIndex, forgetIndex};
}
