import { t } from 'i18next';
import { View } from 'react-native';
import type { Catalog } from '@/domain/catalog';
import { earningsOf } from '@/domain/pricing';
import type { SavedOrder } from '@/domain/quote';
import { useCatalog } from '@/hooks/queries/catalog';
import { useFormat } from '@/hooks/useFormat';
import { BarFigure, barFigures } from '../../form/BarFigure';
import { Text } from '../../ui/Text';
import { useQuote, type TypedQuote } from './quote';

interface Props {
  saved: SavedOrder | null;
}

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
function Cautions({ saved }: Props) {
  const quote = useQuote();
  const unfinished = gapName(quote, useCatalog());
  const short = quote.stock.filter(({ purchase }) => purchase).length;
  const notes = [
    saved?.status === 'delivered' && !quote.asDelivered && t('bar.recosted'),
    short > 0 && t('bar.short', { count: short }),
    quote.unpriced.length > 0 && t('bar.unpriced', { count: quote.unpriced.length }),
  ];
  const text = unfinished
    ? t('cost.unfinished', { name: unfinished })
    : notes.filter(Boolean).join(' · ');
  if (text === '') return null;
  return (
    <Text variant="caption" tone="low" tight testID="order-caution">
      {text}
    </Text>
  );
}

function Figures() {
  const format = useFormat();
  const { order, gaps, breakdown } = useQuote();
  const total = gaps.length > 0 ? null : breakdown.total;
  const { margin, marginPercent, isLoss } = earningsOf(
    total ?? 0,
    total === null ? null : order.salePrice,
  );
  const gain = margin === null ? 'ink' : 'good';
  const tone = isLoss ? 'bad' : gain;

  return (
    <View style={barFigures.line}>
      <BarFigure testID="order-total-cost" label={t('cost.total')} value={format.money(total)} />
      <BarFigure
        testID="order-margin"
        label={t(isLoss ? 'bar.loss' : 'cost.margin')}
        value={format.money(margin)}
        tone={tone}
      />
      <BarFigure
        testID="order-margin-percent"
        label={t('earnings.marginPercent')}
        value={format.percent(marginPercent)}
        tone={tone}
      />
    </View>
  );
}

export function PriceBar({ saved }: Props) {
  return (
    <>
      <Figures />
      <Cautions saved={saved} />
    </>
  );
}
