import dayjs from 'dayjs';
import 'dayjs/locale/ja';
import 'dayjs/locale/ko';
import 'dayjs/locale/zh-tw';
import relativeTime from 'dayjs/plugin/relativeTime';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {clockOf} from '../rules/calendar/dates';

dayjs.extend(relativeTime);

type DayFormat =
  | 'day'
  | 'date'
  | 'fullDate'
  | 'shortDate'
  | 'month'
  | 'year'
  | 'weekday';

export interface DateLabels {
  day(dayKey: string, format: DayFormat): string;
  monthName(dayKey: string): string;
  time(createdAt: string): string;
  /** "3 months ago". */
  age(dayKey: string, today: string): string;
}

/** No time zone moved its clocks on this day, so every clock time exists on it. */
const PLAIN_DAY = '2001-01-17';

export function useDateLabels(): DateLabels {
  const {t, i18n} = useTranslation();
  const locale = i18n.language === 'zh-Hant' ? 'zh-tw' : i18n.language;
  return useMemo(() => {
    const at = (date: string): dayjs.Dayjs => dayjs(date).locale(locale);
    return {
      day: (dayKey, format) => at(dayKey).format(t(`format.${format}`)),
      monthName: dayKey => at(dayKey).format('MMM'),
      time: createdAt =>
        at(`${PLAIN_DAY}T${clockOf(createdAt)}`).format(t('format.time')),
      age: (dayKey, today) => at(dayKey).from(at(today)),
    };
  }, [locale, t]);
}
