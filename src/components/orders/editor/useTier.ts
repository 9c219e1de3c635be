import { router } from 'expo-router';
import isEqual from 'lodash/isEqual';
import { useController } from 'react-hook-form';
import { lookUp } from '@/domain/catalog';
import { NEW_LINE } from '@/domain/drafts';
import type { CostedTier } from '@/domain/quote';
import type { CakeSize, Recipe } from '@/domain/records';
import type { Scale } from '@/domain/scaling';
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
export function useTier(form: OrderFormProps['form'], index: number, costed?: CostedTier) {
  const { numberStyle } = useFormat();
  const recipes = useRecipesById();
  const run = useAction();
  const { field } = useController({ control: form.control, name: `tiers.${index}.parts` });

  const parts = field.value;
  const main = mainPart(parts, recipes);
  const size = main.size ?? costed?.writtenFor ?? tierSize(parts, recipes);
  const hasOwnPan = main.size?.by === 'pan';

  const count = () =>
    tierForm(numberStyle).safeParse(form.getValues(`tiers.${index}`)).data?.[0]?.count ?? 1;
  const setCount = (value: number) =>
    form.setValue(`tiers.${index}.count`, writeAmount(value, numberStyle.mark), {
      shouldDirty: true,
      shouldValidate: true,
    });

  /** `fresh` is a recipe that was saved since this was drawn. */
  function setParts(next: Pick<Part, 'id' | 'recipeId'>[], to: CakeSize | null, fresh?: Recipe) {
    const known = new Map<string, Recipe>(recipes);
    if (fresh) known.set(fresh.id, fresh);
    field.onChange(sizedParts(next, to, known));
  }

  /** Only a count of pans outlasts a new size. Any other count was a way of sizing. */
  function rescale(scale: Scale, isCountOfPans: boolean, next = parts, fresh?: Recipe) {
    setParts(next, scale.size, fresh);
    if (!isCountOfPans || scale.size?.by !== 'pan') setCount(scale.size ? 1 : scale.factor);
  }

  function scaleNow(): Scale {
    if (main.size?.by === 'pan') return main;
    const servings = main.size && {
      ...main.size,
      servings: Math.ceil(main.size.servings * count()),
    };
    return { factor: main.factor * count(), size: servings };
  }

  function openCalculator() {
    const ticket = sizedCakeHandoff.expect(({ recipe, scale }) => {
      // A browser's Forward can bring the calculator back after its tier has changed or gone.
      if (!isEqual(form.getValues(field.name), parts)) return;
      const swapped = parts.map((part) =>
        part === main ? { ...part, recipeId: recipe.id } : part,
      );
      run(() => rescale(scale, hasOwnPan, swapped, recipe));
    });
    const isWhole = parts.length === 1 && (!hasOwnPan || count() === 1);
    const back = { ticket, ...(!isWhole && { ofTier: 'yes' }) };
    router.push(calculatorFor(cakeOf(main.recipeId, scaleNow()), back));
  }

  return {
    partRecipes: parts.map(({ recipeId }) => lookUp(recipes, recipeId)),
    main: lookUp(recipes, main.recipeId),
    size,
    isSized: main.size !== null,
    openCalculator,
    resize: (to: CakeSize) =>
      run(() => rescale({ factor: 1, size: to }, hasOwnPan || Number.isInteger(count()))),
    addPart: (recipe: Recipe) =>
      run(() => setParts([...parts, { id: NEW_LINE, recipeId: recipe.id }], size, recipe)),
    removePart: (place: number) => field.onChange(parts.filter((_, other) => other !== place)),
  };
}
