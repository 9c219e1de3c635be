import { useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import { useState } from 'react';
import { unscaledCake } from '@/domain/scaling';
import { useCatalog, useRecipes } from '@/hooks/queries/catalog';
import { EditorScreen } from '../form/EditorScreen';
import { sizedCakeHandoff } from '../navigation/handoff';
import { readCakeParam } from '../navigation/routes';
import { useClose } from '../navigation/useClose';
import { RecipePicker } from '../recipes/RecipePicker';
import { EmptyState } from '../ui/EmptyState';
import { Calculator } from './Calculator';

export function ScaleScreen() {
  const params = useLocalSearchParams<{ cake?: string; ticket?: string }>();
  const { recipes } = useCatalog();
  const recipeList = useRecipes();
  const [cake, setCake] = useState(() => readCakeParam(params.cake));
  const { close } = useClose('/more');
  const [picking, setPicking] = useState(false);
  const recipe = recipes.get(cake?.recipeId ?? '') ?? recipeList[0];
  const pick = () => setPicking(true);

  return (
    <>
      {recipe ? (
        <Calculator
          key={recipe.id}
          recipe={recipe}
          start={cake ?? unscaledCake(recipe.id)}
          onPickRecipe={pick}
          onUse={sizedCakeHandoff.taker(params.ticket)}
        />
      ) : (
        <EditorScreen title={t('scale.title')} onCancel={close}>
          <EmptyState
            icon="resize"
            title={t('scale.emptyTitle')}
            line={t('scale.emptyLine')}
            action={{ label: t('picker.recipe'), onPress: pick }}
          />
        </EditorScreen>
      )}
      {picking && (
        <RecipePicker
          onPick={(recipeId) => setCake(unscaledCake(recipeId))}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
