let enrolled = false;
let broken = false;
let answers = [];
let prompts = [];

class ReactNativeBiometrics {
  constructor({allowDeviceCredentials = false} = {}) {
    this.allowDeviceCredentials = allowDeviceCredentials;
  }

  async isSensorAvailable() {
    if (broken) {
      throw new Error('Error detecting biometrics availability');
    }
    return enrolled
      ? {available: true, biometryType: 'Biometrics'}
      : {available: false, error: 'BIOMETRIC_ERROR_NONE_ENROLLED'};
  }

  async simplePrompt({promptMessage, cancelButtonText = 'Cancel'}) {
    if (!enrolled) {
      throw new Error('No fingerprints enrolled.');
    }
    prompts.push({
      title: promptMessage,
      cancel: cancelButtonText,
      acceptsPhonePasscode: this.allowDeviceCredentials,
    });
    switch (await (answers.shift() ?? 'cancel')) {
      case 'success':
        return {success: true};
      case 'cancel':
        return {success: false, error: 'User cancellation'};
      default:
        throw new Error('Too many attempts. Try again later.');
    }
  }
}

exports.library = {__esModule: true, default: ReactNativeBiometrics};

exports.fakeBiometrics = {
  setEnrolled(value) {
    enrolled = value;
  },
  /**
   * Queues 'success', 'cancel' or 'failure', or a promise of one to hold the
   * prompt open. A prompt with no answer queued is cancelled.
   */
  answerNext(...results) {
    answers.push(...results);
  },
  prompts: () => [...prompts],
  breakSensor() {
    broken = true;
  },
};

exports.reset = () => {
  enrolled = false;
  broken = false;
  answers = [];
  prompts = [];
};
