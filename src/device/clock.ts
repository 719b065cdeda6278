import type {Moment} from '../types/device';

/**
 * Hermes's `Date` keeps the time zone that the app started in. A new formatter
 * asks the platform, and writes "GMT+09:00", or "GMT" alone for no offset.
 */
export function readClock(): Moment {
  const at = Date.now();
  const [, sign, hours = 0, minutes = 0] =
    /GMT([+-])(\d\d):(\d\d)/.exec(
      new Intl.DateTimeFormat('en-US', {timeZoneName: 'longOffset'}).format(at),
    ) ?? [];
  const offset = Number(hours) * 60 + Number(minutes);
  return {at, offset: sign === '-' ? -offset : offset};
}
