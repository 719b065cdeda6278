// As on Hermes: after a flight only a new formatter has the new zone, and `Date` keeps the old one.
const {DateTimeFormat} = Intl;

export function flyTo(timeZone) {
  Intl.DateTimeFormat = function (locales, options) {
    return new DateTimeFormat(locales, {timeZone, ...options});
  };
}

afterEach(() => {
  Intl.DateTimeFormat = DateTimeFormat;
});
