import { useItemsById } from '@/hooks/queries/catalog';
import { useFormat } from '@/hooks/useFormat';
import { readLines, type RecipeForm } from '@/schemas/forms/recipe';
import type { FormOf } from '../form/bound';
import { useTyped } from '../form/useTyped';

export interface RecipeFormProps {
  form: FormOf<RecipeForm>;
}

/** A recipe's lines as of the last keystroke. */
export function useReadLines(form: RecipeFormProps['form']) {
  const items = useItemsById();
  const typed = useTyped(form, 'lines');
  return { items, typed, lines: readLines(typed, items, useFormat().numberStyle).lines };
}
