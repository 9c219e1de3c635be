import { usePreventRemove } from 'expo-router';
import { startTransition, useEffect, useImperativeHandle, useRef, useState, type Ref } from 'react';
import type { FieldValues, UseFormSubscribe } from 'react-hook-form';
import { afterPaint } from '@/hooks/afterPaint';

export interface Guard {
  isDirty: () => boolean;
  lift: () => void;
}

interface Props<Values extends FieldValues> {
  ref: Ref<Guard>;
  subscribe: UseFormSubscribe<Values>;
  onBlocked: (goOn: () => void) => void;
}

/** Stops the way back while a form has changes. It draws nothing, so its state redraws no editor. */
export function LeaveGuard<Values extends FieldValues>(props: Props<Values>) {
  const { ref, subscribe, onBlocked } = props;
  const dirty = useRef(false);
  const [wasDirty, setWasDirty] = useState(false);
  const [lifted, setLifted] = useState(false);

  useEffect(
    () =>
      subscribe({
        formState: { isDirty: true },
        callback({ isDirty }) {
          if (isDirty === undefined || isDirty === dirty.current) return;
          dirty.current = isDirty;
          // Guarding a screen redraws the navigator, which would hold up the first keystroke.
          afterPaint(() => startTransition(() => setWasDirty(dirty.current)));
        },
      }),
    [subscribe],
  );

  const allowLeaving = usePreventRemove(wasDirty && !lifted, ({ repeat }) => onBlocked(repeat));

  useImperativeHandle(ref, () => ({
    isDirty: () => dirty.current,
    lift() {
      setLifted(true);
      allowLeaving();
    },
  }));
  return null;
}
