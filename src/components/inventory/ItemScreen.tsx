import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { Item } from '@/domain/records';
import { shelfOf } from '@/domain/shelf';
import { useItems } from '@/hooks/queries/catalog';
import { useSettings } from '@/hooks/queries/settings';
import { useHolders } from '@/hooks/queries/stock';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useNow';
import { itemValues, newItemValues } from '@/schemas/forms/item';
import { newItemHandoff } from '../navigation/handoff';
import { NEW } from '../navigation/routes';
import { NotFound } from '../ui/ErrorScreen';
import { Loaded } from '../ui/Loaded';
import { ItemEditor } from './ItemEditor';

type Params = { id: string; name?: string; kind?: string; ticket?: string };

function NewItem({ name = '', kind, ticket }: Params) {
  const { numberStyle } = useFormat();
  const lowThreshold = useSettings().defaultLowThreshold;
  const start = { name, lowThreshold, kind: kind === 'material' ? kind : 'ingredient' } as const;
  return (
    <ItemEditor
      start={newItemValues(start, numberStyle)}
      onCreated={newItemHandoff.taker(ticket)}
    />
  );
}

function StoredItem({ id }: Pick<Item, 'id'>) {
  const { numberStyle } = useFormat();
  const today = useToday();
  const holders = useHolders(id);
  const current = useItems().find((item) => item.id === id);
  // A deleted item stays on its screen while that slides away.
  const [opened] = useState(current);
  const item = current ?? opened;

  if (!item) return <NotFound home="/inventory" />;
  return (
    <Loaded query={holders} home="/inventory">
      {(orders) => (
        <ItemEditor
          saved={item}
          holders={orders}
          start={itemValues(item, shelfOf(item, orders, today).shelf, numberStyle)}
        />
      )}
    </Loaded>
  );
}

export function ItemScreen() {
  const params = useLocalSearchParams<Params>();
  return params.id === NEW ? (
    <NewItem {...params} />
  ) : (
    <StoredItem key={params.id} id={params.id} />
  );
}
