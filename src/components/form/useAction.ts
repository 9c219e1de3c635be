import { useCallback, useRef } from 'react';
import { reportFailure } from './failure';

/** Runs one action at a time, so that a double tap does it once, and reports a failure. */
export function useAction() {
  const busy = useRef(false);
  return useCallback(async (action: () => unknown) => {
    if (busy.current) return;
    busy.current = true;
    try {
      await action();
    } catch (error) {
      reportFailure(error);
    } finally {
      busy.current = false;
    }
  }, []);
}
