import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useEffect, useMemo, useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { Item } from '@/domain/records';
import { useDeleteItem, useSaveItem } from '@/hooks/mutations/items';
import { useFormat } from '@/hooks/useFormat';
import { itemForm, itemValues, stockText, type ItemStart } from '@/schemas/forms/item';
import { EditorScreen } from '../form/EditorScreen';
import { NumberField } from '../form/NumberField';
import { TextField } from '../form/TextField';
import { useEditor } from '../form/useEditor';
import type { PickedItem } from '../navigation/handoff';
import { Button } from '../ui/Button';
import { Section } from '../ui/Card';
import { layout } from '../ui/layout';
import { PackFields } from './PackFields';
import { PlannedShare, StockMovements } from './StockHistory';
import { useAdjustSheet } from './useAdjustSheet';

interface Props {
  start: ItemStart;
  saved?: Item;
  onCreated?: (item: PickedItem) => void;
}

export function ItemEditor({ start, saved, onCreated }: Props) {
  const { numberStyle } = useFormat();
  const saveItem = useSaveItem(saved?.id ?? null);
  const deleteItem = useDeleteItem();
  const schema = useMemo(() => itemForm(numberStyle), [numberStyle]);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: itemValues(start, numberStyle),
    mode: 'onChange',
  });
  const { control } = form;
  const editor = useEditor(form, '/inventory');
  const baseUnit = useWatch({ control, name: 'baseUnit' });
  const unit = t(`unit.${baseUnit}`);
  const { AdjustSheet, openSheet, closeSheet } = useAdjustSheet();

  const storedStock = saved && stockText(saved.stock, numberStyle);
  const shownStock = useRef(storedStock);
  useEffect(() => {
    if (storedStock === undefined || storedStock === shownStock.current) return;
    shownStock.current = storedStock;
    form.resetField('stock', { defaultValue: storedStock });
  }, [storedStock, form]);

  const save = () =>
    editor.submit(async ({ pack, stock, ...fields }) => {
      const counted = form.getFieldState('stock').isDirty ? stock : undefined;
      const id = await saveItem.mutateAsync({ ...fields, ...pack, stock: counted });
      onCreated?.({ id, baseUnit: fields.baseUnit });
      editor.finish(t('item.saved'));
    });

  return (
    <>
      <View style={layout.fill} aria-hidden={!!AdjustSheet}>
        <EditorScreen
          title={t(saved ? 'item.edit' : 'item.new')}
          onCancel={editor.cancel}
          saving={saveItem.isPending}
          onSave={save}
        >
          <TextField
            control={control}
            name="name"
            label={t('field.name')}
            autoFocus={!saved && !start.name}
          />
          <PackFields form={form} schema={schema} />

          <Section title={t('item.stockTitle')}>
            <View style={layout.fields}>
              <NumberField
                signed
                control={control}
                name="stock"
                label={t('item.stock')}
                placeholder="0"
                suffix={unit}
                style={layout.fill}
              />
              <NumberField
                control={control}
                name="lowThreshold"
                label={t('item.lowThreshold')}
                placeholder="0"
                suffix={unit}
                style={layout.fill}
              />
            </View>
            {saved && <PlannedShare item={saved} />}
            {saved && <Button icon="swap-vertical" label={t('adjust.title')} onPress={openSheet} />}
          </Section>
          {saved && <StockMovements item={saved} />}
          {saved && (
            <Button
              variant="danger"
              label={t('action.delete')}
              onPress={() => editor.remove(saved.name, () => deleteItem.mutateAsync(saved.id))}
            />
          )}
        </EditorScreen>
      </View>
      {saved && AdjustSheet && <AdjustSheet item={saved} onClose={closeSheet} />}
    </>
  );
}
