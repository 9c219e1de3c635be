import { t } from 'i18next';
import { memo } from 'react';
import { withoutHeight } from '@/domain/pans';
import { largerTierFor } from '@/domain/quote';
import { byPan } from '@/domain/scaling';
import { useFormat } from '@/hooks/useFormat';
import { sizedParts } from '@/schemas/forms/tier';
import { NumberField } from '../../form/NumberField';
import { useAction } from '../../form/useAction';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { hasGap, useQuote, type OrderFormProps } from './QuoteContext';

const ServingsInput = memo(function ServingsInput({
  form,
  automatic,
}: OrderFormProps & { automatic: string }) {
  return (
    <NumberField
      control={form.control}
      name="servings"
      label={t('field.servings')}
      automatic={automatic}
      style={layout.fill}
    />
  );
});

/** Shows what the tiers serve, until she types a number of her own. */
export function ServingsField({ form }: OrderFormProps) {
  const quote = useQuote();
  return (
    <ServingsInput
      form={form}
      automatic={hasGap(quote, 'tiers') ? '' : String(quote.tierServings ?? '')}
    />
  );
}

/** Where she has typed more guests than the tiers serve, offers the pan that makes it up. */
export function PanForGuests({ form }: OrderFormProps) {
  const format = useFormat();
  const quote = useQuote();
  const run = useAction();
  const { recipes } = quote.circumstances.catalog;
  const isOpen = !quote.kept.quantities && !hasGap(quote, 'tiers');
  const larger = isOpen && largerTierFor(quote, recipes);
  if (!larger) return null;

  const { index, pan, servings } = larger;
  const name = `tiers.${index}.parts` as const;
  const enlarge = () =>
    form.setValue(name, sizedParts(form.getValues(name), byPan(pan), recipes), {
      shouldDirty: true,
    });

  return (
    <Button
      icon="resize"
      label={t('tier.enlarge', {
        count: quote.tiers.length,
        pan: format.pan(withoutHeight(pan)),
        servings,
      })}
      onPress={() => run(enlarge)}
    />
  );
}
