import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { ADJUST_REASONS, type Item } from '@/domain/records';
import { unitsOf } from '@/domain/specUnits';
import { addStock } from '@/domain/stock';
import { useAdjustStock } from '@/hooks/mutations/items';
import { useFormat } from '@/hooks/useFormat';
import { adjustmentForm, DIRECTIONS } from '@/schemas/forms/item';
import { ChoiceField } from '../form/ChoiceField';
import { NumberField } from '../form/NumberField';
import { useAction } from '../form/useAction';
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
  const adjustStock = useAdjustStock(item.id);
  const run = useAction();
  const schema = useMemo(() => adjustmentForm(format.numberStyle), [format]);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      direction: 'add',
      qty: '',
      unit: item.baseUnit,
      reason: 'purchase',
    },
    mode: 'onChange',
  });
  const { control } = form;
  const typed = schema.safeParse(useWatch({ control })).data;

  const apply = form.handleSubmit(async (adjustment) => {
    await adjustStock.mutateAsync(adjustment);
    onClose();
    toast.success(t('adjust.done'));
  });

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
          variant="primary"
          label={t('adjust.apply')}
          onPress={() => run(apply)}
          style={layout.fill}
        />
      </View>
    </>
  );
}
