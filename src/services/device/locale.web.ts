import type { DecimalMark } from '@/domain/typedNumbers';

// On the web, expo-localization gives the browser's language and no usable first weekday.

export function phoneLocale() {
  const tag = Intl.NumberFormat().resolvedOptions().locale;
  const mark: DecimalMark = (0.5).toLocaleString(tag).includes(',') ? ',' : '.';
  return { tag, mark, currency: null };
}

export function phoneCalendar() {
  const locale: Intl.Locale & { getWeekInfo?: () => { firstDay: number } } = new Intl.Locale(
    phoneLocale().tag,
  );
  return { firstWeekday: (locale.getWeekInfo?.().firstDay ?? 1) % 7, uses24Hours: undefined };
}
