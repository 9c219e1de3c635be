import { getCalendars, getLocales } from 'expo-localization';
import type { DecimalMark } from '@/domain/typedNumbers';

export function phoneLocale() {
  const [{ languageTag, decimalSeparator, currencySymbol }] = getLocales();
  const mark: DecimalMark = decimalSeparator === ',' ? ',' : '.';
  return { tag: languageTag, mark, currency: currencySymbol };
}

export function phoneCalendar() {
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  return {
    /** 0 is Sunday; the phone counts from 1. */
    firstWeekday: (firstWeekday ?? 2) - 1,
    uses24Hours: uses24hourClock ?? undefined,
  };
}
