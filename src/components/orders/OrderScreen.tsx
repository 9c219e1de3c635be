import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { defaultDueAt } from '@/domain/agenda';
import { lookUp } from '@/domain/catalog';
import { isDay } from '@/domain/days';
import { blankOrder, duplicateOf, type OrderDraft } from '@/domain/drafts';
import { planOrder, type SavedOrder } from '@/domain/orderLife';
import { useCatalog } from '@/hooks/queries/catalog';
import { useSavedOrder } from '@/hooks/queries/orders';
import { useSettings } from '@/hooks/queries/settings';
import { NEW, readCakeParam } from '../navigation/routes';
import { Loaded } from '../ui/Loaded';
import { OrderEditor } from './editor/OrderEditor';

type Params = { id: string; day?: string; cake?: string; copy?: string };

function NewOrder({ day, cake: cakeParam }: Params) {
  const { recipes } = useCatalog();
  const settings = useSettings();
  const [start] = useState((): OrderDraft => {
    const cake = readCakeParam(cakeParam);
    const dueAt = defaultDueAt(isDay(day) ? day : undefined, new Date());
    const cakes = cake && recipes.has(cake.recipeId) ? [cake] : [];
    return { ...blankOrder(dueAt, settings), cakes };
  });
  return <OrderEditor start={start} saved={null} />;
}

/** Opens a stored order, or a copy of it, with its cakes as they stand today. */
function StoredOrder({ order, asCopy }: { order: SavedOrder; asCopy: boolean }) {
  const catalog = useCatalog();
  const settings = useSettings();
  const saved = asCopy ? null : order;

  const [opening] = useState(() => {
    const now = new Date();
    const draft = saved ?? duplicateOf(order, defaultDueAt(undefined, now), settings);
    const { cakes } = planOrder(draft, { saved, catalog, now });
    const unsized = cakes.flatMap((cake, index) =>
      draft.cakes[index]?.size && !cake.size ? lookUp(catalog.recipes, cake.recipeId).name : [],
    );
    return { start: { ...draft, cakes }, unsized };
  });
  return <OrderEditor {...opening} saved={saved} />;
}

function LoadedOrder({ id, asCopy }: { id: string; asCopy: boolean }) {
  return (
    <Loaded query={useSavedOrder(id)} home="/orders">
      {(order) => <StoredOrder order={order} asCopy={asCopy} />}
    </Loaded>
  );
}

export function OrderScreen() {
  const params = useLocalSearchParams<Params>();
  const isNew = params.id === NEW;
  const id = isNew ? params.copy : params.id;
  return id ? (
    <LoadedOrder key={params.id + id} id={id} asCopy={isNew} />
  ) : (
    <NewOrder {...params} />
  );
}
