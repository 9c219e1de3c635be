import { Suspense, use, useMemo } from 'react';
import { blankOrder } from '@/domain/planning';
import { unscaledCake } from '@/domain/scaling';
import { useCatalog } from '@/hooks/catalog';
import { useRehearsedSave } from '@/hooks/orders';
import { useFormat } from '@/hooks/settings';
import { orderForm, orderValues } from '@/schemas/forms/order';
import { OrderEditor } from '../orders/editor/OrderEditor';

const NEVER = new Promise<null>(() => {});

const Curtain = () => use(NEVER);

/**
 * The first order after a start also pays for loading code, building schemas and preparing SQL, so
 * a sample goes first. Behind a curtain that never lifts, its editor is neither shown nor mounted.
 * It must not draw a Sheet: Android opens a modal as soon as it is drawn.
 */
export function OrderRehearsal() {
  const { recipeList } = useCatalog();
  const { typing } = useFormat();
  const sample = useMemo(() => {
    const cakes = recipeList.slice(0, 1).map(({ id }) => unscaledCake(id));
    return orderForm(typing).parse(orderValues({ ...blankOrder(new Date(), 0), cakes }, typing));
  }, [recipeList, typing]);
  useRehearsedSave(sample);

  return (
    <Suspense>
      <OrderEditor start={sample} saved={null} />
      <Curtain />
    </Suspense>
  );
}
