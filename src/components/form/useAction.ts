import { useCallback, useRef } from 'react';
import { reportFailure } from './failure';

/** Runs one action at a time, so that a double tap does it once, and reports a failure. */
export function useAction() {
  const busy = useRef(false);
  return useCallback((action: () => unknown) => {
    if (busy.current) return;
    busy.current = true;
    new Promise((resolve) => resolve(action()))
      .catch(reportFailure)
      .finally(() => (busy.current = false));
  }, []);
}
