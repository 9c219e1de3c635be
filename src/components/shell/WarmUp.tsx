import { useIsFetching } from '@tanstack/react-query';
import { startTransition, Suspense, use, useEffect, useState } from 'react';
import { blankOrder } from '@/domain/planning';
import { unscaledCake } from '@/domain/scaling';
import { afterPaint } from '@/hooks/afterPaint';
import { useCatalog } from '@/hooks/catalog';
import { orderDraft } from '@/schemas/records';
import { OrderEditor } from '../orders/editor/OrderEditor';
import type { Tab } from './navigation';

// What pricing an order needs comes first.
const STEPS = ['orders', 'order editor', 'inventory', 'recipes', 'tasks', 'more'] as const;

const NEVER = new Promise<null>(() => {});

const Curtain = () => use(NEVER);

function SampleOrder() {
  const cakes = useCatalog()
    .recipeList.slice(0, 1)
    .map(({ id }) => unscaledCake(id));
  const order = orderDraft.parse({ ...blankOrder(new Date(), 0), cakes });
  return <OrderEditor start={order} saved={null} />;
}

/**
 * The editor's first drawing also loads its code and builds its schemas and formatters. Behind a
 * curtain that never lifts, it is neither shown nor mounted. It must not draw a Sheet: Android
 * opens a modal as soon as it is drawn.
 */
function Rehearsal() {
  return (
    <Suspense>
      <SampleOrder />
      <Curtain />
    </Suspense>
  );
}

/** Calls on once nothing is being read and the screen has been painted. */
function WhenIdle({ onIdle }: { onIdle: () => void }) {
  const isReading = useIsFetching() > 0;
  useEffect(() => (isReading ? undefined : afterPaint(onIdle)), [isReading, onIdle]);
  return null;
}

/** Draws the other tabs and the order editor while the app is idle, one at a time. */
export function WarmUp({ drawTab }: { drawTab: (name: Tab) => void }) {
  const [index, setIndex] = useState(-1);
  if (index === STEPS.length) return null;

  function takeStep() {
    const next = STEPS[index + 1];
    startTransition(() => {
      if (next && next !== 'order editor') drawTab(next);
      setIndex(index + 1);
    });
  }

  return (
    <>
      {STEPS[index] === 'order editor' && <Rehearsal />}
      <WhenIdle onIdle={takeStep} />
    </>
  );
}
