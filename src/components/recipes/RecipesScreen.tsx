import { router } from 'expo-router';
import { t } from 'i18next';
import { memo, useState } from 'react';
import { recipeCost } from '@/domain/costing';
import type { FullRecipe } from '@/domain/records';
import { searchByName } from '@/domain/search';
import { useCatalog, useRecipes } from '@/hooks/queries/catalog';
import { useFormat } from '@/hooks/useFormat';
import { useOnRecipeSaved } from '../navigation/justSaved';
import { cardRow, placeIn, type Place } from '../ui/cardRow';
import { EmptyState, NoMatch } from '../ui/EmptyState';
import { Figure } from '../ui/Figure';
import { layout } from '../ui/layout';
import { List } from '../ui/List';
import { SearchField } from '../ui/SearchField';
import { TabScreen } from '../ui/TabScreen';
import { Touchable } from '../ui/Touchable';

const RecipeRow = memo(function RecipeRow(props: { recipe: FullRecipe; cost: number } & Place) {
  const { recipe, cost } = props;
  const format = useFormat();
  return (
    <Touchable
      testID={`recipe-row-${recipe.id}`}
      onPress={() => router.push(`/recipe/${recipe.id}`)}
      style={[cardRow(props), layout.cell]}
    >
      <Figure label={recipe.name} detail={format.yieldOf(recipe)} value={format.money(cost)} />
    </Touchable>
  );
});

export function RecipesScreen() {
  const { items } = useCatalog();
  const recipeList = useRecipes();
  const [search, setSearch] = useState('');
  const recipes = searchByName(recipeList, search);
  const addRecipe = () => router.push('/recipe/new');
  useOnRecipeSaved((recipe) => searchByName([recipe], search).length === 0 && setSearch(''));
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
