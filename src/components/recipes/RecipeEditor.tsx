import type { Href } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PAN_SHAPES, type CakeLine, type RecipeDraft } from '@/domain/records';
import { unscaledCake } from '@/domain/scaling';
import { useCatalog } from '@/hooks/catalog';
import { useFormat } from '@/hooks/settings';
import { useWrites } from '@/hooks/writes';
import { recipeForm, recipeValues } from '@/schemas/forms/recipe';
import { EditorScreen } from '../form/EditorScreen';
import { NumberField } from '../form/NumberField';
import { TextField } from '../form/TextField';
import { confirmSave, useEditor } from '../form/useEditor';
import { useSchemaForm } from '../form/useSchemaForm';
import { calculatorFor, newOrderWith } from '../shell/navigation';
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
  const { t } = useTranslation();
  const { typing } = useFormat();
  const { items } = useCatalog();
  const writes = useWrites();
  const schema = useMemo(() => recipeForm(typing, items), [typing, items]);
  const form = useSchemaForm(schema, recipeValues(start, typing));
  const { control } = form;
  const editor = useEditor(form, '/recipes');

  /** The next screen takes this one's place, so no editor is left holding an older recipe. */
  const saveThen = (next?: (cake: CakeLine) => Href) =>
    editor.submit(async ({ pan, ...fields }) => {
      if (next && id !== null) {
        if (!editor.isDirty()) return editor.leave(next(unscaledCake(id)));
        if (!(await confirmSave(t('editor.saveAndGoOn')))) return;
      }
      const recipeId = await writes.saveRecipe(id, { ...fields, ...pan });
      onCreated?.(recipeId);
      editor.finish(t('recipe.saved'), next?.(unscaledCake(recipeId)));
    });

  return (
    <EditorScreen
      title={t(id ? 'recipe.edit' : 'recipe.new')}
      {...editor.frame}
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
            kind="main"
            label={t('recipe.priceOrder')}
            onPress={() => saveThen(newOrderWith)}
            style={layout.grow}
          />
        </View>
      )}
      <TextField multiline control={control} name="notes" label={t('field.notes')} />
      {id !== null && (
        <Button
          kind="danger"
          label={t('action.delete')}
          onPress={() => editor.remove(start.name, () => writes.deleteRecipe(id))}
        />
      )}
    </EditorScreen>
  );
}
