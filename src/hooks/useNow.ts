import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { dayOf } from '@/domain/days';

function useClock(isSame: (shown: Date, now: Date) => boolean): Date {
  const [shown, setShown] = useState(() => new Date());
  useEffect(() => {
    const tick = () => setShown((last) => (isSame(last, new Date()) ? last : new Date()));
    const timer = setInterval(tick, 60_000);
    const subscription = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [isSame]);
  return shown;
}

const never = () => false;
const isSameDay = (a: Date, b: Date) => dayOf(a) === dayOf(b);

/** The time to the minute, so that what falls overdue turns red without a restart. */
export const useNow = () => useClock(never);

/** Some moment of today. It changes only when the day does. */
export const useToday = () => useClock(isSameDay);
