import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { linesCost, priceIngredients } from '@/domain/costing';
import { share } from '@/domain/pricing';
import { PAN_SHAPES, type CakeLine, type FullRecipe } from '@/domain/records';
import { panOf, scaleRecipe, servingsAt, type Scale } from '@/domain/scaling';
import { useTrailing } from '@/hooks/afterPaint';
import { useCatalog } from '@/hooks/catalog';
import { NO_FIGURE } from '@/hooks/format';
import { useFormat } from '@/hooks/settings';
import { useWrites } from '@/hooks/writes';
import { SCALE_WAYS, scaleForm, scaleValues } from '@/schemas/forms/scale';
import { BarFigure, barFigures } from '../form/BarFigure';
import { ChoiceField } from '../form/ChoiceField';
import { EditorScreen } from '../form/EditorScreen';
import { NumberField } from '../form/NumberField';
import { useAction } from '../form/useAction';
import { useSchemaForm } from '../form/useSchemaForm';
import { PanFields } from '../recipes/PanFields';
import { goBack, newOrderWith } from '../shell/navigation';
import { Button } from '../ui/Button';
import { FieldFrame } from '../ui/Input';
import { Notice } from '../ui/Notice';
import { SelectBox } from '../ui/Select';
import { toast } from '../ui/Toast';
import { MissingHeight } from './MissingHeight';
import { PanPreview } from './PanPreview';
import { ScaledIngredients } from './ScaledIngredients';

interface Props {
  recipe: FullRecipe;
  start: Scale;
  onPickRecipe: () => void;
  /** Set where a line of an order is being sized. */
  onUse?: (cake: CakeLine) => void;
}

export function Calculator({ recipe, start, onPickRecipe, onUse }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { items } = useCatalog();
  const { saveRecipe } = useWrites();
  const run = useAction();
  const [leaving, setLeaving] = useState(false);
  const [savedName, setSavedName] = useState<string>();

  const schema = useMemo(() => scaleForm(format.typing, recipe), [format, recipe]);
  const form = useSchemaForm(schema, scaleValues(recipe, start, format.typing));
  const { control } = form;
  const values = useWatch({ control });
  const { data: scale, error } = schema.safeParse(values);
  const outOfRange = error?.issues.find((issue) => issue.path[0] === 'by')?.message;

  const basePan = panOf(recipe);
  const targetPan = scale?.size?.by === 'pan' ? scale.size : null;
  const cost = scale ? linesCost(priceIngredients(recipe.lines, items, scale.factor)) : null;
  const listedFactor = useTrailing(scale?.factor ?? 0, 0);
  const servings = scale ? servingsAt(recipe, scale.factor) : null;
  const newName =
    scale &&
    `${recipe.name} (${scale.size ? format.size(scale.size, recipe) : format.scale(scale, recipe)})`;

  function putInOrder(chosen: Scale) {
    if (leaving) return;
    setLeaving(true);
    const cake = { recipeId: recipe.id, ...chosen };
    if (!onUse) return router.replace(newOrderWith(cake));
    onUse(cake);
    router.back();
  }

  async function saveAsRecipe(chosen: Scale) {
    if (!newName) return;
    await saveRecipe(null, scaleRecipe(recipe, chosen, newName));
    setSavedName(newName);
    toast.success(t('scale.savedAs', { name: newName }));
  }

  const submit = (action: (chosen: Scale) => unknown) => () =>
    run(async () => {
      const chosen = await form.read();
      return chosen ? action(chosen) : toast.error(outOfRange ?? t('editor.checkFields'));
    });

  return (
    <EditorScreen
      title={t('scale.title')}
      onCancel={() => goBack('/more')}
      footer={
        <>
          <View style={barFigures.line}>
            <BarFigure
              label={t('field.factor')}
              value={scale ? `×${format.factor(scale.factor)}` : NO_FIGURE}
              testID="scale-factor"
            />
            <BarFigure label={t('scale.cost')} value={format.money(cost)} testID="scale-cost" />
            <BarFigure label={t('recipe.perServing')} value={format.money(share(cost, servings))} />
          </View>
          <Button kind="main" label={t('scale.use')} onPress={submit(putInOrder)} />
        </>
      }
    >
      <FieldFrame label={t('scale.recipe')} hint={format.yieldOf(recipe)}>
        <SelectBox label={t('scale.recipe')} text={recipe.name} onPress={onPickRecipe} />
      </FieldFrame>
      <ChoiceField
        control={control}
        name="by"
        label={t('scale.by')}
        options={SCALE_WAYS.filter((way) => way !== 'pan' || basePan)}
        labelOf={(way) => t(`scale.way.${way}`)}
        hint={basePan ? undefined : t('scale.noPan')}
      />
      {values.by === 'pan' && <PanFields control={control} shapes={PAN_SHAPES} />}
      {values.by === 'servings' && (
        <NumberField control={control} name="servings" label={t('scale.servings')} />
      )}
      {values.by === 'multiplier' && (
        <NumberField control={control} name="multiplier" label={t('scale.multiplier')} prefix="×" />
      )}
      {outOfRange && <Notice meaning="low" text={outOfRange} />}
      {basePan && targetPan && (
        <>
          <MissingHeight
            {...{ recipe, basePan, targetPan }}
            onEnterTarget={() => form.setFocus('pan.heightCm')}
          />
          <PanPreview base={basePan} target={targetPan} />
        </>
      )}
      {listedFactor > 0 && <ScaledIngredients recipe={recipe} factor={listedFactor} />}
      <Button
        label={t('scale.saveAsRecipe')}
        disabled={newName !== undefined && newName === savedName}
        onPress={submit(saveAsRecipe)}
      />
    </EditorScreen>
  );
}
