import type { QueryClient } from '@tanstack/react-query';
import { dayOf, daysAfter, isDay } from '@/domain/days';
import { rememberedQuery, setRemembered, useRemembered } from './queries/remembered';
import { useNow } from './useNow';

const REMIND_AFTER_DAYS = 30;

/** The first change since the last export starts the wait for the reminder. */
export function noteWork(client: QueryClient) {
  const since = client.getQueryData(rememberedQuery('unexportedSince').queryKey);
  if (!isDay(since)) setRemembered(client, 'unexportedSince', dayOf(new Date()));
}

export function noteExport(client: QueryClient) {
  setRemembered(client, 'exportedOn', dayOf(new Date()));
  setRemembered(client, 'unexportedSince', '');
}

export function useLastExport() {
  const day = useRemembered('exportedOn');
  return isDay(day) ? day : null;
}

/** The first day of work that is in no export, once it is time to say so. */
export function useExportReminder() {
  const since = useRemembered('unexportedSince');
  const today = dayOf(useNow());
  return isDay(since) && daysAfter(since, REMIND_AFTER_DAYS) <= today ? since : null;
}
