import { t } from 'i18next';
import { memo } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { suggestPrice } from '@/domain/pricing';
import { writeNumber } from '@/domain/typedNumbers';
import { useSettings } from '@/hooks/queries/settings';
import { useFormat } from '@/hooks/useFormat';
import { NumberField } from '../../form/NumberField';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { layout } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { useQuote, type OrderFormProps } from './quote';

function SuggestedPrice({ control }: OrderFormProps) {
  const format = useFormat();
  const { targetMarginPercent, priceStep } = useSettings();
  const { breakdown, gaps } = useQuote();
  const { field } = useController({ control, name: 'salePrice' });
  if (gaps.length > 0 || breakdown.total === 0) return null;

  const price = suggestPrice(breakdown.total, targetMarginPercent, priceStep);
  return (
    <Button
      icon="pricetag-outline"
      label={t('price.useSuggested', {
        price: format.money(price),
        margin: format.number(targetMarginPercent),
      })}
      onPress={() => field.onChange(writeNumber(price, format.numberStyle.mark))}
    />
  );
}

const ServingsInput = memo(function ServingsInput({
  control,
  automatic,
}: OrderFormProps & { automatic: string }) {
  return (
    <NumberField
      {...{ control, automatic }}
      name="servings"
      label={t('field.servings')}
      style={styles.servings}
    />
  );
});

function Servings({ control }: OrderFormProps) {
  const { cakeServings, gaps } = useQuote();
  const isKnown = cakeServings !== null && !gaps.some((gap) => gap.field === 'cakes');
  return <ServingsInput control={control} automatic={isKnown ? String(cakeServings) : ''} />;
}

function PriceWarnings() {
  const format = useFormat();
  const { gaps, isLoss, margin, unpriced, sheet, order } = useQuote();
  return (
    <>
      {gaps.length === 0 && isLoss && margin !== null && (
        <Notice meaning="bad" text={t('price.loss', { amount: format.money(-margin) })} />
      )}
      {unpriced.length > 0 && (
        <Notice meaning="low" text={t('price.unpriced', { names: unpriced.join(', ') })} />
      )}
      {sheet.cakes.some((lines) => lines.length === 0) && (
        <Notice meaning="low" text={t('price.emptyRecipe')} />
      )}
      {gaps.length === 0 && order.labourHours > 0 && order.hourlyRate === 0 && (
        <Notice meaning="low" text={t('price.unpaidHours')} />
      )}
    </>
  );
}

export function PriceSection({ control }: OrderFormProps) {
  return (
    <Section title={t('price.title')}>
      <View style={layout.fields}>
        <NumberField
          control={control}
          name="salePrice"
          label={t('price.salePrice')}
          measure="money"
          style={styles.price}
        />
        <Servings control={control} />
      </View>
      <SuggestedPrice control={control} />
      <PriceWarnings />
    </Section>
  );
}

const styles = StyleSheet.create({ price: { flex: 2 }, servings: { flex: 1 } });
