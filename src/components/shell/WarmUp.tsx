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

// What pricing an order needs comes first.
const STEPS = [
  { tab: 'orders' },
  { editor: 'order' },
  { tab: 'inventory' },
  { tab: 'recipes' },
  { tab: 'tasks' },
  { tab: 'more' },
  { editor: 'picker' },
  { editor: 'calculator' },
  { editor: 'recipe' },
  { editor: 'item' },
] as const;

type Editor = Extract<(typeof STEPS)[number], { editor: string }>['editor'];

const nothing = () => {};

function Rehearsal({ editor }: { editor: Editor }) {
  const { recipeList, itemList } = useCatalog();
  const [recipe] = recipeList;
  const [item] = itemList;
  const cake = recipe && unscaledCake(recipe.id);

  switch (editor) {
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
 * Draws the other tabs and the editors while the app is idle, one at a time. An editor's first
 * drawing also loads its code and builds its schemas and formatters. It is drawn behind a curtain
 * that never lifts, so it is neither shown nor mounted.
 */
export function WarmUp({ drawTab }: { drawTab: (name: string) => void }) {
  const [index, setIndex] = useState(-1);
  const step = STEPS[index];
  if (index === STEPS.length) return null;

  function takeStep() {
    const next = STEPS[index + 1];
    startTransition(() => {
      if (next && 'tab' in next) drawTab(next.tab);
      setIndex(index + 1);
    });
  }

  return (
    <>
      {step && 'editor' in step && (
        <Suspense key={step.editor}>
          <Rehearsal editor={step.editor} />
          <Curtain />
        </Suspense>
      )}
      <WhenIdle onIdle={takeStep} />
    </>
  );
}
