import { getCalendars, getLocales } from 'expo-localization';
import { decimalMarkOf } from './decimalMark';

export function phoneLocale() {
  const [{ languageTag: tag, regionCode, currencySymbol }] = getLocales();
  return { tag, mark: decimalMarkOf(tag), region: regionCode, currency: currencySymbol };
}

export function phoneCalendar() {
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  return {
    /** 0 is Sunday; the phone counts from 1. */
    firstWeekday: (firstWeekday ?? 2) - 1,
    uses24Hours: uses24hourClock ?? undefined,
  };
}
