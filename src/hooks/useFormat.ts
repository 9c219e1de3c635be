import { createContext, useMemo } from 'react';
import { createFormat, type Format } from '@/i18n/format';
import { phoneCalendar, phoneLocale } from '@/services/device/locale';
import { useSettings } from './queries/settings';
import { useRequiredContext } from './useRequiredContext';

export const FormatContext = createContext<Format | null>(null);

export const useFormat = () => useRequiredContext(FormatContext);

export const phoneFormat = (currency: string) =>
  createFormat({ ...phoneLocale(), ...phoneCalendar(), currency });

/** The value for FormatContext. */
export function usePhoneFormat() {
  const { currency } = useSettings();
  return useMemo(() => phoneFormat(currency), [currency]);
}
