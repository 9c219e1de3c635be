import { t } from 'i18next';
import isEqual from 'lodash/isEqual';
import { memo, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import type { Catalog } from '@/domain/catalog';
import { NEW_LINE } from '@/domain/drafts';
import type { Recipe } from '@/domain/records';
import { cakeOf, nextTierSize, tierSize } from '@/domain/tiers';
import { useFormat } from '@/hooks/useFormat';
import { sizedParts, tierValues, type TierValues } from '@/schemas/forms/tier';
import { useAction } from '../../form/useAction';
import { RecipePicker } from '../../recipes/RecipePicker';
import { RoundingNote } from '../../recipes/RoundingNote';
import { Button } from '../../ui/Button';
import { Card, Section } from '../../ui/Card';
import { distinctLabels } from '../../ui/distinctLabels';
import { layout } from '../../ui/layout';
import { hasGap, useQuote, type OrderFormProps, type TypedQuote } from './QuoteContext';
import { TierCard } from './TierCard';
import { TierStack } from './TierStack';

type Props = OrderFormProps & Pick<TypedQuote, 'tiers' | 'gaps'> & Pick<Catalog, 'recipes'>;

const Tiers = memo(function Tiers({ form, tiers, gaps, recipes }: Props) {
  const { numberStyle } = useFormat();
  const run = useAction();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'tiers' });
  const [picking, setPicking] = useState(false);
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  const names = distinctLabels(tiers.map(({ recipeId }) => recipes.get(recipeId)?.name ?? ''));

  function add(values: TierValues[]) {
    append(values, { shouldFocus: false });
    setOpenIndex(form.getValues('tiers').length - 1);
  }

  const addCake = ({ id }: Recipe) => add(tierValues([cakeOf(id)], numberStyle));

  function addTier() {
    const typed = form.getValues('tiers');
    const parts = (typed.at(-1)?.parts ?? []).map((part) => ({ ...part, id: NEW_LINE }));
    const previous = typed.at(-2);
    const size = nextTierSize(
      tierSize(parts, recipes),
      previous && tierSize(previous.parts, recipes),
    );
    add([{ count: '1', parts: sizedParts(parts, size, recipes) }]);
  }

  return (
    <Section title={t('order.cakes')}>
      <Card>
        {fields.map(({ id }, index) => (
          <TierCard
            key={id}
            name={names[index] ?? ''}
            costed={hasGap({ gaps }, 'tiers', index) ? undefined : tiers[index]}
            isOpen={index === openIndex}
            {...{ form, index, setOpenIndex, remove }}
          />
        ))}
      </Card>
      <RoundingNote parts={tiers.map(({ cost }) => cost)} />
      <View style={layout.wrap}>
        <Button
          variant="add"
          label={t('order.addCake')}
          onPress={() => setPicking(true)}
          style={layout.grow}
        />
        {tiers.at(-1)?.pan && (
          <Button
            variant="add"
            label={t('tier.add')}
            onPress={() => run(addTier)}
            style={layout.grow}
          />
        )}
      </View>
      <TierStack tiers={tiers} />
      {picking && <RecipePicker onPick={addCake} onClose={() => setPicking(false)} />}
    </Section>
  );
}, isEqual);

export function TierLines({ form }: OrderFormProps) {
  const { tiers, gaps, circumstances } = useQuote();
  return <Tiers {...{ form, tiers, gaps }} recipes={circumstances.catalog.recipes} />;
}
