let taps = 0;

exports.library = {
  trigger() {
    taps += 1;
  },
};

exports.fakeHaptics = {taps: () => taps};

exports.reset = () => {
  taps = 0;
};
