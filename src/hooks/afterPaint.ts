import { startTransition, useEffect, useState } from 'react';

const NEXT_PAINT_MS = 40;

/** Lets the screen answer a tap or a key first. Returns a way to call the work off. */
export function afterPaint(work: () => void) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => (timer = setTimeout(work, NEXT_PAINT_MS)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

/** A value that trails the given one by a paint. */
export function useTrailing<Value>(value: Value, initial = value): Value {
  const [trailing, setTrailing] = useState(initial);
  useEffect(() => afterPaint(() => startTransition(() => setTrailing(value))), [value]);
  return trailing;
}

/** False at first, so that what is below the fold does not hold up a screen's opening. */
export const useUnfolded = () => useTrailing(true, false);
