import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { recipeCost } from '@/domain/costing';
import type { FullRecipe } from '@/domain/records';
import { searchByName } from '@/domain/search';
import { useCatalog } from '@/hooks/catalog';
import { useFormat } from '@/hooks/settings';
import { NEW, useShow } from '../shell/navigation';
import { EmptyState, NoMatch } from '../ui/EmptyState';
import { Figure } from '../ui/Figure';
import { SearchField } from '../ui/Input';
import { layout } from '../ui/layout';
import { cardRow, List, placeIn, TabScreen, type Place } from '../ui/List';
import { Touchable } from '../ui/Touchable';

const RecipeRow = memo(function RecipeRow(props: { recipe: FullRecipe; cost: number } & Place) {
  const { recipe, cost } = props;
  const format = useFormat();
  const show = useShow();
  return (
    <Touchable
      testID={`recipe-row-${recipe.id}`}
      onPress={() => show('recipe/[id]', { id: recipe.id })}
      style={[cardRow(props), layout.cell]}
    >
      <Figure label={recipe.name} detail={format.yieldOf(recipe)} value={format.money(cost)} />
    </Touchable>
  );
});

export function RecipesScreen() {
  const { t } = useTranslation();
  const show = useShow();
  const { recipeList, items } = useCatalog();
  const [search, setSearch] = useState('');
  const recipes = searchByName(recipeList, search);
  const addRecipe = () => show('recipe/[id]', { id: NEW });
  const hasRecipes = recipeList.length > 0;

  return (
    <TabScreen
      title={t('tab.recipes')}
      add={{ label: t('recipes.add'), onPress: addRecipe }}
      controls={
        hasRecipes && (
          <SearchField label={t('recipes.search')} value={search} onChange={setSearch} />
        )
      }
    >
      <List
        key={search}
        data={recipes}
        renderItem={({ item: recipe, index }) => (
          <RecipeRow
            recipe={recipe}
            cost={recipeCost(recipe.lines, items)}
            {...placeIn(recipes, index)}
          />
        )}
        ListEmptyComponent={
          hasRecipes ? (
            <NoMatch onShowAll={() => setSearch('')} />
          ) : (
            <EmptyState
              icon="book-outline"
              title={t('recipes.emptyTitle')}
              line={t('recipes.emptyLine')}
              action={{ label: t('recipes.create'), onPress: addRecipe }}
            />
          )
        }
      />
    </TabScreen>
  );
}
