import ReactNativeBiometrics from 'react-native-biometrics';
import type {Biometric} from '../types/device';

// The phone's own passcode must not open the diary: the fallback is our pad.
const sensor = new ReactNativeBiometrics({allowDeviceCredentials: false});

export const biometric: Biometric = {
  isEnrolled: () =>
    sensor.isSensorAvailable().then(
      ({available}) => available,
      () => false,
    ),
  // A cancel resolves; a lockout or a cancel by the system rejects.
  prompt: ({title, cancel}) =>
    sensor.simplePrompt({promptMessage: title, cancelButtonText: cancel}).then(
      ({success}) => success,
      () => false,
    ),
};
