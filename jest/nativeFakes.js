const {NativeModules} = require('react-native');
const {resetNativeFakes} = require('../__tests__/fakes/native');
const cover = require('../__tests__/fakes/native/switcherCover');

jest.mock(
  '@react-native-documents/picker',
  () => require('../__tests__/fakes/native/documentPicker').library,
);
jest.mock(
  'react-native-biometrics',
  () => require('../__tests__/fakes/native/biometrics').library,
);
jest.mock(
  'react-native-fs',
  () => require('../__tests__/fakes/native/fs').library,
);
jest.mock(
  'react-native-haptic-feedback',
  () => require('../__tests__/fakes/native/hapticFeedback').library,
);
jest.mock(
  'react-native-localize',
  () => require('../__tests__/fakes/native/localize').library,
);
jest.mock(
  'react-native-quick-crypto',
  () => require('../__tests__/fakes/native/quickCrypto').library,
);
jest.mock(
  'react-native-sensors',
  () => require('../__tests__/fakes/native/sensors').library,
);
jest.mock(
  'react-native-share',
  () => require('../__tests__/fakes/native/share').library,
);

NativeModules.SettingsManager = cover.SettingsManager;
NativeModules.SwitcherCover = cover.SwitcherCover;

beforeEach(resetNativeFakes);
