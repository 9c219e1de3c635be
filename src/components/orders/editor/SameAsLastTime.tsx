import { t } from 'i18next';
import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { repeatOf } from '@/domain/drafts';
import type { FullOrder } from '@/domain/records';
import { useLastOrderOf } from '@/hooks/queries/orders';
import { useSettings } from '@/hooks/queries/settings';
import { useFormat } from '@/hooks/useFormat';
import { orderValues } from '@/schemas/forms/order';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import type { OrderFormProps } from './QuoteContext';

const REPEATED = ['tiers', 'materials', 'labourHours', 'extras'] as const;

function Offer({
  form,
  recipeId,
  onTaken,
}: OrderFormProps & { recipeId: string; onTaken: () => void }) {
  const format = useFormat();
  const settings = useSettings();
  const last = useLastOrderOf(recipeId).data;
  if (!last) return null;

  function repeat(order: FullOrder) {
    const values = orderValues({ ...order, ...repeatOf(order, settings) }, format.numberStyle);
    const price = form.getValues('salePrice') === '' ? (['salePrice'] as const) : [];
    for (const field of [...REPEATED, ...price])
      form.setValue(field, values[field], { shouldDirty: true });
    onTaken();
  }

  return (
    <View>
      <Button icon="repeat" label={t('repeat.title')} onPress={() => repeat(last)} />
      <Text variant="caption" tone="muted" style={layout.centred}>
        {t(last.salePrice === null ? 'repeat.from' : 'repeat.fromSold', {
          order: format.order(last),
          price: format.money(last.salePrice),
        })}
      </Text>
    </View>
  );
}

/** Offered on a new order's first cake, until she enters something that it would replace. */
export function SameAsLastTime({ form }: OrderFormProps) {
  const [taken, setTaken] = useState(false);
  const recipeId = useWatch({
    control: form.control,
    compute(values) {
      const [only, another] = values.tiers.flatMap(({ parts }) => parts);
      const isAsAdded = only && !another && !only.size && values.tiers[0]?.count === '1';
      const isUntouched = (field: (typeof REPEATED)[number]) =>
        field === 'tiers' || isEqual(values[field], form.formState.defaultValues?.[field]);
      return isAsAdded && REPEATED.every(isUntouched) ? only.recipeId : '';
    },
  });
  return recipeId && !taken ? (
    <Offer {...{ form, recipeId }} onTaken={() => setTaken(true)} />
  ) : null;
}
