import { useWatch } from 'react-hook-form';
import { useItemsById } from '@/hooks/queries/catalog';
import { useFormat } from '@/hooks/useFormat';
import { readLines, type RecipeForm } from '@/schemas/forms/recipe';
import type { FormOf } from '../form/bound';

export interface RecipeFormProps {
  form: FormOf<RecipeForm>;
}

/** A recipe's lines as of the last keystroke. */
export function useReadLines({ control }: RecipeFormProps['form']) {
  const items = useItemsById();
  const typed = useWatch({ control, name: 'lines' });
  return { items, typed, lines: readLines(typed, items, useFormat().numberStyle).lines };
}
