import { t } from 'i18next';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { ADJUST_REASONS, type Item } from '@/domain/records';
import { addStock } from '@/domain/stock';
import { unitsOf } from '@/domain/specUnits';
import { useFormat } from '@/hooks/settings';
import { useWrites } from '@/hooks/writes';
import { adjustmentForm, DIRECTIONS } from '@/schemas/forms/item';
import { ChoiceField } from '../form/ChoiceField';
import { NumberField } from '../form/NumberField';
import { useAction } from '../form/useAction';
import { useSchemaForm } from '../form/useSchemaForm';
import { Button } from '../ui/Button';
import { Figure } from '../ui/Figure';
import { SheetTextInput } from '../ui/keyboard';
import { layout } from '../ui/layout';
import { SheetTitle } from '../ui/Sheet';
import { toast } from '../ui/Toast';
import { PlannedShare } from './StockHistory';

export interface AdjustProps {
  item: Item;
  onClose: () => void;
}

export function AdjustForm({ item, onClose }: AdjustProps) {
  const format = useFormat();
  const { adjustStock } = useWrites();
  const run = useAction();
  const schema = useMemo(() => adjustmentForm(format.typing), [format]);
  const form = useSchemaForm(schema, {
    direction: 'add',
    qty: '',
    unit: item.baseUnit,
    reason: 'purchase',
  });
  const { control } = form;
  const typed = schema.safeParse(useWatch({ control })).data;

  async function apply() {
    const adjustment = await form.read();
    if (!adjustment) return;
    await adjustStock(item.id, adjustment.delta, adjustment.reason);
    onClose();
    toast.success(t('adjust.done'));
  }

  return (
    <>
      <SheetTitle>{t('adjust.titleFor', { name: item.name })}</SheetTitle>
      <PlannedShare item={item} />
      <ChoiceField
        bare
        control={control}
        name="direction"
        label={t('adjust.direction')}
        options={DIRECTIONS}
        labelOf={(direction) => t(`adjust.${direction}`)}
        onChoose={(direction) => {
          if (form.getValues('reason') === 'correction') return;
          form.setValue('reason', direction === 'add' ? 'purchase' : 'waste');
        }}
      />
      <NumberField control={control} name="qty" label={t('field.quantity')} as={SheetTextInput}>
        <ChoiceField
          bare
          control={control}
          name="unit"
          label={t('field.unit')}
          options={unitsOf(item.baseUnit)}
          labelOf={(unit) => t(`unit.${unit}`)}
        />
      </NumberField>
      <ChoiceField
        control={control}
        name="reason"
        label={t('adjust.reason')}
        options={ADJUST_REASONS}
        labelOf={(reason) => t(`reason.${reason}`)}
      />
      <Figure
        size="strong"
        label={t('adjust.after')}
        value={format.stock(addStock(item.stock, typed?.delta ?? 0), item.baseUnit)}
      />
      <View style={layout.row}>
        <Button label={t('action.close')} onPress={onClose} style={layout.fill} />
        <Button
          kind="main"
          label={t('adjust.apply')}
          onPress={() => run(apply)}
          style={layout.fill}
        />
      </View>
    </>
  );
}
