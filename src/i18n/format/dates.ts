import { t } from 'i18next';
import { clockOf, momentOf, type Day } from '@/domain/days';
import { intl } from './intl';

export function dateFormats(tag: string, uses24Hours: boolean | undefined) {
  const write = (moment: Date | string, options: Intl.DateTimeFormatOptions) =>
    intl(tag, 'datetime', new Date(moment), options);

  function date(moment: Date | string) {
    const year =
      new Date(moment).getFullYear() === new Date().getFullYear() ? undefined : 'numeric';
    return write(moment, { weekday: 'short', day: 'numeric', month: 'short', year });
  }

  // Asked for a 24-hour clock, Intl can write half past midnight as 24:30.
  const time = (moment: Date | string) =>
    uses24Hours
      ? clockOf(new Date(moment))
      : write(moment, {
          hour: 'numeric',
          minute: '2-digit',
          hour12: uses24Hours === false || undefined,
        });

  return {
    date,
    time,
    moment: (at: Date) => t('format.moment', { date: date(at), time: time(at) }),
    fullDate: (moment: string) =>
      write(moment, { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' }),
    day: (day: Day) => date(momentOf(day)),
    longDay: (day: Day) => write(momentOf(day), { day: 'numeric', month: 'long', year: 'numeric' }),
    weekday: (day: Day) => write(momentOf(day), { weekday: 'narrow' }),
    month: (day: Day) =>
      write(momentOf(day), { month: 'long', year: 'numeric', calendar: 'gregory' }),
  };
}
