import {pbkdf2, randomUUID} from 'react-native-quick-crypto';
import type {Cryptography} from '../types/device';

const KEY_BYTES = 32;

export const cryptography: Cryptography = {
  randomUuid: () => randomUUID(),
  pbkdf2: (secret, salt, rounds) =>
    new Promise((resolve, reject) =>
      pbkdf2(secret, salt, rounds, KEY_BYTES, 'sha256', (error, key) =>
        key ? resolve(key.toString('hex')) : reject(error),
      ),
    ),
};
