import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import type { Item } from '@/domain/records';
import { shelfOf } from '@/domain/shelf';
import { addStock, type HoldingOrder } from '@/domain/stock';
import {
  useCheckItemUnused,
  useCreateItem,
  useDeleteItem,
  useUpdateItem,
} from '@/hooks/mutations/items';
import { useItems } from '@/hooks/queries/catalog';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useNow';
import { countText, itemForm, itemFormFields, type ItemValues } from '@/schemas/forms/item';
import { confirmName } from '../form/confirmations';
import { EditorScreen } from '../form/EditorScreen';
import { TextField } from '../form/TextField';
import { useEditor } from '../form/useEditor';
import type { PickedItem } from '../navigation/handoff';
import { announceItem } from '../navigation/justSaved';
import { Button } from '../ui/Button';
import { Section } from '../ui/Card';
import { layout } from '../ui/layout';
import { PackFields } from './PackFields';
import { ShelfFields } from './ShelfFields';
import { StockMovements } from './StockMovements';
import { useAdjustSheet } from './useAdjustSheet';
import { useChooseBaseUnit } from './useChooseBaseUnit';

interface Props {
  start: ItemValues;
  saved?: Item;
  holders?: HoldingOrder[];
  onCreated?: (item: PickedItem) => void;
}

export function ItemEditor({ start, saved, holders = [], onCreated }: Props) {
  const { numberStyle } = useFormat();
  const items = useItems();
  const today = useToday();
  const createItem = useCreateItem();
  const updateItem = useUpdateItem();
  const deleteItem = useDeleteItem();
  const checkUnused = useCheckItemUnused();
  const { AdjustSheet, openSheet, closeSheet } = useAdjustSheet();

  const [baseUnit, setBaseUnit] = useState(start.baseUnit);
  const fields = useMemo(
    () => itemFormFields(numberStyle, baseUnit, saved),
    [numberStyle, baseUnit, saved],
  );
  const schema = useMemo(() => itemForm(fields, saved), [fields, saved]);
  const form = useForm({ resolver: zodResolver(schema), defaultValues: start, mode: 'onChange' });
  const chooseBaseUnit = useChooseBaseUnit(form, saved, setBaseUnit);
  const editor = useEditor(form, schema, '/inventory');

  function onUseExisting(twin: Item) {
    onCreated?.(twin);
    editor.leave(onCreated ? undefined : `/item/${twin.id}`);
  }

  const save = () =>
    editor.submit(async (draft) => {
      if (!(await confirmName({ name: draft.name, among: items, saved, onUseExisting }))) return;
      const ordersChanged = saved ? await updateItem.mutateAsync({ id: saved.id, draft }) : 0;
      const id = saved?.id ?? (await createItem.mutateAsync(draft));
      onCreated?.({ id, baseUnit });
      announceItem(id);
      editor.finish(t('item.saved', { count: ordersChanged }));
    });

  /** The count that she has typed and not saved yet. */
  const typedCount = () =>
    form.getValues('counted') ? fields.count.safeParse(form.getValues('count')).data : undefined;

  function carryCount(delta: number) {
    const count = typedCount();
    if (count)
      form.setValue('count', countText(addStock(count.qty, delta), count.measure, numberStyle));
  }

  return (
    <>
      <View style={layout.fill} aria-hidden={!!AdjustSheet}>
        <EditorScreen
          title={t(saved ? 'item.edit' : 'item.new')}
          onCancel={editor.cancel}
          onSave={save}
          saving={createItem.isPending || updateItem.isPending}
        >
          <TextField
            control={form.control}
            name="name"
            label={t('field.name')}
            autoFocus={!start.name}
          />
          <PackFields {...{ form, fields, saved, baseUnit, chooseBaseUnit }} />
          <Section title={t('item.stockTitle')}>
            <ShelfFields {...{ form, fields, saved, baseUnit, holders }} />
            {saved?.baseUnit === baseUnit && (
              <Button icon="swap-vertical" label={t('adjust.title')} onPress={openSheet} />
            )}
          </Section>
          {saved && <StockMovements item={saved} />}
          {saved && (
            <Button
              variant="danger"
              label={t('action.delete')}
              onPress={() =>
                editor.remove(
                  saved.name,
                  () => deleteItem.mutateAsync(saved.id),
                  () => checkUnused(saved.id, 'delete'),
                )
              }
            />
          )}
        </EditorScreen>
      </View>
      {saved && AdjustSheet && (
        <AdjustSheet
          item={saved}
          {...shelfOf(saved, holders, today, form.getValues('used'))}
          counted={typedCount()?.qty}
          onAdjusted={carryCount}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
