let enabled = false;

/** iOS: React Native's door to UserDefaults, which SwitcherCover.swift reads. */
exports.SettingsManager = {
  getConstants: () => ({settings: {}}),
  setValues(values) {
    enabled = values.switcherCover ?? enabled;
  },
};

/** Android: SwitcherCoverModule.kt. */
exports.SwitcherCover = {
  setEnabled(value) {
    enabled = value;
  },
};

exports.fakeCover = {isEnabled: () => enabled};

exports.reset = () => {
  enabled = false;
};
