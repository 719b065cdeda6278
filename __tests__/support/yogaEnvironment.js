// The usual environment plus real Yoga, which loads only as an ES module.
const Environment = require('../../jest/environment');

module.exports = class extends Environment {
  async setup() {
    await super.setup();
    this.global.Yoga = (await import('yoga-layout')).default;
  }
};
