import { t } from 'i18next';
import { memo, useState } from 'react';
import { View } from 'react-native';
import type { Quote } from '@/domain/quote';
import { useFormat } from '@/hooks/useFormat';
import { shareColors } from '@/theme';
import { RoundingNote } from '../../recipes/RoundingNote';
import { Card, Section } from '../../ui/Card';
import { Disclosure } from '../../ui/Disclosure';
import { Figure } from '../../ui/Figure';
import { layout } from '../../ui/layout';
import { barStyles } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { useQuote } from './QuoteContext';

const PARTS = ['cakes', 'materials', 'labour', 'extras'] as const;

/** Where the price goes. The figures beneath say the same in words. */
function ShareBar({ breakdown, margin }: Quote) {
  const amounts = { ...breakdown, margin: Math.max(margin ?? 0, 0) };
  const whole = breakdown.total + amounts.margin;
  if (whole === 0) return null;
  return (
    <View aria-hidden style={barStyles.track}>
      {[...PARTS, 'margin' as const].map((part) => (
        <View
          key={part}
          style={{ flex: amounts[part] / whole, backgroundColor: shareColors[part] }}
        />
      ))}
    </View>
  );
}

function Costs() {
  const quote = useQuote();
  const format = useFormat();
  const { breakdown, order } = quote;
  const { cakes, materials, labour, extraRows } = breakdown;
  const part = (name: (typeof PARTS)[number], amount = breakdown[name]) => ({
    swatch: shareColors[name],
    value: format.money(amount),
  });
  return (
    <View style={layout.stack}>
      <ShareBar {...quote} />
      <Figure label={t('order.cakes')} {...part('cakes')} />
      <Figure label={t('order.materials')} {...part('materials')} />
      <Figure label={t('cost.labour')} {...part('labour')} />
      {order.extras.map(({ name, kind, value }, index) => (
        <Figure
          key={index}
          label={
            (name || t('order.extraCost')) +
            (kind === 'percent' ? ` (${format.number(value)}%)` : '')
          }
          {...part('extras', extraRows[index])}
        />
      ))}
      <Figure size="strong" label={t('cost.total')} value={format.money(breakdown.total)} />
      <RoundingNote parts={[cakes, materials, labour, ...extraRows]} />
    </View>
  );
}

function Earnings() {
  const quote = useQuote();
  const format = useFormat();
  const rates = [
    ['marginPercent', format.percent(quote.marginPercent)],
    ['markup', format.percent(quote.markupPercent)],
    ['perHour', format.money(quote.earnedPerHour)],
    ['pricePerServing', format.money(quote.pricePerServing)],
    ['costPerServing', format.money(quote.costPerServing)],
  ] as const;
  return rates.map(([name, value]) => (
    <Figure
      key={name}
      testID={`earnings-${name}`}
      label={t(`earnings.${name}`)}
      detail={t(`earnings.meaning.${name}`)}
      value={value}
    />
  ));
}

function Margin() {
  const { margin, isLoss } = useQuote();
  return (
    <Figure
      size="strong"
      label={t(isLoss ? 'cost.loss' : 'cost.margin')}
      swatch={isLoss ? undefined : shareColors.margin}
      tone={isLoss ? 'bad' : undefined}
      value={useFormat().money(margin)}
    />
  );
}

const Breakdown = memo(function Breakdown({ hasGaps }: { hasGaps: boolean }) {
  const [open, setOpen] = useState(false);
  return (
    <Section title={t('cost.breakdown')}>
      {hasGaps ? (
        <Text tone="muted">{t('cost.waiting')}</Text>
      ) : (
        <Card testID="order-breakdown">
          <Costs />
          <Margin />
          <Disclosure label={t('earnings.title')} open={open} onToggle={setOpen}>
            <Earnings />
          </Disclosure>
        </Card>
      )}
    </Section>
  );
});

export function CostBreakdown() {
  const { breakdown, gaps } = useQuote();
  return breakdown.total > 0 && <Breakdown hasGaps={gaps.length > 0} />;
}
