import { useEffect, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BASE_UNITS, ITEM_KINDS, type Item } from '@/domain/records';
import { unitsOf } from '@/domain/units';
import { useFormat } from '@/hooks/settings';
import { useWrites } from '@/hooks/writes';
import { itemForm, itemValues, stockText, type ItemStart } from '@/schemas/forms/item';
import { ChoiceField } from '../form/ChoiceField';
import { EditorScreen } from '../form/EditorScreen';
import { NumberField } from '../form/NumberField';
import { TextField } from '../form/TextField';
import { useEditor } from '../form/useEditor';
import { useSchemaForm } from '../form/useSchemaForm';
import type { PickedItem } from '../shell/navigation';
import { Button } from '../ui/Button';
import { Section } from '../ui/Card';
import { layout } from '../ui/layout';
import { toast } from '../ui/Toast';
import { PlannedShare, StockMovements } from './StockHistory';
import { UnitCost } from './UnitCost';
import { useAdjustSheet } from './useAdjustSheet';
import { usePackUnits } from './usePackUnits';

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
  const packUnitFor = usePackUnits();
  const { AdjustSheet, openSheet, closeSheet } = useAdjustSheet();

  const { resetField } = form;
  const storedStock = saved && stockText(saved.stock, typing);
  useEffect(() => {
    if (storedStock !== undefined) resetField('stock', { defaultValue: storedStock });
  }, [storedStock, resetField]);

  const save = () =>
    editor.submit(async ({ pack, stock, ...fields }) => {
      const counted = form.getFieldState('stock').isDirty ? stock : undefined;
      const id = await writes.saveItem(saved?.id ?? null, { ...fields, ...pack, stock: counted });
      onCreated?.({ id, baseUnit: fields.baseUnit });
      editor.leave();
      toast.success(t('item.saved'));
    });

  return (
    <>
      <View style={layout.fill} aria-hidden={!!AdjustSheet}>
        <EditorScreen
          title={t(saved ? 'item.edit' : 'item.new')}
          onCancel={editor.cancel}
          onSave={save}
        >
          <TextField
            control={control}
            name="name"
            label={t('field.name')}
            autoFocus={!saved && !start.name}
          />
          <ChoiceField
            control={control}
            name="kind"
            label={t('item.kind')}
            options={ITEM_KINDS}
            labelOf={(kind) => t(`kind.${kind}`)}
          />
          <ChoiceField
            control={control}
            name="baseUnit"
            label={t('item.baseUnit')}
            options={BASE_UNITS}
            labelOf={(option) => t(`unit.${option}`)}
            onChoose={(chosen) =>
              form.setValue('pack.packUnit', packUnitFor(form.getValues('pack.packUnit'), chosen))
            }
          />
          <NumberField control={control} name="pack.packQty" label={t('item.packSize')}>
            <ChoiceField
              bare
              control={control}
              name="pack.packUnit"
              label={t('item.packUnit')}
              options={unitsOf(baseUnit)}
              labelOf={(option) => t(`unit.${option}`)}
            />
          </NumberField>
          <NumberField
            control={control}
            name="pack.packPrice"
            label={t('item.packPrice')}
            measure="money"
          />
          <UnitCost control={control} schema={schema} baseUnit={baseUnit} />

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
