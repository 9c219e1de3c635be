import { t } from 'i18next';
import { memo } from 'react';
import { View } from 'react-native';
import type { Catalog } from '@/domain/catalog';
import { useCatalog } from '@/hooks/catalog';
import { useFormat } from '@/hooks/settings';
import { TIGHT_FONT_SCALE } from '@/theme';
import { BarFigure, barFigures } from '../../form/BarFigure';
import { Text } from '../../ui/Text';
import { useLiveQuote, type TypedQuote } from './quote';

function gapName({ gaps: [gap], order }: TypedQuote, { items, recipes }: Catalog) {
  if (!gap) return undefined;
  switch (gap.field) {
    case 'cakes':
      return recipes.get(order.cakes[gap.index]?.recipeId ?? '')?.name;
    case 'materials':
      return items.get(order.materials[gap.index]?.itemId ?? '')?.name;
    case 'extras':
      return order.extras[gap.index]?.name || t('order.extraCost');
    default:
      return t(`order.${gap.field}`);
  }
}

/** What she should know before she quotes or saves, wherever she has scrolled to. */
function cautions(quote: TypedQuote, catalog: Catalog, wasDelivered: boolean) {
  const unfinished = gapName(quote, catalog);
  if (unfinished) return t('cost.unfinished', { name: unfinished });
  const short = quote.stock.filter(({ purchase }) => purchase).length;
  const notes = [
    wasDelivered && !quote.asDelivered && t('bar.recosted'),
    short > 0 && t('bar.short', { count: short }),
    quote.unpriced.length > 0 && t('bar.unpriced', { count: quote.unpriced.length }),
  ];
  return notes.filter(Boolean).join(' · ');
}

export const PriceBar = memo(function PriceBar({ wasDelivered }: { wasDelivered: boolean }) {
  const format = useFormat();
  const quote = useLiveQuote();
  const caution = cautions(quote, useCatalog(), wasDelivered);

  const isWhole = quote.gaps.length === 0;
  const margin = isWhole ? quote.margin : null;
  const isLoss = isWhole && quote.isLoss;
  const gain = margin === null ? 'ink' : 'good';
  const tone = isLoss ? 'bad' : gain;

  return (
    <>
      <View style={barFigures.line}>
        <BarFigure
          testID="order-total-cost"
          label={t('cost.total')}
          value={format.money(isWhole ? quote.breakdown.total : null)}
        />
        <BarFigure
          testID="order-margin"
          label={t(isLoss ? 'bar.loss' : 'cost.margin')}
          value={format.money(margin)}
          tone={tone}
        />
        <BarFigure
          testID="order-margin-percent"
          label={t('earnings.marginPercent')}
          value={format.percent(isWhole ? quote.marginPercent : null)}
          tone={tone}
        />
      </View>
      {caution !== '' && (
        <Text
          variant="caption"
          tone="low"
          maxFontSizeMultiplier={TIGHT_FONT_SCALE}
          testID="order-caution"
        >
          {caution}
        </Text>
      )}
    </>
  );
});
