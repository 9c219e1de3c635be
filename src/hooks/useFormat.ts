import { createContext, useMemo } from 'react';
import { createFormat, type Format } from '@/i18n/format';
import { phoneCalendar, phoneLocale } from '@/services/device/locale';
import { useSettings } from './queries/settings';
import { useRequiredContext } from './useRequiredContext';

export const FormatContext = createContext<Format | null>(null);

export const useFormat = () => useRequiredContext(FormatContext);

/** The value for FormatContext. */
export function usePhoneFormat() {
  const { currency } = useSettings();
  return useMemo(
    () => createFormat({ ...phoneLocale(), ...phoneCalendar(), currency }),
    [currency],
  );
}
