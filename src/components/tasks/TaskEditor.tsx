import { zodResolver } from '@hookform/resolvers/zod';
import type { Href } from 'expo-router';
import { t } from 'i18next';
import { useForm } from 'react-hook-form';
import { dayOf, momentOf } from '@/domain/days';
import type { TaskDraft } from '@/domain/drafts';
import { TASK_CATEGORIES } from '@/domain/records';
import { stepOf } from '@/domain/tasks';
import { useDeleteTask, useSaveTask } from '@/hooks/mutations/tasks';
import type { LinkedTask } from '@/hooks/queries/tasks';
import { taskForm } from '@/schemas/forms/task';
import { ChoiceField } from '../form/ChoiceField';
import { confirmSave } from '../form/confirmations';
import { EditorScreen } from '../form/EditorScreen';
import { TextField } from '../form/TextField';
import { useEditor } from '../form/useEditor';
import { announceTask } from '../navigation/justSaved';
import { Button } from '../ui/Button';
import { ShoppingToday } from './ShoppingToday';
import { TaskDateField, TaskOrderField } from './TaskFields';

export function TaskEditor({ saved }: { saved?: LinkedTask }) {
  const saveTask = useSaveTask(saved?.id ?? null);
  const deleteTask = useDeleteTask();
  const form = useForm({
    resolver: zodResolver(taskForm),
    defaultValues: {
      title: saved?.title ?? '',
      category: saved?.category ?? 'other',
      dueAt: saved ? saved.dueAt : momentOf(dayOf(new Date())).toISOString(),
      orderId: saved?.orderId ?? null,
      done: saved?.done ?? false,
      notes: saved?.notes ?? '',
    } satisfies TaskDraft,
    mode: 'onChange',
  });
  const { control } = form;
  const editor = useEditor(form, taskForm, '/tasks');

  const saveThen = (next?: Href) =>
    editor.submit(async (task) => {
      if (next && !editor.isDirty) return editor.leave(next);
      if (next && !(await confirmSave(t('editor.saveAndGoOn')))) return;
      await saveTask.mutateAsync(task);
      announceTask(task);
      editor.finish(t('task.saved'), next);
    });

  return (
    <EditorScreen
      title={t(saved ? 'task.edit' : 'task.new')}
      onCancel={editor.cancel}
      onSave={() => saveThen()}
      saving={saveTask.isPending}
    >
      <TextField control={control} name="title" label={t('task.title')} autoFocus={!saved} />
      {saved && stepOf(saved) === 'shopping' && <ShoppingToday orderId={saved.orderId} />}
      <ChoiceField
        control={control}
        name="category"
        label={t('task.category')}
        options={TASK_CATEGORIES}
        labelOf={(category) => t(`category.${category}`)}
      />
      <TaskDateField control={control} />
      {/* The order takes this screen's place, since changing it can move or remove the task. */}
      <TaskOrderField
        control={control}
        linked={saved?.order ?? null}
        onOpen={(id) => saveThen(`/order/${id}`)}
      />
      <TextField multiline control={control} name="notes" label={t('field.notes')} />
      {saved && (
        <Button
          variant="danger"
          label={t('action.delete')}
          onPress={() => editor.remove(saved.title, () => deleteTask.mutateAsync(saved.id))}
        />
      )}
    </EditorScreen>
  );
}
