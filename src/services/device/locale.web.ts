import { decimalMarkOf } from './decimalMark';

// On the web, expo-localization gives the browser's language and no usable first weekday.

export function phoneLocale() {
  const tag = Intl.NumberFormat().resolvedOptions().locale;
  // Intl's own tag can leave the region out.
  const region = new Intl.Locale(navigator.language).region ?? null;
  return { tag, mark: decimalMarkOf(tag), region, currency: null };
}

export function phoneCalendar() {
  const locale: Intl.Locale & { getWeekInfo?: () => { firstDay: number } } = new Intl.Locale(
    phoneLocale().tag,
  );
  return { firstWeekday: (locale.getWeekInfo?.().firstDay ?? 1) % 7, uses24Hours: undefined };
}
