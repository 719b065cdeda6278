import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {openDB} from 'idb';
import type {KeyValueStore} from '../types/device';

/** async-storage's own. */
const TABLE = 'entries';
const KEYS_PER_REQUEST = 400;

/** IndexedDB answers nothing else while it lists keys, so a long list is asked for in parts. */
export function openStorage(name: string): KeyValueStore {
  async function getAllKeys(): Promise<string[]> {
    const database = await openDB(name);
    const keys: string[] = [];
    for (let known = -1; keys.length > known; ) {
      known = keys.length;
      const rest = IDBKeyRange.lowerBound(keys.at(-1) ?? '', true);
      const part = await database.getAllKeys(TABLE, rest, KEYS_PER_REQUEST);
      keys.push(...(part as string[]));
    }
    database.close();
    return keys;
  }
  return {...createAsyncStorage(name), getAllKeys};
}
