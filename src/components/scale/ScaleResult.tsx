import { t } from 'i18next';
import { missingHeight, panOf, withoutHeight } from '@/domain/pans';
import type { Pan, Recipe } from '@/domain/records';
import { byPan, panServing, scaleRecipe, type Scale } from '@/domain/scaling';
import { useSaveRecipe } from '@/hooks/mutations/recipes';
import { useRecipes } from '@/hooks/queries/catalog';
import { useFormat } from '@/hooks/useFormat';
import { panValues } from '@/schemas/forms/pan';
import { confirmName } from '../form/confirmations';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { toast } from '../ui/Toast';
import { MissingHeight } from './MissingHeight';
import { PanPreview } from './PanPreview';
import { ScaledIngredients } from './ScaledIngredients';
import { useScale, type ScaleProps } from './useScale';

interface Props extends ScaleProps {
  submit: (action: (scale: Scale) => unknown) => void;
}

/** What the typed size gives: the pans, the ingredients, and a way to keep them as a recipe. */
export function ScaleResult(props: Props) {
  const { recipe, form, submit } = props;
  const format = useFormat();
  const recipes = useRecipes();
  const saveRecipe = useSaveRecipe(null);
  const { scale, outOfRange } = useScale(props);

  const size = scale?.size;
  const basePan = panOf(recipe);
  const targetPan = size?.by === 'pan' ? size : null;
  const missing = basePan && targetPan && missingHeight(basePan, targetPan);
  const serving = basePan && size?.by === 'servings' && panServing(recipe, basePan, size.servings);

  function takePan(pan: Pan) {
    form.setValue('pan', panValues(pan, format.numberStyle), { shouldDirty: true });
    form.setValue('by', 'pan', { shouldDirty: true });
  }

  async function saveAsRecipe(chosen: Scale) {
    const name = `${recipe.name} (${chosen.size ? format.size(chosen.size, recipe) : format.factor(chosen.factor)})`;
    const onUseExisting = (twin: Recipe) => toast.success(t('scale.isIn', { name: twin.name }));
    if (!(await confirmName({ name, among: recipes, onUseExisting }))) return;
    const draft = scaleRecipe(recipe, chosen, name);
    await saveRecipe.mutateAsync({ draft });
    toast.success(
      t(draft.isCovering === recipe.isCovering ? 'scale.savedAs' : 'scale.savedPlain', { name }),
    );
  }

  return (
    <>
      {outOfRange && <Notice meaning="low" text={outOfRange} />}
      {serving && (
        <Button
          icon="resize"
          label={t('scale.usePan', {
            pan: format.size(byPan(serving.pan), recipe),
            servings: format.servings(serving.servings),
          })}
          onPress={() => takePan(serving.pan)}
        />
      )}
      {missing === 'recipe' && <MissingHeight recipe={recipe} />}
      {missing === 'target' && (
        <>
          <Notice meaning="info" text={t('scale.noHeight.target')} />
          <Button label={t('scale.enterHeight')} onPress={() => form.setFocus('pan.heightCm')} />
        </>
      )}
      {basePan && targetPan && (
        <PanPreview base={basePan} target={missing ? withoutHeight(targetPan) : targetPan} />
      )}
      {scale && <ScaledIngredients recipe={recipe} scale={scale} />}
      <Button
        label={t('scale.saveAsRecipe')}
        loading={saveRecipe.isPending}
        onPress={() => submit(saveAsRecipe)}
      />
    </>
  );
}
