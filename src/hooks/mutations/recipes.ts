import type { RecipeDraft } from '@/domain/records';
import { catalogKeys } from '../queries/catalog';
import { useWrite } from './useWrite';

const touched = { awaits: [catalogKeys.recipes] };

export const useSaveRecipe = (id: string | null) =>
  useWrite((repository, draft: RecipeDraft) => repository.saveRecipe(id, draft), touched);

export const useDeleteRecipe = () =>
  useWrite((repository, id: string) => repository.deleteRecipe(id), touched);
