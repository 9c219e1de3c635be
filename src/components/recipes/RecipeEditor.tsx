import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useMemo } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';
import type { RecipeDraft } from '@/domain/drafts';
import { PAN_SHAPES, type Recipe } from '@/domain/records';
import { cakeOf } from '@/domain/tiers';
import { useCheckRecipeUnused, useDeleteRecipe } from '@/hooks/mutations/recipes';
import { useItemsById, useRecipes } from '@/hooks/queries/catalog';
import { useFormat } from '@/hooks/useFormat';
import { recipeForm, recipeValues } from '@/schemas/forms/recipe';
import { confirmName, confirmSave } from '../form/confirmations';
import { EditorScreen } from '../form/EditorScreen';
import { NumberField } from '../form/NumberField';
import { TextField } from '../form/TextField';
import { useEditor } from '../form/useEditor';
import { announceRecipe } from '../navigation/justSaved';
import { calculatorFor, newOrderWith } from '../navigation/routes';
import { Button } from '../ui/Button';
import { Section } from '../ui/Card';
import { layout } from '../ui/layout';
import { Switch } from '../ui/Switch';
import { toast } from '../ui/Toast';
import { IngredientLines } from './IngredientLines';
import { PanFields } from './PanFields';
import { RecipeTotal } from './RecipeTotal';
import { useStoreRecipe } from './useStoreRecipe';

const SHAPES = [...PAN_SHAPES, 'none'] as const;

interface Props {
  start: RecipeDraft;
  saved?: Recipe;
  /** Set where the recipe is written from inside an order. */
  onCreated?: (recipe: Recipe) => void;
}

export function RecipeEditor({ start, saved, onCreated }: Props) {
  const { numberStyle } = useFormat();
  const items = useItemsById();
  const recipes = useRecipes();
  const { store, isPending } = useStoreRecipe(saved?.id ?? null);
  const deleteRecipe = useDeleteRecipe();
  const checkUnused = useCheckRecipeUnused();

  const schema = useMemo(() => recipeForm(numberStyle, items), [numberStyle, items]);
  const form = useForm({
    resolver: zodResolver(schema, undefined, { mode: 'sync' }),
    defaultValues: recipeValues(start, numberStyle),
    mode: 'onChange',
  });
  const { control } = form;
  const editor = useEditor(form, schema, '/recipes');

  function onUseExisting(twin: Recipe) {
    onCreated?.(twin);
    editor.leave(onCreated ? undefined : `/recipe/${twin.id}`);
  }

  const saveThen = (next: (id: string) => void, confirm?: () => Promise<unknown>) =>
    editor.submit(async (save) => {
      if (confirm && !(await confirm())) return;
      if (!(await confirmName({ name: save.draft.name, among: recipes, saved, onUseExisting })))
        return;
      const stored = await store(save);
      if (!stored) return;
      onCreated?.({ id: stored.id, ...save.draft });
      announceRecipe(save.draft);
      next(stored.id);
      toast.success(t('recipe.saved', { count: stored.ordersChanged }));
    });

  function goOn(next: (id: string) => void) {
    if (saved && !editor.isDirty) editor.run(() => next(saved.id));
    else saveThen(next, saved && (() => confirmSave(t('editor.saveAndGoOn'))));
  }

  return (
    <EditorScreen
      title={t(saved ? 'recipe.edit' : 'recipe.new')}
      onCancel={editor.cancel}
      onSave={() => saveThen(() => editor.leave())}
      saving={isPending}
      footer={<RecipeTotal form={form} />}
    >
      <TextField control={control} name="name" label={t('field.name')} autoFocus={!start.name} />
      <NumberField control={control} name="baseServings" label={t('field.servings')} />
      <PanFields form={form} shapes={SHAPES} />
      <Controller
        control={control}
        name="isCovering"
        rules={{ deps: ['pan.panShape', 'pan.heightCm'] }}
        render={({ field }) => (
          <Switch
            label={t('recipe.covers')}
            hint={t('recipe.coversHint')}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Section title={t('recipe.ingredients')}>
        <IngredientLines form={form} />
      </Section>
      {/* The next screen takes this one's place, so no editor is left holding an older recipe. */}
      {!onCreated && (
        <View style={layout.wrap}>
          <Button
            icon="resize"
            label={t('scale.open')}
            onPress={() => goOn((id) => editor.leave(calculatorFor(cakeOf(id), { from: id })))}
          />
          <Button
            variant="primary"
            label={t('recipe.priceOrder')}
            onPress={() => goOn((id) => editor.leave(newOrderWith(cakeOf(id))))}
            style={layout.grow}
          />
        </View>
      )}
      <TextField multiline control={control} name="notes" label={t('field.notes')} />
      {saved && (
        <Button
          variant="danger"
          label={t('action.delete')}
          onPress={() =>
            editor.remove(
              saved.name,
              () => deleteRecipe.mutateAsync(saved.id),
              () => checkUnused(saved.id),
            )
          }
        />
      )}
    </EditorScreen>
  );
}
