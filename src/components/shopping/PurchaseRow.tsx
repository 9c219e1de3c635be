import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import type { ShoppingLine } from '@/domain/shopping';
import { writeMoney } from '@/domain/typedNumbers';
import { useFormat } from '@/hooks/useFormat';
import { purchaseForm } from '@/schemas/forms/stock';
import { NumberField } from '../form/NumberField';
import { Button } from '../ui/Button';
import { cardRow, type Place } from '../ui/cardRow';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import type { Buy } from './useBasket';

interface Props extends Place {
  line: ShoppingLine;
  onBuy: Buy;
  onType: () => void;
  onClose: () => void;
}

/** A row of the list, opened for what she really bought. */
export function PurchaseRow({ line, onBuy, onType, onClose, ...place }: Props) {
  const { numberStyle, measure } = useFormat();
  const { item, packs } = line;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(purchaseForm(numberStyle)),
    defaultValues: {
      packs: String(packs),
      packPrice: writeMoney(item.packPrice, numberStyle.mark),
    },
    mode: 'onChange',
  });
  const submit = handleSubmit((changed) => onBuy(line, changed));

  return (
    <View style={[cardRow(place), layout.cell, layout.stack]}>
      <Text>{item.name}</Text>
      <View style={layout.fields}>
        <NumberField
          {...{ control, onType }}
          name="packs"
          kind="amount"
          label={t('shopping.packs')}
          hint={t('shopping.each', { pack: measure(item.packMeasure) })}
          style={layout.fill}
        />
        <NumberField
          {...{ control, onType }}
          name="packPrice"
          kind="money"
          label={t('item.packPrice')}
          style={layout.fill}
        />
      </View>
      <View style={layout.row}>
        <Button label={t('action.cancel')} onPress={onClose} style={layout.fill} />
        <Button
          variant="primary"
          label={t('shopping.bought')}
          onPress={() => submit()}
          style={layout.fill}
        />
      </View>
    </View>
  );
}
