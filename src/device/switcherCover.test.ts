import {Platform} from 'react-native';
import {fakeCover} from '../../__tests__/fakes/native';
import {setSwitcherCover} from './switcherCover';

afterEach(() => jest.restoreAllMocks());

test.each(['ios', 'android'] as const)('switches the cover on %s', platform => {
  jest.replaceProperty(Platform, 'OS', platform);
  setSwitcherCover(true);
  expect(fakeCover.isEnabled()).toBe(true);
  setSwitcherCover(false);
  expect(fakeCover.isEnabled()).toBe(false);
});
