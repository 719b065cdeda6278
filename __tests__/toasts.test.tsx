import {screen} from '@testing-library/react-native';
import {phoneStore} from './fakes/memoryStore';
import {
  enterPasscode,
  isShown,
  launch,
  leaveFor,
  setPasscode,
  setPresence,
  tap,
  type,
  wait,
} from './support/app';
import {held} from './support/lock';

const toast = () => screen.getByTestId('toast');

test('messages raised while the app is hidden wait, then show in turn', async () => {
  await launch();
  const slow = held();
  phoneStore.onWrite = () => slow.promise;
  await tap('tab-settings', 'language', 'language-en', 'tab-jar', 'new-note');
  await type('half a thought');
  await setPresence('background');
  phoneStore.isFull = true;
  slow.release();
  await wait(60_000);
  await setPresence('active');
  const seen = [];
  while (isShown('toast')) {
    seen.push(screen.getByText(/^Couldn't/).props.children);
    await wait(6100);
  }
  expect(seen.sort()).toEqual([
    "Couldn't save your draft",
    "Couldn't save your settings",
  ]);
});

test('a message that was showing when the app left is there on its return', async () => {
  await launch();
  phoneStore.isFull = true;
  await tap('tab-settings', 'language', 'language-en');
  await setPresence('background');
  await wait(60_000);
  await setPresence('active');
  expect(toast()).toHaveTextContent(/Couldn't save your settings/);
});

test('a message that was seen before the lock closed is not shown again', async () => {
  await launch();
  await setPasscode('1234');
  await tap('lock-off');
  phoneStore.onWrite = () => {
    if (phoneStore.values.get('settings').includes('failedAttempts":"1')) {
      phoneStore.breakWrite(0, 'fails');
      phoneStore.onWrite = () => phoneStore.breakWrite(0, 'fails');
    }
  };
  await enterPasscode('1234');
  expect(toast()).toHaveTextContent(/Couldn't change the lock/);
  phoneStore.mend();
  await leaveFor(61_000);
  await enterPasscode('1234');
  expect([isShown('jar'), isShown('toast')]).toEqual([true, false]);
});
