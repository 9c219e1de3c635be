import { zodResolver } from '@hookform/resolvers/zod';
import type { Href } from 'expo-router';
import { t } from 'i18next';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { PAN_SHAPES, type CakeLine, type RecipeDraft } from '@/domain/records';
import { unscaledCake } from '@/domain/scaling';
import { useDeleteRecipe, useSaveRecipe } from '@/hooks/mutations/recipes';
import { useCatalog } from '@/hooks/queries/catalog';
import { useFormat } from '@/hooks/useFormat';
import { recipeForm, recipeValues } from '@/schemas/forms/recipe';
import { confirmSave } from '../form/confirmations';
import { EditorScreen } from '../form/EditorScreen';
import { NumberField } from '../form/NumberField';
import { TextField } from '../form/TextField';
import { useEditor } from '../form/useEditor';
import { calculatorFor, newOrderWith } from '../navigation/routes';
import { Button } from '../ui/Button';
import { Section } from '../ui/Card';
import { layout } from '../ui/layout';
import { IngredientLines } from './IngredientLines';
import { PanFields } from './PanFields';
import { RecipeTotal } from './RecipeTotal';

const SHAPES = [...PAN_SHAPES, 'none'] as const;

interface Props {
  id: string | null;
  start: RecipeDraft;
  /** Set where the recipe is written from inside an order. */
  onCreated?: (id: string) => void;
}

export function RecipeEditor({ id, start, onCreated }: Props) {
  const { numberStyle } = useFormat();
  const { items } = useCatalog();
  const saveRecipe = useSaveRecipe(id);
  const deleteRecipe = useDeleteRecipe();
  const schema = useMemo(() => recipeForm(numberStyle, items), [numberStyle, items]);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: recipeValues(start, numberStyle),
    mode: 'onChange',
  });
  const { control } = form;
  const editor = useEditor(form, '/recipes');

  /** The next screen takes this one's place, so no editor is left holding an older recipe. */
  const saveThen = (next?: (cake: CakeLine) => Href) =>
    editor.submit(async ({ pan, ...fields }) => {
      if (next && id !== null) {
        if (!editor.isDirty) return editor.leave(next(unscaledCake(id)));
        if (!(await confirmSave(t('editor.saveAndGoOn')))) return;
      }
      const recipeId = await saveRecipe.mutateAsync({ ...fields, ...pan });
      onCreated?.(recipeId);
      editor.finish(t('recipe.saved'), next?.(unscaledCake(recipeId)));
    });

  return (
    <EditorScreen
      title={t(id ? 'recipe.edit' : 'recipe.new')}
      onCancel={editor.cancel}
      saving={saveRecipe.isPending}
      onSave={() => saveThen()}
      footer={<RecipeTotal control={control} schema={schema} />}
    >
      <TextField control={control} name="name" label={t('field.name')} autoFocus={!start.name} />
      <NumberField control={control} name="baseServings" label={t('field.servings')} />
      <PanFields control={control} shapes={SHAPES} />
      <Section title={t('recipe.ingredients')}>
        <IngredientLines control={control} schema={schema} />
      </Section>
      {!onCreated && (
        <View style={layout.wrap}>
          <Button icon="resize" label={t('scale.open')} onPress={() => saveThen(calculatorFor)} />
          <Button
            variant="primary"
            label={t('recipe.priceOrder')}
            onPress={() => saveThen(newOrderWith)}
            style={layout.grow}
          />
        </View>
      )}
      <TextField multiline control={control} name="notes" label={t('field.notes')} />
      {id !== null && (
        <Button
          variant="danger"
          label={t('action.delete')}
          onPress={() => editor.remove(start.name, () => deleteRecipe.mutateAsync(id))}
        />
      )}
    </EditorScreen>
  );
}
