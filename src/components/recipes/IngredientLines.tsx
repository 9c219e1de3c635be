import { router } from 'expo-router';
import { t } from 'i18next';
import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import { byId, lookUp } from '@/domain/catalog';
import { recipeCost } from '@/domain/costing';
import type { Item } from '@/domain/records';
import { lineUnits } from '@/domain/unitChoices';
import { useFormat } from '@/hooks/useFormat';
import { blankMeasure } from '@/schemas/forms/measure';
import { ingredientValues, type ReadLine } from '@/schemas/forms/recipe';
import { MeasureField } from '../form/MeasureField';
import { RemoveLine } from '../form/RemoveLine';
import { AddItemLine } from '../inventory/AddItemLine';
import { pastedLinesHandoff } from '../navigation/handoff';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { distinctLabels } from '../ui/distinctLabels';
import { Figure } from '../ui/Figure';
import { layout } from '../ui/layout';
import { CupWeightField } from './CupWeightField';
import { useReadLines, type RecipeFormProps } from './useReadLines';

interface LineProps extends RecipeFormProps, Partial<ReadLine> {
  index: number;
  item: Item;
  name: string;
  remove: (index: number) => void;
}

const IngredientLine = memo(function IngredientLine(props: LineProps) {
  const { form, index, item, name, ingredient, unweighedCup, problem, remove } = props;
  const { control } = form;
  const format = useFormat();
  const problemAt = (field: 'qty' | 'cupGrams') =>
    problem?.field === field ? problem.message : undefined;

  return (
    <>
      <Figure
        label={item.name}
        value={format.money(ingredient ? recipeCost([ingredient], byId([item])) : null)}
      />
      <MeasureField
        bare
        control={control}
        name={`lines.${index}.qty`}
        label={t('field.quantityOf', { name })}
        placeholder={t('field.quantity')}
        autoFocus={form.getValues(`lines.${index}.qty.text`) === ''}
        unitLabel={t('field.unitOf', { name })}
        units={lineUnits(item.baseUnit, format.numberStyle.system)}
        problem={problemAt('qty') ?? null}
        // What a teaspoon weighs is not what a cup does.
        onEdit={({ unit }) =>
          unweighedCup && unit !== unweighedCup.unit && form.setValue(`lines.${index}.cupGrams`, '')
        }
      >
        <RemoveLine name={name} onPress={() => remove(index)} />
      </MeasureField>
      {unweighedCup && (
        <CupWeightField
          {...{ control, index }}
          {...unweighedCup}
          itemName={item.name}
          problem={problemAt('cupGrams')}
        />
      )}
    </>
  );
}, isEqual);

export function IngredientLines({ form }: RecipeFormProps) {
  const { numberStyle } = useFormat();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'lines' });
  const { items, lines } = useReadLines(form);
  const names = distinctLabels(fields.map(({ itemId }) => lookUp(items, itemId).name));

  function paste() {
    const ticket = pastedLinesHandoff.expect((pasted) =>
      append(
        pasted.map((line) => ingredientValues(line, numberStyle)),
        { shouldFocus: false },
      ),
    );
    router.push({ pathname: '/paste', params: { ticket } });
  }

  return (
    <>
      <Card>
        {fields.map(({ id, itemId }, index) => (
          <IngredientLine
            key={id}
            item={lookUp(items, itemId)}
            name={names[index] ?? ''}
            {...lines[index]}
            {...{ form, index, remove }}
          />
        ))}
      </Card>
      <View style={layout.wrap}>
        <AddItemLine
          kind="ingredient"
          onPick={({ id, baseUnit }) =>
            append(
              { itemId: id, qty: blankMeasure(baseUnit, numberStyle), cupGrams: '' },
              { shouldFocus: false },
            )
          }
        />
        <Button
          variant="add"
          icon="clipboard-outline"
          label={t('paste.title')}
          onPress={paste}
          style={layout.grow}
        />
      </View>
    </>
  );
}
