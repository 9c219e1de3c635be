import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useCatalog } from '@/hooks/catalog';
import { useSettings } from '@/hooks/settings';
import { NEW, newItemHandoff } from '../shell/navigation';
import { NotFound } from '../shell/Trouble';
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
