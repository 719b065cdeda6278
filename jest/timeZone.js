// West of Greenwich and with summer time, where a date taken as UTC lands on the wrong day.
module.exports = () => {
  process.env.TZ = 'America/Los_Angeles';
};
