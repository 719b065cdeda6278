import {createDevice} from '../src/device';
import {sealCode} from '../src/services/lockSecret';
import {createDiaryStore} from '../src/store';
import {settingsChanged} from '../src/store/slices/settings';
import {tryCode} from '../src/store/thunks/lock';
import {phoneStore} from './fakes/memoryStore';
import {
  enterPasscode,
  isShown,
  launch,
  leaveFor,
  tap,
  wait,
} from './support/app';
import {
  expectShut,
  guessWrong,
  launchWithPasscode,
  problem,
} from './support/lock';

test('one code is sealed differently each time', async () => {
  const {cryptography} = createDevice();
  const first = await sealCode(cryptography, '1234');
  const second = await sealCode(cryptography, '1234');
  expect(first.lockSalt.length).toBeGreaterThanOrEqual(32);
  expect(first.lockHash).not.toBe(second.lockHash);
});

// The pad is disabled during a pause, so only the store can be asked.
test('during a pause, not even the right code is checked', async () => {
  const device = createDevice();
  const {dispatch} = createDiaryStore(device);
  dispatch(
    settingsChanged({
      ...(await sealCode(device.cryptography, '1234')),
      failedAttempts: 5,
      lockoutUntil: new Date(Date.now() + 30_000).toISOString(),
    }),
  );
  expect(await dispatch(tryCode('1234', jest.fn()))).toBe(false);
  jest.advanceTimersByTime(30_000);
  expect(await dispatch(tryCode('1234', jest.fn()))).toBe(true);
});

describe('with a passcode', () => {
  beforeEach(launchWithPasscode);

  test.each([
    ['0000', () => expect(problem()).toHaveTextContent('Wrong passcode')],
    ['1234', () => expect(isShown('jar')).toBe(true)],
  ])(
    'on a full disk, the answer to %s waits 10 s and says why',
    async (code, expectAnswer) => {
      phoneStore.isFull = true;
      await launch();
      await enterPasscode(code);
      await wait(9500);
      expect(problem()).toHaveTextContent(/10 seconds\.\sStorage is full/);
      expectShut();
      await wait(600);
      expectAnswer();
    },
  );

  test('the right code opens nothing for whoever returns long after', async () => {
    phoneStore.isFull = true;
    await launch();
    await enterPasscode('1234');
    await leaveFor(61_000);
    await wait(10_000);
    expectShut();
    expect(problem()).toHaveTextContent(/Try again/);
  });

  test('the right code at the fifth attempt starts no pause, and clears the count', async () => {
    await tap('tab-settings', 'change-code');
    await guessWrong(4);
    await enterPasscode('1234');
    await launch();
    await guessWrong(1);
    expect(problem()).toHaveTextContent('Wrong passcode');
  });

  test('Back while the code is being checked leaves the lock on', async () => {
    await tap('tab-settings', 'lock-off');
    phoneStore.isFull = true;
    await enterPasscode('1234');
    await tap('back');
    await wait(10_000);
    expect(isShown('change-code')).toBe(true);
    expect(isShown('toast')).toBe(false);
  });
});
