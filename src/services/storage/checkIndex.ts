import type {IndexAccess} from './indexAccess';
import {mendIndex} from './mendIndex';

export interface Checked {
  /** The notes may be others than when the check began. */
  hasChanged: boolean;
  /** Of the notes that are stored but can't be listed, as they are damaged or unreadable. */
  setAsideIds: string[];
}

/** Waits before a slice of the check, or before the check starts again. */
export type Wait = (before: 'slice' | 'restart') => Promise<void>;

class Overtaken extends Error {}

/** Compares the index with the stored keys and mends it. Other jobs go between its slices, and after a write it starts again. */
export async function checkIndex(
  {storage, withIndex}: IndexAccess,
  wait?: Wait,
): Promise<Checked> {
  for (let isRestart = false; ; isRestart = true) {
    // Every write gives the index a new catalogue.
    const {index, catalogue} = await withIndex(async live => ({
      index: live,
      catalogue: live.catalogue,
    }));
    // Outside the queue, since a long list would keep a tap waiting.
    const keys = await storage.getAllKeys();
    const runSlice = async (slice: () => Promise<void>): Promise<void> => {
      await wait?.('slice');
      const wasRun = await withIndex(
        async live => live.catalogue === catalogue && slice().then(() => true),
      );
      if (!wasRun) {
        throw new Overtaken();
      }
    };
    try {
      const setAsideIds = await mendIndex(index, keys, runSlice);
      return {
        setAsideIds,
        hasChanged: isRestart || index.catalogue !== catalogue,
      };
    } catch (error) {
      if (!(error instanceof Overtaken)) {
        throw error;
      }
      await wait?.('restart');
    }
  }
}
