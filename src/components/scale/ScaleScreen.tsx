import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { unscaledCake } from '@/domain/scaling';
import { useCatalog } from '@/hooks/catalog';
import { EditorScreen } from '../form/EditorScreen';
import { RecipePicker } from '../recipes/RecipePicker';
import { readCakeParam, sizedCakeHandoff, useClose } from '../shell/navigation';
import { EmptyState } from '../ui/EmptyState';
import { Calculator } from './Calculator';

export function ScaleScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ cake?: string; ticket?: string }>();
  const { recipes, recipeList } = useCatalog();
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
