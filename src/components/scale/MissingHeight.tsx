import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import type { FullRecipe } from '@/domain/records';
import { useFormat } from '@/hooks/useFormat';
import { heightForm, panValues } from '@/schemas/forms/pan';
import { useAction } from '../form/useAction';
import { LengthField } from '../recipes/PanFields';
import { useStoreRecipe } from '../recipes/useStoreRecipe';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { Notice } from '../ui/Notice';
import { toast } from '../ui/Toast';

/** Says that a height is ignored because the recipe has none, and takes the recipe's. */
export function MissingHeight({ recipe }: { recipe: FullRecipe }) {
  const { numberStyle } = useFormat();
  const { store, isPending } = useStoreRecipe(recipe.id);
  const run = useAction();
  const form = useForm({
    resolver: zodResolver(heightForm(numberStyle)),
    defaultValues: { pan: panValues(recipe, numberStyle) },
    mode: 'onChange',
  });

  const keep = form.handleSubmit(async ({ pan: { heightCm, heightUnit } }) => {
    const draft = { ...recipe, heightCm, heightUnit };
    const stored = await store({ draft });
    if (stored) toast.success(t('recipe.saved', { count: stored.ordersChanged }));
  });

  return (
    <View style={layout.stack}>
      <Notice meaning="info" text={t('scale.noHeight.recipe', { name: recipe.name })} />
      <View style={layout.pairs}>
        <LengthField form={form} side="heightCm" label={t('scale.recipeHeight')} />
      </View>
      <Button label={t('scale.keepHeight')} loading={isPending} onPress={() => run(keep)} />
    </View>
  );
}
