import {Platform} from 'react-native';
import {fakeSensor} from '../../__tests__/fakes/native';
import {accelerometer} from './accelerometer';

const UPRIGHT = {x: 0, y: -1, z: 0};
const sensorAnswers = () => Promise.resolve();

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', {x: 0.5, y: -1, z: 2}],
  ['android', {x: -4.903325, y: 9.80665, z: -19.6133}],
] as const)('gives the pull in g on %s', async (platform, raw) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const onSample = jest.fn();
  const stop = accelerometer.watch(onSample);
  await sensorAnswers();
  fakeSensor.emit(raw);
  stop();
  expect(onSample.mock.calls).toEqual([[{x: 0.5, y: -1, z: 2}]]);
});

test('runs at 16 ms until it is stopped', async () => {
  const stop = accelerometer.watch(jest.fn());
  await sensorAnswers();
  expect(fakeSensor.interval()).toBe(16);
  expect(fakeSensor.isRunning()).toBe(true);
  stop();
  expect(fakeSensor.isRunning()).toBe(false);
});

test('never starts when stopped in the same tick', async () => {
  accelerometer.watch(jest.fn())();
  await sensorAnswers();
  expect(fakeSensor.isRunning()).toBe(false);
});

test('after quick restarts only the last watcher hears, once', async () => {
  const [earlier, last] = [jest.fn(), jest.fn()];
  const stopFirst = accelerometer.watch(earlier);
  await sensorAnswers();
  stopFirst();
  accelerometer.watch(earlier)();
  const stop = accelerometer.watch(last);
  await sensorAnswers();
  fakeSensor.emit(UPRIGHT);
  stop();
  expect(earlier).not.toHaveBeenCalled();
  expect(last.mock.calls).toEqual([[UPRIGHT]]);
  expect(fakeSensor.isRunning()).toBe(false);
});

test('is silent with no sensor, each time', async () => {
  // RxJS throws an unhandled error from a timer.
  jest.useFakeTimers();
  fakeSensor.remove();
  for (let visit = 0; visit < 2; visit++) {
    const stop = accelerometer.watch(jest.fn());
    await sensorAnswers();
    expect(jest.runAllTimers).not.toThrow();
    expect(fakeSensor.isRunning()).toBe(false);
    stop();
  }
  jest.useRealTimers();
});
