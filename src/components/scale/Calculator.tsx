import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import pick from 'lodash/pick';
import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { panOf } from '@/domain/pans';
import { PAN_SHAPES, type FullRecipe } from '@/domain/records';
import type { Scale } from '@/domain/scaling';
import { useFormat } from '@/hooks/useFormat';
import { faultOfSize, SCALE_WAYS, scaleForm, type ScaleValues } from '@/schemas/forms/scale';
import { ChoiceField } from '../form/ChoiceField';
import { EditorScreen } from '../form/EditorScreen';
import { NumberField } from '../form/NumberField';
import { useAction } from '../form/useAction';
import { PanFields } from '../recipes/PanFields';
import { Button } from '../ui/Button';
import { FieldFrame } from '../ui/FieldFrame';
import { SelectBox } from '../ui/Select';
import { Text } from '../ui/Text';
import { toast } from '../ui/Toast';
import { ScaleFigures } from './ScaleFigures';
import { ScaleResult } from './ScaleResult';

interface Props {
  recipe: FullRecipe;
  start: ScaleValues;
  ofTier: boolean;
  onPickRecipe: (typed: Partial<ScaleValues>) => void;
  onUse: (scale: Scale) => void;
  onCancel: () => void;
}

export function Calculator({ recipe, start, ofTier, onPickRecipe, onUse, onCancel }: Props) {
  const format = useFormat();
  const run = useAction();
  const schema = useMemo(() => scaleForm(format.numberStyle, recipe), [format, recipe]);
  const form = useForm({ resolver: zodResolver(schema), defaultValues: start, mode: 'onChange' });
  const { control } = form;
  const by = useWatch({ control, name: 'by' });
  const basePan = panOf(recipe);

  const complain = () =>
    toast.error(faultOfSize(schema.safeParse(form.getValues()).error) ?? t('editor.checkFields'));
  const submit = (action: (chosen: Scale) => unknown) => run(form.handleSubmit(action, complain));

  function pickRecipe() {
    const typed = SCALE_WAYS.filter((way) => form.getFieldState(way).isDirty);
    onPickRecipe(pick(form.getValues(), typed.length > 0 ? ['by', ...typed] : []));
  }

  return (
    <EditorScreen
      title={t('scale.title')}
      onCancel={onCancel}
      footer={
        <>
          <ScaleFigures {...{ recipe, form, schema }} />
          {ofTier && (
            <Text variant="caption" tone="muted" tight>
              {t('scale.ofTier')}
            </Text>
          )}
          <Button variant="primary" label={t('scale.use')} onPress={() => submit(onUse)} />
        </>
      }
    >
      <FieldFrame label={t('scale.recipe')} hint={format.yieldOf(recipe)}>
        <SelectBox label={t('scale.recipe')} text={recipe.name} onPress={pickRecipe} />
      </FieldFrame>
      <ChoiceField
        control={control}
        name="by"
        label={t('scale.by')}
        options={SCALE_WAYS.filter((way) => way !== 'pan' || basePan)}
        labelOf={(way) => t(`scale.way.${way}`)}
        hint={basePan ? undefined : t('scale.noPan')}
      />
      {by === 'pan' && <PanFields form={form} shapes={PAN_SHAPES} />}
      {by === 'servings' && (
        <NumberField control={control} name="servings" label={t('scale.servings')} />
      )}
      {by === 'multiplier' && (
        <NumberField
          control={control}
          name="multiplier"
          kind="amount"
          label={t('scale.multiplier')}
          prefix="×"
        />
      )}
      <ScaleResult {...{ recipe, form, schema, submit }} />
    </EditorScreen>
  );
}
