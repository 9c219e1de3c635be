import { t } from 'i18next';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { sum } from '@/domain/rounding';
import { shownStock, type StockEffect } from '@/domain/stock';
import { useFormat } from '@/hooks/useFormat';
import { LevelBadge } from '../../inventory/LevelBadge';
import { Card, Section } from '../../ui/Card';
import { Disclosure } from '../../ui/Disclosure';
import { Figure } from '../../ui/Figure';
import { layout } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { useQuote } from './quote';

const ROWS_AT_FIRST = 6;

const StockRow = memo(
  function StockRow({ item, change, after, level, purchase }: StockEffect) {
    const format = useFormat();
    const unit = item.baseUnit;
    const isTaken = shownStock(change) === 0;
    return (
      <View testID={`stock-row-${item.id}`}>
        <Figure
          label={item.name}
          value={isTaken ? t('stock.taken') : format.change(change, unit)}
        />
        <View style={layout.row}>
          <Text variant="small" tone="muted" style={layout.fill}>
            {t(isTaken ? 'stock.now' : 'stock.nowAfter', {
              now: format.stock(item.stock, unit),
              after: format.stock(after, unit),
            })}
          </Text>
          <LevelBadge level={level} />
        </View>
        {purchase && (
          <Text variant="small" tone="bad">
            {t('stock.buy', {
              short: format.stock(purchase.short, unit),
              packs: format.purchase(item, purchase),
            })}
          </Text>
        )}
      </View>
    );
  },
  (a, b) => a.item === b.item && a.change === b.change,
);

export function StockPreview({ isSaved }: { isSaved: boolean }) {
  const format = useFormat();
  const { stock, gaps } = useQuote();
  const [open, setOpen] = useState(false);

  const purchases = stock.flatMap(({ purchase }) => purchase ?? []);
  const shownAtFirst = Math.max(ROWS_AT_FIRST, purchases.length);
  const isWaiting = gaps.some(({ field }) => field === 'cakes' || field === 'materials');

  if (isWaiting || stock.length === 0) {
    return (
      <Section title={t('stock.title')}>
        <Text tone="muted">{t(isWaiting ? 'cost.waiting' : 'stock.noChange')}</Text>
      </Section>
    );
  }
  return (
    <Section title={t('stock.title')}>
      {purchases.length > 0 && (
        <Notice
          meaning="bad"
          text={t('stock.short', {
            count: purchases.length,
            cost: format.money(sum(purchases.map(({ cost }) => cost))),
          })}
        />
      )}
      <Card testID="order-stock">
        {stock.slice(0, open ? undefined : shownAtFirst).map((effect) => (
          <StockRow key={effect.item.id} {...effect} />
        ))}
        {stock.length > shownAtFirst && (
          <Disclosure
            label={
              open ? t('stock.fewer') : t('stock.more', { count: stock.length - shownAtFirst })
            }
            open={open}
            onToggle={setOpen}
          />
        )}
      </Card>
      {isSaved && (
        <Text variant="caption" tone="muted">
          {t('stock.difference')}
        </Text>
      )}
    </Section>
  );
}
