import { t } from 'i18next';
import { useState } from 'react';
import { View } from 'react-native';
import type { Item } from '@/domain/records';
import { isUsed, type Count } from '@/domain/shelf';
import type { HoldingOrder } from '@/domain/stock';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useNow';
import { customerName } from '@/i18n/names';
import { Card } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { Disclosure } from '../ui/Disclosure';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

const ROWS_AT_FIRST = 6;

interface Props {
  item: Item;
  orders: HoldingOrder[];
  used: Count['used'];
  onChange: (used: Count['used']) => void;
}

/** The orders that a count has to allow for. Those nearest today are the doubtful ones, so they lead. */
export function Holders({ item, orders, used, onChange }: Props) {
  const format = useFormat();
  const today = useToday();
  const [open, setOpen] = useState(false);
  const distance = ({ dueAt }: HoldingOrder) => Math.abs(Date.parse(dueAt) - today.getTime());
  const nearest = [...orders].sort((a, b) => distance(a) - distance(b));
  const hidden = orders.length - ROWS_AT_FIRST;

  return (
    <Card testID="item-holders">
      <Text variant="small">{t('item.holdersQuestion')}</Text>
      {nearest.slice(0, open ? undefined : ROWS_AT_FIRST).map((order) => (
        <View key={order.id} style={layout.wrap}>
          <View style={layout.words}>
            <Text>{customerName(order)}</Text>
            <Text variant="caption" tone="muted">
              {[
                format.stock(order.holdings.get(item.id) ?? 0, item),
                format.date(order.dueAt),
              ].join(' · ')}
            </Text>
          </View>
          <Chips
            label={format.order(order)}
            options={['notYet', 'used']}
            labelOf={(answer) => t(`item.${answer}`)}
            value={isUsed(order, used, today) ? 'used' : 'notYet'}
            onChange={(answer) => onChange({ ...used, [order.id]: answer === 'used' })}
          />
        </View>
      ))}
      {hidden > 0 && (
        <Disclosure
          label={open ? t('list.fewer') : t('item.moreHolders', { count: hidden })}
          open={open}
          onToggle={setOpen}
        />
      )}
    </Card>
  );
}
