import {toHex} from '@exodus/bytes/hex.js';
import type {Cryptography} from '../types/device';

const HASH_BITS = 256;
const encoder = new TextEncoder();

export const cryptography: Cryptography = {
  randomUuid: () => crypto.randomUUID(),

  async pbkdf2(secret, salt, rounds) {
    const key = await crypto.subtle.importKey(
      'raw',
      encoder.encode(secret),
      'PBKDF2',
      false,
      ['deriveBits'],
    );
    const bits = await crypto.subtle.deriveBits(
      {
        name: 'PBKDF2',
        hash: 'SHA-256',
        salt: encoder.encode(salt),
        iterations: rounds,
      },
      key,
      HASH_BITS,
    );
    return toHex(new Uint8Array(bits));
  },
};
