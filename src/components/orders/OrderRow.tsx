import { router } from 'expo-router';
import { t } from 'i18next';
import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import { View } from 'react-native';
import type { OrderSummary } from '@/domain/orderSummary';
import type { OrderStatus } from '@/domain/records';
import { rulesOf } from '@/domain/statuses';
import { useFormat } from '@/hooks/useFormat';
import { customerName } from '@/i18n/names';
import { cardRow, type Place } from '../ui/cardRow';
import { layout } from '../ui/layout';
import { Badge, type Meaning } from '../ui/Notice';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MEANINGS: Record<OrderStatus, Meaning> = {
  quote: 'low',
  planned: 'info',
  in_progress: 'info',
  ready: 'good',
  delivered: 'good',
  cancelled: 'bad',
};

export const OrderRow = memo(function OrderRow({
  order,
  ...place
}: { order: OrderSummary } & Place) {
  const format = useFormat();
  const { isOverdue, salePrice, margin, marginPercent, drift } = order;
  const when = `${format.date(order.dueAt)}, ${format.time(order.dueAt)}`;
  const percent = marginPercent === null ? '' : ` (${format.percent(marginPercent)})`;
  const figures = [
    t('orders.cost', { amount: format.money(order.total) }),
    rulesOf(order).showsEarnings && t('orders.margin', { amount: format.money(margin) + percent }),
  ];
  const notes = [drift !== 0 && format.drift(drift), order.lacksRate && t('bar.noRate')].filter(
    Boolean,
  );

  return (
    <Touchable
      testID={`order-row-${order.id}`}
      onPress={() => router.push(`/order/${order.id}`)}
      style={[cardRow(place), layout.cell]}
    >
      <View style={layout.wrap}>
        <Text variant="strong" tone={isOverdue ? 'bad' : 'ink'} style={layout.words}>
          {customerName(order)}
        </Text>
        {salePrice !== null && <Text variant="section">{format.money(salePrice)}</Text>}
      </View>
      <View style={layout.row}>
        <Text variant="small" tone={isOverdue ? 'bad' : 'muted'} style={layout.fill}>
          {[isOverdue && t('list.overdue'), when, order.cakes.join(', ')]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        <Badge meaning={MEANINGS[order.status]} text={t(`status.${order.status}`)} />
      </View>
      <Text variant="small" tone={order.isLoss ? 'bad' : 'ink'}>
        {figures.filter(Boolean).join(' · ')}
      </Text>
      {notes.length > 0 && (
        <Text variant="caption" tone="low">
          {notes.join(' · ')}
        </Text>
      )}
    </Touchable>
  );
}, isEqual);
