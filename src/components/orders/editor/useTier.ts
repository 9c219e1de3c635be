import { router } from 'expo-router';
import { useController } from 'react-hook-form';
import { lookUp } from '@/domain/catalog';
import { NEW_LINE } from '@/domain/drafts';
import type { CakeSize, Recipe } from '@/domain/records';
import { cakeOf, mainPart, tierSize } from '@/domain/tiers';
import { writeAmount } from '@/domain/typedMeasures';
import { useRecipesById } from '@/hooks/queries/catalog';
import { useFormat } from '@/hooks/useFormat';
import { sizedParts, tierForm, type Part } from '@/schemas/forms/tier';
import { useAction } from '../../form/useAction';
import { sizedCakeHandoff } from '../../navigation/handoff';
import { calculatorFor } from '../../navigation/routes';
import type { OrderFormProps } from './QuoteContext';

/** One tier of the form, and the ways to change it. Whatever changes, every part keeps its size. */
export function useTier(form: OrderFormProps['form'], index: number) {
  const { numberStyle } = useFormat();
  const recipes = useRecipesById();
  const run = useAction();
  const { field } = useController({ control: form.control, name: `tiers.${index}.parts` });

  const parts = field.value;
  const partRecipes = parts.map(({ recipeId }) => lookUp(recipes, recipeId));
  const main = mainPart(partRecipes);
  const size = tierSize(parts, recipes);
  const isSized = parts.some((part) => part.size);

  /** `fresh` is a recipe that was saved since this was drawn. */
  function setParts(next: Pick<Part, 'id' | 'recipeId'>[], to: CakeSize | null, fresh?: Recipe) {
    const known = new Map<string, Recipe>(recipes);
    if (fresh) known.set(fresh.id, fresh);
    field.onChange(sizedParts(next, to, known));
  }

  function openCalculator() {
    const count = `tiers.${index}.count` as const;
    const typed = tierForm(numberStyle).safeParse(form.getValues(`tiers.${index}`)).data?.[0];
    const start = isSized ? { factor: 1, size } : { factor: typed?.factor ?? 1, size: null };

    const ticket = sizedCakeHandoff.expect(({ recipe, scale }) =>
      run(() => {
        const swapped = parts.map((part) =>
          part.recipeId === main.id ? { ...part, recipeId: recipe.id } : part,
        );
        setParts(swapped, scale.size, recipe);
        // A multiplier lives in the count, and a size takes its place.
        if (scale.size && isSized) return;
        const text = writeAmount(scale.size ? 1 : scale.factor, numberStyle.mark);
        form.setValue(count, text, { shouldDirty: true, shouldValidate: true });
      }),
    );
    router.push(calculatorFor(cakeOf(main.id, start), { ticket }));
  }

  return {
    partRecipes,
    main,
    size,
    isSized,
    openCalculator,
    resize: (to: CakeSize, fresh?: Recipe) => run(() => setParts(parts, to, fresh)),
    addPart: (recipe: Recipe) =>
      run(() => setParts([...parts, { id: NEW_LINE, recipeId: recipe.id }], size, recipe)),
    removePart: (place: number) => field.onChange(parts.filter((_, other) => other !== place)),
  };
}
