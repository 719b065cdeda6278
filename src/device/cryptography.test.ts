import {fakeCrypto} from '../../__tests__/fakes/native';
import {cryptography} from './cryptography';

test('matches the published PBKDF2-HMAC-SHA256 vector', async () => {
  expect(await cryptography.pbkdf2('password', 'salt', 4096)).toBe(
    'c5e478d59288c841aa530db6845c4c8d962893a001ce4e11a4963873aa98134a',
  );
});

test('rejects, and never throws, on bad rounds', async () => {
  await expect(cryptography.pbkdf2('1234', 'salt', 0)).rejects.toThrow(
    'Bad iterations',
  );
});

test('passes on a native failure', async () => {
  fakeCrypto.failHashing();
  await expect(cryptography.pbkdf2('1234', 'salt', 1)).rejects.toThrow(
    'PBKDF2 failed',
  );
});

test('makes a new UUID each time', () => {
  const id = cryptography.randomUuid();
  expect(id).toMatch(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);
  expect(cryptography.randomUuid()).not.toBe(id);
});
