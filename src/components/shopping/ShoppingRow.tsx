import { t } from 'i18next';
import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { customerName } from '@/i18n/names';
import type { Place } from '../ui/cardRow';
import { CheckRow, checkStyles } from '../ui/CheckRow';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import type { BasketLine } from './useBasket';

const ORDERS_NAMED = 3;

interface Props extends Place {
  line: BasketLine;
  onBuy: (line: BasketLine) => void;
  onUndo: (line: BasketLine) => void;
  onChange: (line: BasketLine) => void;
}

export function ShoppingRow({ line, onBuy, onUndo, onChange, ...place }: Props) {
  const format = useFormat();
  const { item, packs, cost, shortfalls } = line;
  const isBought = !!line.receipt;
  const needs: string[] = shortfalls
    .slice(0, ORDERS_NAMED)
    .map(({ order }) =>
      t('shopping.neededBy', { customer: customerName(order), date: format.date(order.dueAt) }),
    );
  if (shortfalls.length > ORDERS_NAMED)
    needs.push(t('shopping.moreOrders', { count: shortfalls.length - ORDERS_NAMED }));

  return (
    <CheckRow
      testID={`shopping-row-${item.id}`}
      label={t('shopping.boughtItem', { name: item.name })}
      checked={isBought}
      onToggle={() => (isBought ? onUndo : onBuy)(line)}
      onPress={() => (isBought ? onUndo : onChange)(line)}
      spoken={isBought ? t('shopping.undoItem', { name: item.name }) : undefined}
      {...place}
    >
      <View style={layout.fill}>
        <View style={layout.wrap}>
          <Text
            tone={isBought ? 'muted' : 'ink'}
            style={[layout.words, isBought && checkStyles.struck]}
          >
            {item.name}
          </Text>
          <Text tone="muted">{format.money(cost)}</Text>
        </View>
        <View style={layout.wrap}>
          <Text variant="small" style={layout.words}>
            {format.packs(item, packs)}
          </Text>
          <Text variant="small" tone="info">
            {t(isBought ? 'shopping.undo' : 'shopping.change')}
          </Text>
        </View>
        <Text variant="caption" tone="muted">
          {needs.join(' · ')}
        </Text>
      </View>
    </CheckRow>
  );
}
