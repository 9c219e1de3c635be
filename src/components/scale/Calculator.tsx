import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { PAN_SHAPES, type CakeLine, type FullRecipe } from '@/domain/records';
import { panOf, type Scale } from '@/domain/scaling';
import { useFormat } from '@/hooks/useFormat';
import { faultOfSize, SCALE_WAYS, scaleForm, scaleValues } from '@/schemas/forms/scale';
import { ChoiceField } from '../form/ChoiceField';
import { EditorScreen } from '../form/EditorScreen';
import { NumberField } from '../form/NumberField';
import { useAction } from '../form/useAction';
import { newOrderWith } from '../navigation/routes';
import { useClose } from '../navigation/useClose';
import { PanFields } from '../recipes/PanFields';
import { Button } from '../ui/Button';
import { FieldFrame } from '../ui/Input';
import { SelectBox } from '../ui/Select';
import { toast } from '../ui/Toast';
import { ScaleFigures } from './ScaleFigures';
import { ScaleResult } from './ScaleResult';

interface Props {
  recipe: FullRecipe;
  start: Scale;
  onPickRecipe: () => void;
  /** Set where a line of an order is being sized. */
  onUse?: (cake: CakeLine) => void;
}

export function Calculator({ recipe, start, onPickRecipe, onUse }: Props) {
  const format = useFormat();
  const { close, isClosed } = useClose('/more');
  const run = useAction();

  const schema = useMemo(() => scaleForm(format.numberStyle, recipe), [format, recipe]);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: scaleValues(recipe, start, format.numberStyle),
    mode: 'onChange',
  });
  const { control } = form;
  const by = useWatch({ control, name: 'by' });
  const basePan = panOf(recipe);

  function putInOrder(chosen: Scale) {
    if (isClosed()) return;
    const cake = { recipeId: recipe.id, ...chosen };
    if (!onUse) return close(newOrderWith(cake));
    onUse(cake);
    close();
  }

  const submit = (action: (chosen: Scale) => unknown) =>
    run(
      form.handleSubmit(action, () =>
        toast.error(
          faultOfSize(schema.safeParse(form.getValues()).error) ?? t('editor.checkFields'),
        ),
      ),
    );

  return (
    <EditorScreen
      title={t('scale.title')}
      onCancel={close}
      footer={
        <>
          <ScaleFigures {...{ recipe, control, schema }} />
          <Button variant="primary" label={t('scale.use')} onPress={() => submit(putInOrder)} />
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
      {by === 'pan' && <PanFields control={control} shapes={PAN_SHAPES} />}
      {by === 'servings' && (
        <NumberField control={control} name="servings" label={t('scale.servings')} />
      )}
      {by === 'multiplier' && (
        <NumberField control={control} name="multiplier" label={t('scale.multiplier')} prefix="×" />
      )}
      <ScaleResult
        {...{ recipe, control, schema, submit }}
        onEnterHeight={() => form.setFocus('pan.heightCm')}
      />
    </EditorScreen>
  );
}
