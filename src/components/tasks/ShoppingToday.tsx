import { t } from 'i18next';
import { costToBuy, stockEffects } from '@/domain/stockEffect';
import { useItemsById } from '@/hooks/queries/catalog';
import { useToBeMade } from '@/hooks/queries/stock';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useNow';
import { openShopping } from '../shopping/ShoppingButton';
import { StockEffectRow } from '../shopping/StockEffectRow';
import { Button } from '../ui/Button';
import { Card, Section } from '../ui/Card';
import { Text } from '../ui/Text';

const ITEMS_NAMED = 3;

interface Props {
  orderId: string | null;
}

/** What a stored order is short of today. Undefined until that is known. */
function useShortages(orderId: string | null) {
  const items = useItemsById();
  const now = useToday();
  const toBeMade = useToBeMade().data;
  const order = toBeMade?.find(({ id }) => id === orderId);
  return toBeMade && (order ? stockEffects(order, [], { items, toBeMade, now }) : []);
}

export function ShoppingSummary({ orderId }: Props) {
  const format = useFormat();
  const shortages = useShortages(orderId);
  if (!shortages) return null;
  const names = shortages.flatMap(({ item, purchase }) => (purchase ? item.name : []));
  const named =
    names.length > ITEMS_NAMED ? t('task.items', { count: names.length }) : names.join(', ');
  const buyer = shortages.flatMap(({ coveredBy }) =>
    coveredBy && coveredBy !== 'shelf' ? coveredBy : [],
  )[0];
  const nothing = buyer
    ? t('stock.covered', { order: format.order(buyer) })
    : t('shopping.emptyTitle');
  return (
    <Text variant="small">
      {names.length > 0 ? `${named}: ${format.money(costToBuy(shortages))}` : nothing}
    </Text>
  );
}

export function ShoppingToday({ orderId }: Props) {
  const shortages = useShortages(orderId);
  return (
    <Section title={t('task.toBuy')}>
      <Card testID="task-shopping">
        <ShoppingSummary orderId={orderId} />
        {shortages?.map((effect) => (
          <StockEffectRow key={effect.item.id} {...effect} />
        ))}
      </Card>
      <Button icon="cart-outline" label={t('shopping.title')} onPress={openShopping} />
    </Section>
  );
}
