import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useState } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import type { IngredientDraft } from '@/domain/drafts';
import { useCreateItems } from '@/hooks/mutations/items';
import { useItemsById } from '@/hooks/queries/catalog';
import { useSettings } from '@/hooks/queries/settings';
import { useFormat } from '@/hooks/useFormat';
import {
  creatingRows,
  pastedRowsForm,
  pastedRowValues,
  type PastedLine,
} from '@/schemas/forms/pastedList';
import { EditorScreen } from '../../form/EditorScreen';
import { useEditor } from '../../form/useEditor';
import { useTyped } from '../../form/useTyped';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { distinctLabels } from '../../ui/distinctLabels';
import { Text } from '../../ui/Text';
import { PastedRow } from './PastedRow';

interface Props {
  lines: PastedLine[];
  onAdd: (lines: IngredientDraft[]) => void;
}

/** One row for each pasted line, for her to check. Nothing is stored until she adds them. */
export function PastedRows({ lines, onAdd }: Props) {
  const { numberStyle } = useFormat();
  const { defaultLowThreshold } = useSettings();
  const createItems = useCreateItems();
  // The items as they were read against, without those that this screen goes on to create.
  const [items] = useState(useItemsById());
  const [schema] = useState(() => pastedRowsForm(numberStyle, items, defaultLowThreshold));
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { rows: lines.map((line, place) => pastedRowValues(line, place, numberStyle)) },
    mode: 'onChange',
  });
  const { control } = form;
  const editor = useEditor(form, schema, '/recipes', { startsDirty: true });
  const { fields, remove } = useFieldArray({ control, name: 'rows' });

  const rows = useTyped(form, 'rows');
  const issues = schema.safeParse({ rows }).error?.issues ?? [];
  const unsettled = new Set(issues.map(({ path }) => path[1]));
  const creating = creatingRows(rows);
  const names = distinctLabels(lines.map(({ match, name, text }) => match?.name ?? (name || text)));

  const add = () =>
    editor.submit(async (settled) => {
      const ids = await createItems.mutateAsync(settled.newItems);
      onAdd(
        settled.lines.map(({ itemId, placeInNewItems, measure }) => ({
          itemId: ids[placeInNewItems] ?? itemId,
          measure,
        })),
      );
      editor.leave();
    });

  return (
    <EditorScreen
      title={t('paste.title')}
      onCancel={editor.cancel}
      footer={
        <>
          <Text variant="small" tone={unsettled.size > 0 ? 'low' : 'muted'} tight>
            {unsettled.size > 0
              ? t('paste.toSettle', { count: unsettled.size })
              : t('paste.ready', { count: fields.length })}
          </Text>
          <Button
            variant="primary"
            label={t('paste.add')}
            loading={createItems.isPending}
            onPress={add}
          />
        </>
      }
    >
      <Card>
        {fields.map(({ id, place }, index) => {
          const line = lines[place];
          return (
            line && (
              <PastedRow
                key={id}
                name={names[place] ?? ''}
                isUnsettled={unsettled.has(index)}
                qtyProblem={
                  issues.find(({ path }) => path[1] === index && path[2] === 'qty')?.message ?? null
                }
                createsItem={creating[index] === index}
                {...{ form, items, line, index, remove }}
              />
            )
          );
        })}
      </Card>
    </EditorScreen>
  );
}
