import { createContext, useMemo } from 'react';
import type { Settings } from '@/domain/records';
import { measuresIn } from '@/domain/unitChoices';
import { createFormat, type Format } from '@/i18n/format';
import { phoneCalendar, phoneLocale } from '@/services/device/locale';
import { useSettings } from './queries/settings';
import { useRequiredContext } from './useRequiredContext';

export const FormatContext = createContext<Format | null>(null);

export const useFormat = () => useRequiredContext(FormatContext);

export function phoneFormat({ currency, measures }: Pick<Settings, 'currency' | 'measures'>) {
  const locale = phoneLocale();
  const system = measures ?? measuresIn(locale.region);
  return createFormat({ ...locale, ...phoneCalendar(), currency, system });
}

/** The value for FormatContext. */
export function usePhoneFormat() {
  const { currency, measures } = useSettings();
  return useMemo(() => phoneFormat({ currency, measures }), [currency, measures]);
}
