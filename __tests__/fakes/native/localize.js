const DEFAULT_TAGS = ['en-US'];

let tags = DEFAULT_TAGS;
let has24HourClock = false;

// A phone always adds a country: its own, where the language names none.
function localeOf(tag) {
  const [, languageCode, scriptCode, countryCode = 'US'] =
    /^([a-z]+)(?:-([A-Z][a-z]{3}))?(?:-([A-Z]{2}))?$/.exec(tag);
  const parts = [languageCode, scriptCode, countryCode].filter(Boolean);
  return {languageCode, scriptCode, countryCode, languageTag: parts.join('-')};
}

exports.library = {
  getLocales: () => tags.map(localeOf),
  getCountry: () => localeOf(tags[0]).countryCode,
  uses24HourClock: () => has24HourClock,
};

exports.fakeLocales = {
  set(...preferred) {
    tags = preferred;
  },
  set24HourClock() {
    has24HourClock = true;
  },
};

exports.reset = () => {
  tags = DEFAULT_TAGS;
  has24HourClock = false;
};
