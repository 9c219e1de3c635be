import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { noPan } from '@/domain/pans';
import { panUnitIn } from '@/domain/unitChoices';
import { useRecipesById } from '@/hooks/queries/catalog';
import { useFormat } from '@/hooks/useFormat';
import { newRecipeHandoff } from '../navigation/handoff';
import { NEW } from '../navigation/routes';
import { NotFound } from '../ui/ErrorScreen';
import { RecipeEditor } from './RecipeEditor';

type Params = { id: string; name?: string; ticket?: string };

function NewRecipe({ name = '', ticket }: Params) {
  const { system } = useFormat().numberStyle;
  const start = {
    name,
    baseServings: 12,
    ...noPan(panUnitIn(system)),
    isCovering: false,
    notes: '',
    lines: [],
  };
  return <RecipeEditor start={start} onCreated={newRecipeHandoff.taker(ticket)} />;
}

function StoredRecipe({ id }: Params) {
  const [recipe] = useState(useRecipesById().get(id));
  return recipe ? <RecipeEditor saved={recipe} start={recipe} /> : <NotFound home="/recipes" />;
}

export function RecipeScreen() {
  const params = useLocalSearchParams<Params>();
  return params.id === NEW ? (
    <NewRecipe {...params} />
  ) : (
    <StoredRecipe key={params.id} {...params} />
  );
}
