import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import type { FullRecipe, Pan } from '@/domain/records';
import { missingHeight } from '@/domain/scaling';
import { useSaveRecipe } from '@/hooks/mutations/recipes';
import { useFormat } from '@/hooks/useFormat';
import { heightForm } from '@/schemas/forms/pan';
import { NumberField } from '../form/NumberField';
import { useAction } from '../form/useAction';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { Notice } from '../ui/Notice';

function RecipeHeight({ recipe }: { recipe: FullRecipe }) {
  const { numberStyle } = useFormat();
  const saveRecipe = useSaveRecipe(recipe.id);
  const run = useAction();
  const form = useForm({
    resolver: zodResolver(useMemo(() => heightForm(numberStyle), [numberStyle])),
    defaultValues: { heightCm: '' },
    mode: 'onChange',
  });

  const keep = form.handleSubmit((height) => saveRecipe.mutateAsync({ ...recipe, ...height }));

  return (
    <NumberField
      control={form.control}
      name="heightCm"
      label={t('scale.recipeHeight')}
      suffix={t('pan.cm')}
    >
      <Button label={t('scale.keepHeight')} onPress={() => run(keep)} />
    </NumberField>
  );
}

interface Props {
  recipe: FullRecipe;
  basePan: Pan;
  targetPan: Pan;
  onEnterTarget: () => void;
}

export function MissingHeight({ recipe, basePan, targetPan, onEnterTarget }: Props) {
  const missing = missingHeight(basePan, targetPan);
  if (!missing) return null;
  return (
    <View style={layout.stack}>
      <Notice meaning="info" text={t(`scale.noHeight.${missing}`)} />
      {missing === 'recipe' ? (
        <RecipeHeight recipe={recipe} />
      ) : (
        <Button label={t('scale.enterHeight')} onPress={onEnterTarget} />
      )}
    </View>
  );
}
