import { t } from 'i18next';
import { View } from 'react-native';
import { isShort } from '@/domain/stockEffect';
import { useFormat } from '@/hooks/useFormat';
import { BarFigure, barFigures } from '../../form/BarFigure';
import { Text } from '../../ui/Text';
import { useQuote, type TypedQuote } from './QuoteContext';

function gapName({ gaps: [gap], order, tiers, circumstances: { catalog } }: TypedQuote) {
  if (!gap) return undefined;
  switch (gap.field) {
    case 'tiers':
      return catalog.recipes.get(tiers[gap.index]?.recipeId ?? '')?.name;
    case 'materials':
      return catalog.items.get(order.materials[gap.index]?.itemId ?? '')?.name;
    case 'extras':
      return order.extras[gap.index]?.name || t('order.extraCost');
    default:
      return t(`order.${gap.field}`);
  }
}

/** What she should know before she quotes or saves, wherever she has scrolled to. */
function cautionOf(quote: TypedQuote) {
  const unfinished = gapName(quote);
  if (unfinished) return t('cost.unfinished', { name: unfinished });
  const short = quote.stock.filter(isShort).length;
  return [
    quote.lacksRate && t('bar.noRate'),
    short > 0 && t('bar.short', { count: short }),
    quote.unpriced.length > 0 && t('bar.unpriced', { count: quote.unpriced.length }),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function PriceBar() {
  const format = useFormat();
  const quote = useQuote();
  const known = quote.gaps.length === 0 ? quote : undefined;
  const margin = known?.margin ?? null;
  const gain = margin === null || quote.lacksRate ? 'ink' : 'good';
  const tone = known?.isLoss ? 'bad' : gain;
  const caution = cautionOf(quote);

  return (
    <>
      <View style={barFigures.line}>
        <BarFigure
          testID="order-price"
          label={t('price.title')}
          value={format.money(quote.order.salePrice)}
        />
        <BarFigure
          testID="order-total-cost"
          label={t('cost.total')}
          value={format.money(known?.breakdown.total ?? null)}
        />
        <BarFigure
          testID="order-margin"
          label={t(known?.isLoss ? 'cost.loss' : 'cost.margin')}
          value={format.money(margin)}
          tone={tone}
        />
        <BarFigure
          testID="order-margin-percent"
          label={t('earnings.marginPercent')}
          value={format.percent(known?.marginPercent ?? null)}
          tone={tone}
        />
      </View>
      {caution !== '' && (
        <Text variant="caption" tone="low" tight testID="order-caution">
          {caution}
        </Text>
      )}
    </>
  );
}
