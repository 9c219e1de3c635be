import { useEffect, useMemo, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Item } from '@/domain/records';
import { useFormat } from '@/hooks/settings';
import { useWrites } from '@/hooks/writes';
import { itemForm, itemValues, stockText, type ItemStart } from '@/schemas/forms/item';
import { EditorScreen } from '../form/EditorScreen';
import { NumberField } from '../form/NumberField';
import { TextField } from '../form/TextField';
import { useEditor } from '../form/useEditor';
import { useSchemaForm } from '../form/useSchemaForm';
import type { PickedItem } from '../shell/navigation';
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
  const { t } = useTranslation();
  const { typing } = useFormat();
  const writes = useWrites();
  const schema = useMemo(() => itemForm(typing), [typing]);
  const form = useSchemaForm(schema, itemValues(start, typing));
  const { control } = form;
  const editor = useEditor(form, '/inventory');
  const baseUnit = useWatch({ control, name: 'baseUnit' });
  const unit = t(`unit.${baseUnit}`);
  const { AdjustSheet, openSheet, closeSheet } = useAdjustSheet();

  const storedStock = saved && stockText(saved.stock, typing);
  const shownStock = useRef(storedStock);
  useEffect(() => {
    if (storedStock === undefined || storedStock === shownStock.current) return;
    shownStock.current = storedStock;
    form.resetField('stock', { defaultValue: storedStock });
  }, [storedStock, form]);

  const save = () =>
    editor.submit(async ({ pack, stock, ...fields }) => {
      const counted = form.getFieldState('stock').isDirty ? stock : undefined;
      const id = await writes.saveItem(saved?.id ?? null, { ...fields, ...pack, stock: counted });
      onCreated?.({ id, baseUnit: fields.baseUnit });
      editor.finish(t('item.saved'));
    });

  return (
    <>
      <View style={layout.fill} aria-hidden={!!AdjustSheet}>
        <EditorScreen title={t(saved ? 'item.edit' : 'item.new')} {...editor.frame} onSave={save}>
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
              kind="danger"
              label={t('action.delete')}
              onPress={() => editor.remove(saved.name, () => writes.deleteItem(saved.id))}
            />
          )}
        </EditorScreen>
      </View>
      {saved && AdjustSheet && <AdjustSheet item={saved} onClose={closeSheet} />}
    </>
  );
}
