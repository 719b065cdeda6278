import {fakeBiometrics} from '../../__tests__/fakes/native';
import {biometric} from './biometric';

const TEXTS = {title: '日記を開く', cancel: 'キャンセル'};

test('tells whether a face or finger is enrolled', async () => {
  expect(await biometric.isEnrolled()).toBe(false);
  fakeBiometrics.setEnrolled(true);
  expect(await biometric.isEnrolled()).toBe(true);
});

test('a sensor that can’t be asked counts as none', async () => {
  fakeBiometrics.setEnrolled(true);
  fakeBiometrics.breakSensor();
  expect(await biometric.isEnrolled()).toBe(false);
});

test.each([
  ['success', true],
  ['cancel', false],
  ['failure', false],
] as const)('a prompt that ends in %s gives %s', async (answer, opened) => {
  fakeBiometrics.setEnrolled(true);
  fakeBiometrics.answerNext(answer);
  expect(await biometric.prompt(TEXTS)).toBe(opened);
});

test('a prompt with nothing enrolled gives false', async () => {
  expect(await biometric.prompt(TEXTS)).toBe(false);
});

test('shows the given texts and refuses the phone’s passcode', async () => {
  fakeBiometrics.setEnrolled(true);
  await biometric.prompt(TEXTS);
  expect(fakeBiometrics.prompts()).toEqual([
    {...TEXTS, acceptsPhonePasscode: false},
  ]);
});
