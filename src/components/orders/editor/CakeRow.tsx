import { router } from 'expo-router';
import { t } from 'i18next';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { linesCost } from '@/domain/costing';
import type { CakeLine, CakeSize, FullRecipe } from '@/domain/records';
import { scaleTo, unscaledCake } from '@/domain/scaling';
import { useFormat } from '@/hooks/useFormat';
import { cakeValues, type OrderValues } from '@/schemas/forms/order';
import { NumberField } from '../../form/NumberField';
import { RemoveLine } from '../../form/RemoveLine';
import { sizedCakeHandoff } from '../../navigation/handoff';
import { calculatorFor } from '../../navigation/routes';
import { CostLines } from '../../recipes/CostLines';
import { Button, IconButton } from '../../ui/Button';
import { Chip } from '../../ui/Chips';
import { Figure } from '../../ui/Figure';
import { layout } from '../../ui/layout';
import { SelectBox } from '../../ui/Select';
import { Text } from '../../ui/Text';
import { hasGap, useQuote, type OrderFormProps } from './quote';

interface LineProps {
  index: number;
  recipe: FullRecipe;
}

function CakeCost({ index, recipe }: LineProps) {
  const format = useFormat();
  const costs = useQuote();
  const lines = hasGap(costs, 'cakes', index) ? undefined : costs.sheet.cakes[index];
  return <Figure label={recipe.name} value={format.money(lines ? linesCost(lines) : null)} />;
}

function CakeIngredients({ index }: Pick<LineProps, 'index'>) {
  const costs = useQuote();
  const lines = costs.sheet.cakes[index];
  return lines && !hasGap(costs, 'cakes', index) && <CostLines lines={lines} />;
}

function ScaleButton({
  index,
  recipe,
  onSized,
}: LineProps & { onSized: (cake: CakeLine) => void }) {
  const format = useFormat();
  const costs = useQuote();
  const typed = hasGap(costs, 'cakes', index) ? undefined : costs.cakes[index];
  const cake = typed ?? unscaledCake(recipe.id);
  const label = t('scale.openFor', { name: recipe.name });
  const open = () => router.navigate(calculatorFor(cake, sizedCakeHandoff.expect(onSized)));

  if (!cake.size) return <Button label={t('scale.open')} spoken={label} onPress={open} />;
  return <SelectBox label={label} text={format.scale(cake, recipe)} icon="resize" onPress={open} />;
}

interface Props extends OrderFormProps, LineProps {
  size: CakeSize | null;
  /** The sizes that the order's lines have, to be reused with one tap. */
  sizes: CakeSize[];
  update: (index: number, cake: OrderValues['cakes'][number]) => void;
  remove: (index: number) => void;
}

export const CakeRow = memo(function CakeRow(props: Props) {
  const { control, index, recipe, size, sizes, update, remove } = props;
  const format = useFormat();
  const [open, setOpen] = useState(false);

  const { id: recipeId, name } = recipe;
  const setCake = (cake: CakeLine) => update(index, cakeValues(cake, format.numberStyle));
  const reusable = size ? [] : sizes.flatMap((other) => scaleTo(recipe, other) ?? []);
  const scaleButton = <ScaleButton index={index} recipe={recipe} onSized={setCake} />;
  const lineButtons = (
    <View style={layout.abreast}>
      <IconButton
        icon={open ? 'chevron-up' : 'chevron-down'}
        label={t('order.ingredientsOf', { name })}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
      />
      <RemoveLine name={name} onPress={() => remove(index)} />
    </View>
  );

  return (
    <>
      <CakeCost index={index} recipe={recipe} />
      {size ? (
        <View style={layout.row}>
          <View style={layout.fill}>{scaleButton}</View>
          {lineButtons}
        </View>
      ) : (
        <NumberField
          bare
          control={control}
          name={`cakes.${index}.factor`}
          label={t('order.factorOf', { name })}
          prefix="×"
        >
          {scaleButton}
          {lineButtons}
        </NumberField>
      )}
      {reusable.length > 0 && (
        <View style={layout.wrap}>
          <Text variant="caption" tone="muted">
            {t('order.sameSize')}
          </Text>
          {reusable.map((scale) => {
            const label = format.size(scale.size, recipe);
            const spoken = t('order.makeSize', { name, size: label });
            return (
              <Chip
                key={label}
                {...{ label, spoken }}
                onPress={() => setCake({ recipeId, ...scale })}
              />
            );
          })}
        </View>
      )}
      {open && <CakeIngredients index={index} />}
    </>
  );
});
