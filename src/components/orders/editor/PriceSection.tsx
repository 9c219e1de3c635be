import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { suggestPrice } from '@/domain/pricing';
import { rulesOf } from '@/domain/statuses';
import { writeMoney } from '@/domain/typedNumbers';
import { useFormat } from '@/hooks/useFormat';
import { NumberField } from '../../form/NumberField';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { layout } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { useQuote, type OrderFormProps } from './QuoteContext';
import { PanForGuests, ServingsField } from './Servings';

function SuggestedPrice({ form }: OrderFormProps) {
  const format = useFormat();
  const { order, breakdown, gaps, lacksRate, settings } = useQuote();
  const { targetMarginPercent, priceStep } = settings;
  if (gaps.length > 0 || !rulesOf(order).showsEarnings) return null;
  if (lacksRate)
    return (
      <Button
        icon="time-outline"
        label={t('price.enterRate')}
        onPress={() => form.setFocus('hourlyRate')}
      />
    );
  if (breakdown.total === 0) return null;

  const price = suggestPrice(breakdown.total, targetMarginPercent, priceStep);
  return (
    <Button
      icon="pricetag-outline"
      label={t('price.useSuggested', {
        price: format.money(price),
        margin: format.number(targetMarginPercent),
      })}
      onPress={() =>
        form.setValue('salePrice', writeMoney(price, format.numberStyle.mark), {
          shouldDirty: true,
          shouldValidate: true,
        })
      }
    />
  );
}

function PriceWarnings() {
  const format = useFormat();
  const { gaps, isLoss, margin, unpriced, sheet } = useQuote();
  return (
    <>
      {gaps.length === 0 && isLoss && margin !== null && (
        <Notice meaning="bad" text={t('price.loss', { amount: format.money(-margin) })} />
      )}
      {unpriced.length > 0 && (
        <Notice meaning="low" text={t('price.unpriced', { names: unpriced.join(', ') })} />
      )}
      {sheet.cakes.some(({ lines }) => lines.length === 0) && (
        <Notice meaning="low" text={t('price.emptyRecipe')} />
      )}
    </>
  );
}

export function PriceSection({ form }: OrderFormProps) {
  return (
    <Section title={t('price.title')}>
      <View style={layout.fields}>
        <NumberField
          control={form.control}
          name="salePrice"
          label={t('price.salePrice')}
          kind="money"
          style={styles.price}
        />
        <ServingsField form={form} />
      </View>
      <PanForGuests form={form} />
      <SuggestedPrice form={form} />
      <PriceWarnings />
    </Section>
  );
}

const styles = StyleSheet.create({ price: { flex: 2 } });
