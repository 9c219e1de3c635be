import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { ADJUST_REASONS, type Item } from '@/domain/records';
import { addStock } from '@/domain/stock';
import { shelfUnits, stockUnitOf } from '@/domain/unitChoices';
import { useAdjustStock } from '@/hooks/mutations/stock';
import { useFormat } from '@/hooks/useFormat';
import { adjustmentForm, DIRECTIONS } from '@/schemas/forms/stock';
import { ChoiceField } from '../form/ChoiceField';
import { MeasureField } from '../form/MeasureField';
import { useAction } from '../form/useAction';
import { Button } from '../ui/Button';
import { Figure } from '../ui/Figure';
import { SheetTextInput } from '../ui/keyboard';
import { layout } from '../ui/layout';
import { SheetTitle } from '../ui/Sheet';
import { toast } from '../ui/Toast';
import { useAskAboutUnrecorded } from './useAskAboutUnrecorded';

export interface AdjustProps {
  item: Item;
  shelf: number;
  /** What orders hold of the shelf. */
  held: number;
  /** A count that is typed in the editor and not saved yet. */
  counted?: number;
  onAdjusted: (delta: number) => void;
  onClose: () => void;
}

export function AdjustForm({ item, shelf, held, counted, onAdjusted, onClose }: AdjustProps) {
  const format = useFormat();
  const { numberStyle } = format;
  const { baseUnit, packMeasure } = item;
  const adjustStock = useAdjustStock();
  const askAboutUnrecorded = useAskAboutUnrecorded();
  const run = useAction();
  const schema = useMemo(() => adjustmentForm(numberStyle, baseUnit), [numberStyle, baseUnit]);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      qty: { text: '', unit: stockUnitOf(packMeasure.unit), system: packMeasure.system },
      reason: 'purchase',
      direction: 'add',
    },
    mode: 'onChange',
  });
  const typed = useWatch({ control });
  const shelfAfter = addStock(counted ?? shelf, schema.safeParse(typed).data?.delta ?? 0);

  const apply = handleSubmit(async (adjustment) => {
    // A count puts right whatever went unrecorded.
    const asks = adjustment.reason === 'purchase' && counted === undefined;
    const answer = asks ? await askAboutUnrecorded(item) : {};
    if (!answer) return;
    await adjustStock.mutateAsync({ itemId: item.id, ...adjustment, ...answer });
    onAdjusted(adjustment.delta);
    onClose();
    toast.success(t('adjust.done'));
  });

  return (
    <>
      <SheetTitle>{t('adjust.titleFor', { name: item.name })}</SheetTitle>
      <ChoiceField
        bare
        control={control}
        name="reason"
        deps="qty"
        label={t('adjust.reason')}
        options={ADJUST_REASONS}
        labelOf={(reason) => t(`reason.${reason}`)}
      />
      {typed.reason === 'correction' && (
        <ChoiceField
          bare
          control={control}
          name="direction"
          label={t('adjust.direction')}
          options={DIRECTIONS}
          labelOf={(direction) => t(`adjust.${direction}`)}
        />
      )}
      <MeasureField
        unitChips
        control={control}
        name="qty"
        label={t('field.quantity')}
        unitLabel={t('field.unit')}
        units={shelfUnits(baseUnit, numberStyle.system)}
        as={SheetTextInput}
      />
      {held > 0 && <Figure label={t('adjust.shelfAfter')} value={format.stock(shelfAfter, item)} />}
      <Figure
        size="strong"
        label={t('adjust.after')}
        value={format.stock(addStock(shelfAfter, -held), item)}
      />
      <View style={layout.row}>
        <Button label={t('action.close')} onPress={onClose} style={layout.fill} />
        <Button
          variant="primary"
          label={t('adjust.apply')}
          loading={adjustStock.isPending}
          onPress={() => run(apply)}
          style={layout.fill}
        />
      </View>
    </>
  );
}
