import dayjs from 'dayjs';
import en from 'dayjs/locale/en';
import ja from 'dayjs/locale/ja';
import ko from 'dayjs/locale/ko';
import zhHant from 'dayjs/locale/zh-tw';
import utc from 'dayjs/plugin/utc';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {clockOf, monthOf, startOfDay} from '../rules/calendar/dates';
import {ageOf} from '../rules/calendar/days';
import type {Language} from '../types/settings';

dayjs.extend(utc);

const LOCALES: Record<Language, ILocale> = {en, ja, ko, 'zh-Hant': zhHant};

type DayFormat =
  | 'day'
  | 'fullDate'
  | 'shortDay'
  | 'shortDate'
  | 'month'
  | 'shortMonth'
  | 'year'
  | 'weekday';

export interface DateLabels {
  day(dayKey: string, format: DayFormat): string;
  monthName(dayKey: string): string;
  /** The one or two months that these days lie in. */
  months(firstDay: string, lastDay: string): string;
  time(createdAt: string, has24HourClock: boolean): string;
  /** "3 months ago". */
  age(dayKey: string, today: string): string;
}

export function useDateLabels(): DateLabels {
  const {t, i18n} = useTranslation();
  const locale = LOCALES[i18n.language as Language].name;
  return useMemo(() => {
    const at = (dayKey: string): dayjs.Dayjs =>
      dayjs.utc(startOfDay(dayKey)).locale(locale);
    const day: DateLabels['day'] = (dayKey, format) =>
      at(dayKey).format(t(`format.${format}`));
    return {
      day,
      months: (firstDay, lastDay) =>
        monthOf(firstDay) === monthOf(lastDay)
          ? day(firstDay, 'month')
          : `${day(firstDay, 'shortMonth')} – ${day(lastDay, 'shortMonth')}`,
      monthName: dayKey => at(dayKey).format('MMM'),
      time: (createdAt, has24HourClock) =>
        dayjs
          .utc(`1970-01-01T${clockOf(createdAt)}`)
          .locale(locale)
          .format(has24HourClock ? 'HH:mm' : t('format.twelveHours')),
      age(dayKey, today) {
        const {unit, count} = ageOf(dayKey, today);
        return unit === 'day' && count === 1
          ? t('age.yesterday')
          : t(`age.${unit}`, {count});
      },
    };
  }, [locale, t]);
}
