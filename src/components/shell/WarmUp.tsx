import { useIsFetching } from '@tanstack/react-query';
import { startTransition, Suspense, useEffect, useState } from 'react';
import { afterPaint } from '@/hooks/afterPaint';
import type { Tab } from './navigation';
import { OrderRehearsal } from './OrderRehearsal';

// What pricing an order needs comes first.
const STEPS = ['orders', 'rehearsal', 'inventory', 'recipes', 'tasks', 'more'] as const;

/** Calls on once nothing is being read and the screen has been painted. */
function WhenIdle({ onIdle }: { onIdle: () => void }) {
  const isReading = useIsFetching() > 0;
  useEffect(() => (isReading ? undefined : afterPaint(onIdle)), [isReading, onIdle]);
  return null;
}

/** Draws the other tabs and rehearses an order while the app is idle, one at a time. */
export function WarmUp({ drawTab }: { drawTab: (name: Tab) => void }) {
  const [index, setIndex] = useState(-1);
  if (index === STEPS.length) return null;

  function takeStep() {
    const next = STEPS[index + 1];
    startTransition(() => {
      if (next && next !== 'rehearsal') drawTab(next);
      setIndex(index + 1);
    });
  }

  return (
    <>
      <Suspense>{STEPS[index] === 'rehearsal' && <OrderRehearsal />}</Suspense>
      <WhenIdle onIdle={takeStep} />
    </>
  );
}
