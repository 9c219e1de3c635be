import { t } from 'i18next';
import { useState } from 'react';
import { panOf, scaleRecipe, type Scale } from '@/domain/scaling';
import { useSaveRecipe } from '@/hooks/mutations/recipes';
import { useFormat } from '@/hooks/useFormat';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { toast } from '../ui/Toast';
import { MissingHeight } from './MissingHeight';
import { PanPreview } from './PanPreview';
import { ScaledIngredients } from './ScaledIngredients';
import { useScale, type ScaleProps } from './useScale';

interface Props extends ScaleProps {
  onEnterHeight: () => void;
  submit: (action: (scale: Scale) => unknown) => void;
}

/** What the typed size gives: the pans, the ingredients, and a way to keep them as a recipe. */
export function ScaleResult(props: Props) {
  const { recipe, onEnterHeight, submit } = props;
  const format = useFormat();
  const saveRecipe = useSaveRecipe(null);
  const [savedName, setSavedName] = useState<string>();
  const { scale, outOfRange } = useScale(props);

  const basePan = panOf(recipe);
  const targetPan = scale?.size?.by === 'pan' ? scale.size : null;
  const nameAt = (chosen: Scale) =>
    `${recipe.name} (${chosen.size ? format.size(chosen.size, recipe) : format.scale(chosen, recipe)})`;

  async function saveAsRecipe(chosen: Scale) {
    const name = nameAt(chosen);
    await saveRecipe.mutateAsync(scaleRecipe(recipe, chosen, name));
    setSavedName(name);
    toast.success(t('scale.savedAs', { name }));
  }

  return (
    <>
      {outOfRange && <Notice meaning="low" text={outOfRange} />}
      {basePan && targetPan && (
        <>
          <MissingHeight {...{ recipe, basePan, targetPan }} onEnterTarget={onEnterHeight} />
          <PanPreview base={basePan} target={targetPan} />
        </>
      )}
      {scale && <ScaledIngredients recipe={recipe} factor={scale.factor} />}
      <Button
        label={t('scale.saveAsRecipe')}
        disabled={scale && savedName !== undefined && nameAt(scale) === savedName}
        onPress={() => submit(saveAsRecipe)}
      />
    </>
  );
}
