import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The time to the minute, so that what falls overdue turns red without a restart. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const tick = () => setNow(new Date());
    const timer = setInterval(tick, 60_000);
    const subscription = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
  return now;
}
