import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import type { FullOrder } from '@/domain/records';
import { salesOf } from '@/domain/sales';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useNow';
import { space } from '@/theme';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { useSummarise } from './useSummarise';

export function MonthSales({ orders }: { orders: FullOrder[] }) {
  const { money } = useFormat();
  const summarise = useSummarise(useToday());
  const { count, unpriced, sales, cost, margin } = salesOf(orders.map(summarise));
  if (count === 0) return null;
  const parts = [
    count > unpriced &&
      t('orders.month', { sales: money(sales), cost: money(cost), margin: money(margin) }),
    unpriced > 0 && t('orders.unpriced', { count: unpriced }),
  ];
  return (
    <Text variant="small" testID="month-sales" style={[layout.centred, styles.line]}>
      {parts.filter(Boolean).join(' · ')}
    </Text>
  );
}

const styles = StyleSheet.create({ line: { marginTop: space.sm } });
