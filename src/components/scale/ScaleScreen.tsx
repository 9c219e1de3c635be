import { useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import { useState } from 'react';
import { panOf } from '@/domain/pans';
import { AS_WRITTEN, type Scale } from '@/domain/scaling';
import { cakeOf } from '@/domain/tiers';
import { useCatalog, useRecipes } from '@/hooks/queries/catalog';
import { useFormat } from '@/hooks/useFormat';
import { scaleValues, type ScaleValues } from '@/schemas/forms/scale';
import { EditorScreen } from '../form/EditorScreen';
import { sizedCakeHandoff } from '../navigation/handoff';
import { newOrderWith, readCakeParam } from '../navigation/routes';
import { useClose } from '../navigation/useClose';
import { RecipePicker } from '../recipes/RecipePicker';
import { EmptyState } from '../ui/EmptyState';
import { Calculator } from './Calculator';

type Params = { cake?: string; ticket?: string; ofTier?: string; from?: string };

export function ScaleScreen() {
  const params = useLocalSearchParams<Params>();
  const { numberStyle } = useFormat();
  const { close, isClosed } = useClose('/more');
  const [cake] = useState(() => readCakeParam(params.cake));
  const [recipeId, setRecipeId] = useState(cake?.recipeId ?? '');
  // What she has typed, which outlasts a change of recipe.
  const [typed, setTyped] = useState<Partial<ScaleValues>>({});
  const [picking, setPicking] = useState(false);
  const [first] = useRecipes();
  const recipe = useCatalog().recipes.get(recipeId) ?? first;

  const onCancel = () => close(params.from ? `/recipe/${params.from}` : undefined);
  const picker = picking && (
    <RecipePicker onPick={({ id }) => setRecipeId(id)} onClose={() => setPicking(false)} />
  );

  if (!recipe) {
    return (
      <EditorScreen title={t('scale.title')} onCancel={onCancel}>
        <EmptyState
          icon="resize"
          title={t('scale.emptyTitle')}
          line={t('scale.emptyLine')}
          action={{ label: t('picker.recipe'), onPress: () => setPicking(true) }}
        />
        {picker}
      </EditorScreen>
    );
  }

  const start = { ...scaleValues(recipe, cake ?? AS_WRITTEN, numberStyle), ...typed };
  if (start.by === 'pan' && !panOf(recipe)) start.by = 'servings';

  const onUse = (scale: Scale) => {
    if (isClosed()) return;
    const handBack = sizedCakeHandoff.taker(params.ticket);
    handBack?.({ recipe, scale });
    close(handBack ? undefined : newOrderWith(cakeOf(recipe.id, scale)));
  };

  function onPickRecipe(changes: Partial<ScaleValues>) {
    setTyped({ ...typed, ...changes });
    setPicking(true);
  }

  return (
    <>
      <Calculator
        key={recipe.id}
        ofTier={!!params.ofTier}
        {...{ recipe, start, onPickRecipe, onUse, onCancel }}
      />
      {picker}
    </>
  );
}
