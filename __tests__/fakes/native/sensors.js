// The real JavaScript of react-native-sensors runs on this native module.
const {DeviceEventEmitter} = require('react-native');

let present = true;
let running = false;
let interval = 0;
let loaded;

const nativeAccelerometer = {
  isAvailable: () =>
    present
      ? Promise.resolve(true)
      : Promise.reject(new Error('Accelerometer is not available')),
  setUpdateInterval: milliseconds => (interval = milliseconds),
  startUpdates: () => (running = true),
  stopUpdates: () => (running = false),
  addListener() {},
  removeListeners() {},
};

function load() {
  if (!loaded) {
    jest.isolateModules(() => {
      const {NativeModules} = require('react-native');
      NativeModules.RNSensorsAccelerometer = nativeAccelerometer;
      loaded = jest.requireActual('react-native-sensors');
    });
  }
  return loaded;
}

function setPresent(value) {
  // The library remembers its first answer for good, so it has to load again.
  if (value !== present) {
    loaded = undefined;
  }
  present = value;
}

exports.library = {
  get accelerometer() {
    return load().accelerometer;
  },
  get setUpdateIntervalForType() {
    return load().setUpdateIntervalForType;
  },
};

exports.fakeSensor = {
  /** A raw sample: g on iOS, m/s² with the opposite sign on Android. */
  emit({x, y, z}) {
    if (running) {
      const sample = {x, y, z, timestamp: Date.now()};
      DeviceEventEmitter.emit('RNSensorsAccelerometer', sample);
    }
  },
  isRunning: () => running,
  interval: () => interval,
  remove: () => setPresent(false),
};

exports.reset = () => {
  setPresent(true);
  running = false;
  interval = 0;
};
