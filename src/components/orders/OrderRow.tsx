import { useNavigation } from 'expo-router';
import { t } from 'i18next';
import { memo } from 'react';
import { View } from 'react-native';
import { useReadAhead, type OrderSummary } from '@/hooks/orders';
import { useFormat } from '@/hooks/settings';
import { useShow } from '../shell/navigation';
import { Figure } from '../ui/Figure';
import { layout } from '../ui/layout';
import { cardRow, type Place } from '../ui/List';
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
  order: OrderSummary;
  overdue: boolean;
}

export const OrderRow = memo(function OrderRow({ order, overdue, ...place }: Props) {
  const format = useFormat();
  const show = useShow();
  const navigation = useNavigation();
  const readAhead = useReadAhead();
  const margin = [format.money(order.margin)];
  if (order.marginPercent !== null) margin.push(`(${format.percent(order.marginPercent)})`);
  const when = `${format.date(order.dueAt)}, ${format.time(order.dueAt)}`;

  async function open() {
    await readAhead(order.id);
    // She may have opened something else meanwhile.
    if (navigation.isFocused()) show('order/[id]', { id: order.id });
  }

  return (
    <Touchable
      testID={`order-row-${order.id}`}
      onPressIn={() => readAhead(order.id)}
      onPress={open}
      style={[cardRow(place), layout.cell]}
    >
      <View style={layout.row}>
        <Text variant="strong" tone={overdue ? 'bad' : 'ink'} style={layout.fill}>
          {format.customer(order)}
        </Text>
        <Badge meaning={MEANINGS[order.status]} text={t(`status.${order.status}`)} />
      </View>
      <Text variant="small" tone={overdue ? 'bad' : 'muted'}>
        {[overdue && t('list.overdue'), when, order.cakes.join(', ')].filter(Boolean).join(' · ')}
      </Text>
      <Figure
        size="small"
        label={t('orders.cost', { amount: format.money(order.total) })}
        detail={order.drift === 0 ? null : format.drift(order.drift)}
        value={t('orders.margin', { amount: margin.join(' ') })}
        tone={order.isLoss ? 'bad' : 'ink'}
      />
    </Touchable>
  );
});
