const biometrics = require('./biometrics');
const disk = require('./disk');
const picker = require('./documentPicker');
const haptics = require('./hapticFeedback');
const localize = require('./localize');
const crypto = require('./quickCrypto');
const sensors = require('./sensors');
const share = require('./share');
const cover = require('./switcherCover');

const FAKES = [
  biometrics,
  disk,
  picker,
  haptics,
  localize,
  crypto,
  sensors,
  share,
  cover,
];

module.exports = {
  fakeBiometrics: biometrics.fakeBiometrics,
  fakeCover: cover.fakeCover,
  fakeCrypto: crypto.fakeCrypto,
  fakeDisk: disk.fakeDisk,
  fakeHaptics: haptics.fakeHaptics,
  fakeLocales: localize.fakeLocales,
  fakePicker: picker.fakePicker,
  fakeSensor: sensors.fakeSensor,
  fakeShare: share.fakeShare,
  resetNativeFakes: () => FAKES.forEach(fake => fake.reset()),
};
