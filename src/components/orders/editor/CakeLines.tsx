import { t } from 'i18next';
import { useMemo, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { lookUp } from '@/domain/catalog';
import type { CakeSize } from '@/domain/records';
import { unscaledCake } from '@/domain/scaling';
import { useCatalog } from '@/hooks/queries/catalog';
import { useFormat } from '@/hooks/useFormat';
import { cakeValues } from '@/schemas/forms/order';
import { RecipePicker } from '../../recipes/RecipePicker';
import { Button } from '../../ui/Button';
import { Card, Section } from '../../ui/Card';
import { CakeRow } from './CakeRow';
import type { OrderFormProps } from './quote';

export function CakeLines({ control }: OrderFormProps) {
  const format = useFormat();
  const { fields, append, update, remove } = useFieldArray({ control, name: 'cakes' });
  const [picking, setPicking] = useState(false);
  const { recipes } = useCatalog();

  const sizes = useMemo(() => {
    const sized = fields.flatMap(({ size }): CakeSize[] => (size ? [size] : []));
    return [...new Map(sized.map((size) => [format.size(size), size])).values()];
  }, [fields, format]);

  const add = (recipeId: string) =>
    append(cakeValues(unscaledCake(recipeId), format.numberStyle), { shouldFocus: false });

  return (
    <Section title={t('order.cakes')}>
      <Card>
        {fields.map(({ id, recipeId, size }, index) => (
          <CakeRow
            key={id}
            recipe={lookUp(recipes, recipeId)}
            {...{ control, index, size, sizes, update, remove }}
          />
        ))}
      </Card>
      <Button variant="add" label={t('order.addCake')} onPress={() => setPicking(true)} />
      {picking && <RecipePicker onPick={add} onClose={() => setPicking(false)} />}
    </Section>
  );
}
