import { t } from 'i18next';
import { useEffect } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { shelfOf } from '@/domain/shelf';
import { addStock, isBelowZero, type HoldingOrder } from '@/domain/stock';
import { shelfUnits } from '@/domain/unitChoices';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useNow';
import { countText } from '@/schemas/forms/item';
import { MeasureField } from '../form/MeasureField';
import { Card } from '../ui/Card';
import { Figure } from '../ui/Figure';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { Holders } from './Holders';
import type { ItemFormProps } from './PackFields';

/** She types what is on the shelf, and sees what that leaves once orders have had their share. */
export function ShelfFields({
  form,
  fields,
  saved,
  baseUnit,
  holders,
}: ItemFormProps & { holders: HoldingOrder[] }) {
  const { control, setValue, resetField } = form;
  const format = useFormat();
  const { numberStyle } = format;
  const today = useToday();
  const [count, counted] = useWatch({ control, name: ['count', 'counted'] });
  const { field: used } = useController({ control, name: 'used' });

  const item = saved?.baseUnit === baseUnit ? saved : undefined;
  const expected = item && shelfOf(item, holders, today);
  const uncounted = counted ? undefined : expected?.shelf;
  const { unit, system } = count;
  useEffect(() => {
    if (uncounted === undefined) return;
    resetField('count', { defaultValue: countText(uncounted, { unit, system }, numberStyle) });
  }, [uncounted, unit, system, numberStyle, resetField]);

  const field = (label: string) => ({
    control,
    label,
    unitLabel: t('field.unitOf', { name: label }),
    units: shelfUnits(baseUnit, numberStyle.system),
    placeholder: '0',
    narrow: true,
    style: layout.half,
  });
  const held = item ? shelfOf(item, holders, today, used.value).held : 0;
  const shelf = uncounted ?? fields.count.safeParse(count).data?.qty;

  return (
    <>
      <View style={layout.pairs}>
        <MeasureField
          signed
          name="count"
          {...field(t(expected?.held ? 'item.shelf' : 'item.stock'))}
          onEdit={(_, part) => part === 'text' && setValue('counted', true, { shouldDirty: true })}
        />
        <MeasureField name="low" {...field(t('item.lowThreshold'))} />
      </View>
      {uncounted !== undefined && isBelowZero(uncounted) && (
        <Text variant="small" tone="muted">
          {t('item.belowZero')}
        </Text>
      )}
      {item && counted && holders.length > 0 && (
        <Holders item={item} orders={holders} used={used.value} onChange={used.onChange} />
      )}
      {item && shelf !== undefined && (held > 0 || !!expected?.held) && (
        <Card testID="item-shelf">
          <Figure label={t('item.held')} value={format.stock(held, item)} />
          <Figure
            size="strong"
            label={t('item.left')}
            value={format.stock(addStock(shelf, -held), item)}
          />
        </Card>
      )}
    </>
  );
}
