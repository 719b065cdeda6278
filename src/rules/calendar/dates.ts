import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import type {Moment} from '../../types/device';

dayjs.extend(utc);

const DAY = /^(\d{4})-(\d\d)-(\d\d)$/;
const TIMESTAMP =
  /^(\d{4}-\d\d-\d\d)[T ]([01]\d|2[0-3]):([0-5]\d)(?::([0-5]\d)(?:[.,](\d{1,9}))?)?(?:Z|([+-])([01]\d|2[0-3])(?::?([0-5]\d))?)?$/;

/** The phone's clock face, held as UTC so that the engine's own time zone plays no part. */
const clockFace = ({at, offset}: Moment): dayjs.Dayjs =>
  dayjs.utc(at).add(offset, 'minute');

export const dayKeyOf = (moment: Moment): string =>
  clockFace(moment).format('YYYY-MM-DD');

export const monthOf = (dayKey: string): string => dayKey.slice(0, 7);

export const firstOfMonth = (dayKey: string): string => `${monthOf(dayKey)}-01`;

/** ISO 8601 with the local UTC offset, so the clock time travels with the note. */
export const localTimestamp = (moment: Moment): string =>
  clockFace(moment).format('YYYY-MM-DDTHH:mm:ss.SSS') +
  (moment.offset < 0 ? '-' : '+') +
  clockFace({at: 0, offset: Math.abs(moment.offset)}).format('HH:mm');

/** In milliseconds. */
export const untilMidnight = (moment: Moment): number =>
  clockFace(moment).endOf('day').diff(clockFace(moment)) + 1;

/** Midnight UTC of the day, or NaN when the calendar has no such day. */
export function startOfDay(dayKey: string): number {
  const parts = DAY.exec(dayKey);
  if (!parts) {
    return NaN;
  }
  const month = Number(parts[2]) - 1;
  const date = new Date(0);
  date.setUTCFullYear(Number(parts[1]), month, Number(parts[3]));
  return date.getUTCMonth() === month ? date.getTime() : NaN;
}

export const isRealDay = (dayKey: string): boolean =>
  !Number.isNaN(startOfDay(dayKey));

export const isTimestamp = (text: string): boolean =>
  !Number.isNaN(instantOf(text));

/** NaN for anything but an ISO 8601 date and time. One without an offset counts as UTC. */
export function instantOf(timestamp: string): number {
  const parts = TIMESTAMP.exec(timestamp);
  if (!parts) {
    return NaN;
  }
  const part = (index: number): number => Number(parts[index] ?? 0);
  const offset = (parts[6] === '-' ? -1 : 1) * (part(7) * 60 + part(8));
  const seconds = (part(2) * 60 + part(3) - offset) * 60 + part(4);
  const milliseconds = Number((parts[5] ?? '').padEnd(3, '0').slice(0, 3));
  return startOfDay(parts[1]) + seconds * 1000 + milliseconds;
}

/** "HH:mm" on the writer's clock, wherever the reader is now. */
export const clockOf = (timestamp: string): string => timestamp.slice(11, 16);
