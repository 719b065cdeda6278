import {getWeekStartByLocale} from 'weekstart';
import type {DateConventions} from '../types/device';

// In a browser react-native-localize looks for "AM" or "PM", and so misses "오후" and "下午".
export const readDateConventions = (): DateConventions => ({
  weekStart: getWeekStartByLocale(navigator.language),
  has24HourClock: !new Intl.DateTimeFormat(navigator.language, {
    hour: 'numeric',
  }).resolvedOptions().hour12,
});
