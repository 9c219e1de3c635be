import { startTransition, useEffect, useRef, useState } from 'react';
import type { FieldValues, UseFormSubscribe } from 'react-hook-form';
import { afterPaint } from '@/hooks/afterPaint';

/**
 * Whether a form has changes. `isDirty` answers at once; `wasDirty` is for drawing and trails by a
 * paint, because guarding a screen redraws the navigator and would hold up the first keystroke.
 */
export function useDirty<Values extends FieldValues>(subscribe: UseFormSubscribe<Values>) {
  const dirty = useRef(false);
  const [wasDirty, setWasDirty] = useState(false);

  useEffect(
    () =>
      subscribe({
        formState: { isDirty: true },
        callback({ isDirty }) {
          if (isDirty === undefined || isDirty === dirty.current) return;
          dirty.current = isDirty;
          afterPaint(() => startTransition(() => setWasDirty(dirty.current)));
        },
      }),
    [subscribe],
  );

  return { isDirty: () => dirty.current, wasDirty };
}
