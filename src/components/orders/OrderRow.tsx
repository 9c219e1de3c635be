import { router } from 'expo-router';
import { t } from 'i18next';
import { memo } from 'react';
import { View } from 'react-native';
import { lookUp } from '@/domain/catalog';
import { standingCost } from '@/domain/costing';
import { earningsOf } from '@/domain/pricing';
import type { FullOrder } from '@/domain/records';
import { useCatalog } from '@/hooks/queries/catalog';
import { useFormat } from '@/hooks/useFormat';
import { cardRow, type Place } from '../ui/cardRow';
import { Figure } from '../ui/Figure';
import { layout } from '../ui/layout';
import { Badge } from '../ui/Notice';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MEANINGS = {
  planned: 'info',
  in_progress: 'info',
  ready: 'good',
  delivered: 'good',
  cancelled: 'low',
} as const;

interface Props extends Place {
  order: FullOrder;
  overdue: boolean;
}

export const OrderRow = memo(function OrderRow({ order, overdue, ...place }: Props) {
  const format = useFormat();
  const catalog = useCatalog();
  const { total, drift } = standingCost(order, catalog);
  const earnings = earningsOf(total, order.salePrice);
  const cakes = new Set(order.cakes.map(({ recipeId }) => lookUp(catalog.recipes, recipeId).name));
  const margin = [format.money(earnings.margin)];
  if (earnings.marginPercent !== null) margin.push(`(${format.percent(earnings.marginPercent)})`);
  const when = `${format.date(order.dueAt)}, ${format.time(order.dueAt)}`;

  return (
    <Touchable
      testID={`order-row-${order.id}`}
      onPress={() => router.push(`/order/${order.id}`)}
      style={[cardRow(place), layout.cell]}
    >
      <View style={layout.row}>
        <Text variant="strong" tone={overdue ? 'bad' : 'ink'} style={layout.fill}>
          {format.customer(order)}
        </Text>
        <Badge meaning={MEANINGS[order.status]} text={t(`status.${order.status}`)} />
      </View>
      <Text variant="small" tone={overdue ? 'bad' : 'muted'}>
        {[overdue && t('list.overdue'), when, [...cakes].join(', ')].filter(Boolean).join(' · ')}
      </Text>
      <Figure
        size="small"
        label={t('orders.cost', { amount: format.money(total) })}
        detail={drift === 0 ? null : format.drift(drift)}
        value={t('orders.margin', { amount: margin.join(' ') })}
        tone={earnings.isLoss ? 'bad' : 'ink'}
      />
    </Touchable>
  );
});
