import type {Cryptography} from '../types/device';
import type {Settings} from '../types/settings';

/** Part of the storage format: another number makes every stored hash wrong. */
const ROUNDS = 600_000;

export type LockSecret = Pick<Settings, 'lockHash' | 'lockSalt'>;

export async function sealCode(
  cryptography: Cryptography,
  code: string,
): Promise<LockSecret> {
  const lockSalt = cryptography.randomUuid();
  return {
    lockSalt,
    lockHash: await cryptography.pbkdf2(code, lockSalt, ROUNDS),
  };
}

export const codeMatches = async (
  cryptography: Cryptography,
  code: string,
  {lockHash, lockSalt}: LockSecret,
): Promise<boolean> =>
  (await cryptography.pbkdf2(code, lockSalt, ROUNDS)) === lockHash;
