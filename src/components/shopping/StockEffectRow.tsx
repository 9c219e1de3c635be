import { t } from 'i18next';
import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import { View } from 'react-native';
import { shownStock } from '@/domain/stock';
import type { StockEffect } from '@/domain/stockEffect';
import { useFormat } from '@/hooks/useFormat';
import { LevelBadge } from '../inventory/LevelBadge';
import { Figure } from '../ui/Figure';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

/** What an order does to one item, and what it has to buy of it. */
export const StockEffectRow = memo(function StockEffectRow(effect: StockEffect) {
  const { item, change, after, level, purchase, coveredBy } = effect;
  const format = useFormat();
  const isTaken = shownStock(change) === 0;
  return (
    <View testID={`stock-row-${item.id}`}>
      <Figure label={item.name} value={isTaken ? '' : format.change(change, item)} />
      <View style={layout.row}>
        <Text variant="small" tone="muted" style={layout.fill}>
          {t(isTaken ? 'stock.now' : 'stock.nowAfter', {
            now: format.stock(item.stock, item),
            after: format.stock(after, item),
          })}
        </Text>
        {level && <LevelBadge level={level} />}
      </View>
      {purchase && (
        <Text variant="small">
          {t('stock.buy', {
            short: format.stock(purchase.short, item),
            packs: format.packs(item, purchase.packs),
            cost: format.money(purchase.cost),
          })}
        </Text>
      )}
      {coveredBy && (
        <Text variant="small">
          {coveredBy === 'shelf'
            ? t('stock.onShelf')
            : t('stock.covered', { order: format.order(coveredBy) })}
        </Text>
      )}
    </View>
  );
}, isEqual);
