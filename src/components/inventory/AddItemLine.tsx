import { router } from 'expo-router';
import { t } from 'i18next';
import { useState } from 'react';
import { unitCostOf } from '@/domain/costing';
import type { Item } from '@/domain/records';
import { useItems } from '@/hooks/queries/catalog';
import { useFormat } from '@/hooks/useFormat';
import { newItemHandoff, type PickedItem } from '../navigation/handoff';
import { Button } from '../ui/Button';
import { Picker } from '../ui/Picker';

interface Props {
  /** The kind that is listed first and that a new item gets. Any item can be picked. */
  kind: Item['kind'];
  onPick: (item: PickedItem) => void;
}

function ItemPicker({ kind, onPick, onClose }: Props & { onClose: () => void }) {
  const format = useFormat();
  const itemList = useItems();

  function create(name: string) {
    const ticket = newItemHandoff.expect(onPick);
    router.push({ pathname: '/item/new', params: { name, kind, ticket } });
  }

  return (
    <Picker
      title={t(`picker.${kind}`)}
      rows={[...itemList].sort((a, b) => Number(b.kind === kind) - Number(a.kind === kind))}
      figureOf={(item) => format.unitCost(unitCostOf(item), item.baseUnit)}
      create={{ label: t(`picker.new.${kind}`), onPress: create }}
      {...{ onPick, onClose }}
    />
  );
}

export function AddItemLine(props: Props) {
  const [picking, setPicking] = useState(false);
  return (
    <>
      <Button
        variant="add"
        label={t(`picker.add.${props.kind}`)}
        onPress={() => setPicking(true)}
      />
      {picking && <ItemPicker {...props} onClose={() => setPicking(false)} />}
    </>
  );
}
