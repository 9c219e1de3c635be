import { router } from 'expo-router';
import { t } from 'i18next';
import { useState } from 'react';
import type { Item } from '@/domain/records';
import { newItemHandoff, type PickedItem } from '../navigation/handoff';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { ItemPicker } from './ItemPicker';

interface Props {
  kind: Item['kind'];
  onPick: (item: PickedItem) => void;
}

export function AddItemLine({ kind, onPick }: Props) {
  const [picking, setPicking] = useState(false);

  function onCreate(name: string) {
    const ticket = newItemHandoff.expect(onPick);
    router.push({ pathname: '/item/new', params: { name, kind, ticket } });
  }

  return (
    <>
      <Button
        variant="add"
        label={t(`picker.add.${kind}`)}
        onPress={() => setPicking(true)}
        style={layout.grow}
      />
      {picking && <ItemPicker {...{ kind, onPick, onCreate }} onClose={() => setPicking(false)} />}
    </>
  );
}
