import { t } from 'i18next';
import isEqual from 'lodash/isEqual';
import { memo, useState } from 'react';
import { isQuote } from '@/domain/statuses';
import { costToBuy, isShort, type StockEffect } from '@/domain/stockEffect';
import { useFormat } from '@/hooks/useFormat';
import { StockEffectRow } from '../../shopping/StockEffectRow';
import { Button } from '../../ui/Button';
import { Card, Section } from '../../ui/Card';
import { Disclosure } from '../../ui/Disclosure';
import { Notice } from '../../ui/Notice';
import { ReadError } from '../../ui/ReadError';
import { Text } from '../../ui/Text';
import { hasGap, useQuote } from './QuoteContext';

const Effects = memo(function Effects({ stock, note }: { stock: StockEffect[]; note?: string }) {
  const format = useFormat();
  const [open, setOpen] = useState(false);
  if (stock.length === 0) return <Text tone="muted">{t('stock.noChange')}</Text>;

  const short = stock.filter(isShort);
  const count = stock.length - short.length;
  const rest = t(short.length > 0 ? 'stock.more' : 'stock.noneShort', { count });
  return (
    <>
      {short.length > 0 && (
        <Notice
          meaning="low"
          text={t('stock.short', { count: short.length, cost: format.money(costToBuy(short)) })}
        />
      )}
      <Card testID="order-stock">
        {(open ? stock : short).map((effect) => (
          <StockEffectRow key={effect.item.id} {...effect} />
        ))}
        {count > 0 && (
          <Disclosure label={open ? t('list.fewer') : rest} open={open} onToggle={setOpen} />
        )}
      </Card>
      {note && (
        <Text variant="caption" tone="muted">
          {note}
        </Text>
      )}
    </>
  );
}, isEqual);

function LiveEffects() {
  const quote = useQuote();
  const { stock, order, otherOrders, circumstances } = quote;
  if (hasGap(quote, 'tiers') || hasGap(quote, 'materials'))
    return <Text tone="muted">{t('cost.waiting')}</Text>;
  if (otherOrders.error || !otherOrders.data) return <ReadError queries={[otherOrders]} />;

  const difference = circumstances.saved?.holdings.size ? t('stock.difference') : undefined;
  return <Effects stock={stock} note={isQuote(order) ? t('stock.ofQuote') : difference} />;
}

export const StockPreview = () => (
  <Section title={t('stock.title')}>
    <LiveEffects />
  </Section>
);

/** A quote is not on the list. */
export function ShoppingLink({ onPress }: { onPress: () => void }) {
  const { order, stock } = useQuote();
  if (isQuote(order) || !stock.some(isShort)) return null;
  return <Button icon="cart-outline" label={t('shopping.title')} onPress={onPress} />;
}
