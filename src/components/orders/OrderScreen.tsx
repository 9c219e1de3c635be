import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { costOrder } from '@/domain/costing';
import { isDay } from '@/domain/days';
import { blankOrder, defaultDueAt } from '@/domain/planning';
import type { OrderDraft } from '@/domain/records';
import { useCatalog } from '@/hooks/queries/catalog';
import { useSavedOrder } from '@/hooks/queries/orders';
import { useSettings } from '@/hooks/queries/settings';
import { NEW, readCakeParam } from '../navigation/routes';
import { Loaded } from '../ui/Loaded';
import { OrderEditor } from './editor/OrderEditor';

type Params = { id: string; day?: string; cake?: string; copy?: string };

function NewOrder({ day, cake: cakeParam }: Params) {
  const { recipes } = useCatalog();
  const { defaultHourlyRate } = useSettings();
  const [start] = useState((): OrderDraft => {
    const cake = readCakeParam(cakeParam);
    const dueAt = defaultDueAt(isDay(day) ? day : undefined, new Date());
    const cakes = cake && recipes.has(cake.recipeId) ? [cake] : [];
    return { ...blankOrder(dueAt, defaultHourlyRate), cakes };
  });
  return <OrderEditor start={start} saved={null} />;
}

function StoredOrder({ id, asCopy }: { id: string; asCopy?: boolean }) {
  const catalog = useCatalog();
  return (
    <Loaded query={useSavedOrder(id)} home="/orders">
      {(saved) => {
        const dueAt = defaultDueAt(undefined, new Date()).toISOString();
        const order = asCopy ? { ...saved, status: 'planned' as const, dueAt } : saved;
        const { cakes } = costOrder(order, saved, catalog);
        return <OrderEditor start={{ ...order, cakes }} saved={asCopy ? null : saved} />;
      }}
    </Loaded>
  );
}

export function OrderScreen() {
  const params = useLocalSearchParams<Params>();
  if (params.id !== NEW) return <StoredOrder id={params.id} />;
  return params.copy ? (
    <StoredOrder key="copy" id={params.copy} asCopy />
  ) : (
    <NewOrder {...params} />
  );
}
