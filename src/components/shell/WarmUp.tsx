import { useIsFetching } from '@tanstack/react-query';
import { startTransition, Suspense, use, useEffect, useState, type ReactNode } from 'react';
import { blankOrder } from '@/domain/planning';
import { unscaledCake } from '@/domain/scaling';
import { afterPaint } from '@/hooks/afterPaint';
import { useCatalog } from '@/hooks/catalog';
import { orderDraft } from '@/schemas/records';
import { ItemEditor } from '../inventory/ItemEditor';
import { OrderEditor } from '../orders/editor/OrderEditor';
import { RecipeEditor } from '../recipes/RecipeEditor';
import { Calculator } from '../scale/Calculator';

const NEVER = new Promise<null>(() => {});

const Curtain = () => use(NEVER);

function useRehearsals(): ReactNode[] {
  const [recipe] = useCatalog().recipeList;
  const [item] = useCatalog().itemList;
  const order = blankOrder(new Date(), 0);
  const cakes = recipe ? [unscaledCake(recipe.id)] : [];
  return [
    <OrderEditor key="order" start={orderDraft.parse({ ...order, cakes })} saved={null} />,
    recipe && (
      <Calculator recipe={recipe} start={unscaledCake(recipe.id)} onPickRecipe={() => {}} />
    ),
    recipe && <RecipeEditor id={recipe.id} start={recipe} />,
    item && <ItemEditor start={item} />,
  ];
}

/**
 * An editor's first drawing also loads its code and builds its schemas and formatters. So each is
 * drawn once while the app is idle, behind a curtain that never lifts: it is not shown or mounted.
 */
export function WarmUp({ onDone }: { onDone: () => void }) {
  const rehearsals = useRehearsals();
  const [step, setStep] = useState(-1);
  const isReading = useIsFetching() > 0;
  const isLast = step === rehearsals.length - 1;

  useEffect(() => {
    if (isReading) return;
    return afterPaint(() => startTransition(() => (isLast ? onDone() : setStep(step + 1))));
  }, [step, isLast, isReading, onDone]);

  return (
    <Suspense key={step}>
      {rehearsals[step]}
      <Curtain />
    </Suspense>
  );
}
