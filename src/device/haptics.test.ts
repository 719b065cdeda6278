import {fakeHaptics} from '../../__tests__/fakes/native';
import {haptics} from './haptics';

test('each tap is felt once', () => {
  haptics.tap();
  haptics.tap();
  expect(fakeHaptics.taps()).toBe(2);
});
