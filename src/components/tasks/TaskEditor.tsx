import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useForm, useController } from 'react-hook-form';
import { View } from 'react-native';
import { dayOf, momentOf } from '@/domain/days';
import { TASK_CATEGORIES } from '@/domain/records';
import type { OrderName } from '@/hooks/mutations/items';
import { useDeleteTask, useSaveTask } from '@/hooks/mutations/tasks';
import { useOpenOrders } from '@/hooks/queries/orders';
import type { LinkedTask } from '@/hooks/queries/tasks';
import { useFormat } from '@/hooks/useFormat';
import { taskForm } from '@/schemas/forms/task';
import { ChoiceField } from '../form/ChoiceField';
import { EditorScreen } from '../form/EditorScreen';
import { TextField } from '../form/TextField';
import { useEditor } from '../form/useEditor';
import { Button, IconButton } from '../ui/Button';
import { DateInput } from '../ui/DateInput';
import { FieldFrame } from '../ui/Input';
import { layout } from '../ui/layout';
import { Picker } from '../ui/Picker';
import { SelectBox } from '../ui/Select';

function Optional({
  label,
  onClear,
  children,
}: {
  label: string;
  onClear?: () => void;
  children: ReactNode;
}) {
  return (
    <FieldFrame label={label}>
      <View style={layout.row}>
        <View style={layout.fill}>{children}</View>
        {onClear && (
          <IconButton icon="close" label={t('action.clear', { name: label })} onPress={onClear} />
        )}
      </View>
    </FieldFrame>
  );
}

function OrderPicker(props: { onPick: (order: OrderName) => void; onClose: () => void }) {
  const format = useFormat();
  const orders = useOpenOrders().data ?? [];
  return (
    <Picker
      title={t('picker.order')}
      rows={orders.map((order) => ({ ...order, name: format.customer(order) }))}
      figureOf={(order) => format.date(order.dueAt)}
      {...props}
    />
  );
}

export function TaskEditor({ saved }: { saved?: LinkedTask }) {
  const format = useFormat();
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
    },
    mode: 'onChange',
  });
  const { control } = form;
  const editor = useEditor(form, '/tasks');
  const { field: dueAt } = useController({ control, name: 'dueAt' });
  const { field: orderId } = useController({ control, name: 'orderId' });
  const [order, setOrder] = useState(saved?.order ?? null);
  const [picking, setPicking] = useState(false);

  function link(picked: OrderName | null) {
    setOrder(picked);
    orderId.onChange(picked?.id ?? null);
  }

  const save = () =>
    editor.submit(async (task) => {
      await saveTask.mutateAsync(task);
      editor.finish(t('task.saved'));
    });

  return (
    <EditorScreen
      title={t(saved ? 'task.edit' : 'task.new')}
      onCancel={editor.cancel}
      saving={saveTask.isPending}
      onSave={save}
    >
      <TextField control={control} name="title" label={t('task.title')} autoFocus={!saved} />
      <ChoiceField
        control={control}
        name="category"
        label={t('task.category')}
        options={TASK_CATEGORIES}
        labelOf={(category) => t(`category.${category}`)}
      />
      <Optional
        label={t('field.dueDate')}
        onClear={dueAt.value ? () => dueAt.onChange(null) : undefined}
      >
        <DateInput
          mode="date"
          label={t('field.dueDate')}
          value={dueAt.value ? dayOf(dueAt.value) : ''}
          onChange={(day) => dueAt.onChange(momentOf(day).toISOString())}
        />
      </Optional>
      <Optional label={t('task.order')} onClear={order ? () => link(null) : undefined}>
        <SelectBox
          label={t('task.order')}
          text={order ? format.order(order) : t('task.noOrder')}
          onPress={() => setPicking(true)}
        />
      </Optional>
      {picking && <OrderPicker onPick={link} onClose={() => setPicking(false)} />}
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
