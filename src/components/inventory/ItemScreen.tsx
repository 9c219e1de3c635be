import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useCatalog } from '@/hooks/queries/catalog';
import { useSettings } from '@/hooks/queries/settings';
import { newItemHandoff } from '../navigation/handoff';
import { NEW } from '../navigation/routes';
import { NotFound } from '../ui/ErrorScreen';
import { ItemEditor } from './ItemEditor';

type Params = { id: string; name?: string; kind?: string; ticket?: string };

export function ItemScreen() {
  const { id, name = '', kind, ticket } = useLocalSearchParams<Params>();
  const { items } = useCatalog();
  const { defaultLowThreshold } = useSettings();
  const [opened] = useState(() => items.get(id));

  if (opened) {
    const saved = items.get(id) ?? opened;
    return <ItemEditor saved={saved} start={opened} />;
  }
  if (id !== NEW) return <NotFound home="/inventory" />;

  const unit = kind === 'material' ? 'pcs' : 'g';
  return (
    <ItemEditor
      onCreated={newItemHandoff.taker(ticket)}
      start={{
        name,
        kind: kind === 'material' ? kind : 'ingredient',
        baseUnit: unit,
        packUnit: unit,
        lowThreshold: defaultLowThreshold,
      }}
    />
  );
}
