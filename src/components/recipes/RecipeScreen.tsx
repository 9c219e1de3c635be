import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useCatalog } from '@/hooks/queries/catalog';
import { newRecipeHandoff } from '../navigation/handoff';
import { NEW } from '../navigation/routes';
import { NotFound } from '../ui/ErrorScreen';
import { RecipeEditor } from './RecipeEditor';

const BLANK = {
  baseServings: 12,
  panShape: 'none',
  panA: null,
  panB: null,
  heightCm: null,
  notes: '',
} as const;

export function RecipeScreen() {
  const {
    id,
    name = '',
    ticket,
  } = useLocalSearchParams<{ id: string; name?: string; ticket?: string }>();
  const { recipes } = useCatalog();
  const [opened] = useState(() => recipes.get(id));

  if (opened) return <RecipeEditor id={id} start={opened} />;
  if (id !== NEW) return <NotFound home="/recipes" />;
  return (
    <RecipeEditor
      id={null}
      start={{ ...BLANK, name, lines: [] }}
      onCreated={newRecipeHandoff.taker(ticket)}
    />
  );
}
