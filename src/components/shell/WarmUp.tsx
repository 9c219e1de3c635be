import { useIsFetching } from '@tanstack/react-query';
import { startTransition, Suspense, use, useEffect, useState } from 'react';
import { blankOrder } from '@/domain/planning';
import { unscaledCake } from '@/domain/scaling';
import { afterPaint } from '@/hooks/afterPaint';
import { useCatalog } from '@/hooks/catalog';
import { orderDraft } from '@/schemas/records';
import { ItemEditor } from '../inventory/ItemEditor';
import { OrderEditor } from '../orders/editor/OrderEditor';
import { RecipeEditor } from '../recipes/RecipeEditor';
import { RecipePicker } from '../recipes/RecipePicker';
import { Calculator } from '../scale/Calculator';

const STEPS = ['tabs', 'order', 'picker', 'calculator', 'recipe', 'item'] as const;
type Step = (typeof STEPS)[number];

const nothing = () => {};

function Rehearsal({ step }: { step: Step }) {
  const { recipeList, itemList } = useCatalog();
  const [recipe] = recipeList;
  const [item] = itemList;
  const cake = recipe && unscaledCake(recipe.id);

  switch (step) {
    case 'tabs':
      return null;
    case 'order': {
      const order = orderDraft.parse({ ...blankOrder(new Date(), 0), cakes: cake ? [cake] : [] });
      return <OrderEditor start={order} saved={null} />;
    }
    case 'picker':
      return <RecipePicker onPick={nothing} onClose={nothing} />;
    case 'calculator':
      return cake && <Calculator recipe={recipe} start={cake} onPickRecipe={nothing} />;
    case 'recipe':
      return recipe && <RecipeEditor id={recipe.id} start={recipe} />;
    case 'item':
      return item && <ItemEditor start={item} />;
  }
}

const NEVER = new Promise<null>(() => {});

const Curtain = () => use(NEVER);

/** Calls on once nothing is being read and the screen has been painted. */
function WhenIdle({ onIdle }: { onIdle: () => void }) {
  const isReading = useIsFetching() > 0;
  useEffect(() => (isReading ? undefined : afterPaint(onIdle)), [isReading, onIdle]);
  return null;
}

/**
 * An editor's first drawing also loads its code and builds its schemas and formatters. So each is
 * drawn once after the tabs, behind a curtain that never lifts: it is neither shown nor mounted.
 */
export function WarmUp() {
  const [index, setIndex] = useState(0);
  const step = STEPS[index];
  if (!step) return null;
  return (
    <>
      <Suspense key={step}>
        <Rehearsal step={step} />
        <Curtain />
      </Suspense>
      <WhenIdle onIdle={() => startTransition(() => setIndex(index + 1))} />
    </>
  );
}
