import { useMutation, useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import type { TaskDraft } from '@/domain/records';
import type { Format } from '@/i18n/format';
import type { TaskWriter } from '@/services/repository/tasks';
import { taskKeys, type LinkedTask } from '../queries/tasks';
import { useFormat } from '../useFormat';
import { useRepository } from '../useRepository';
import { useWrite } from './useWrite';

const touched = { invalidates: [taskKeys.lists] };

export const useSaveTask = (id: string | null) =>
  useWrite((repository, draft: TaskDraft) => repository.saveTask(id, draft), touched);

export const useDeleteTask = () =>
  useWrite((repository, id: string) => repository.deleteTask(id), touched);

/** A ticked task stays in its list until the list is next loaded, so a slip is easy to undo. */
export function useToggleTask() {
  const repository = useRepository();
  const client = useQueryClient();
  return useMutation({
    mutationFn: ({ id, done }: LinkedTask) => repository.setTaskDone(id, !done),
    onSuccess(_, { id, done }) {
      client.setQueriesData<LinkedTask[]>({ queryKey: taskKeys.lists }, (tasks) =>
        tasks?.map((task) => (task.id === id ? { ...task, done: !done } : task)),
      );
    },
  });
}

const taskWriter =
  (format: Format): TaskWriter =>
  (category, order, shortfalls) => ({
    title: t(`generated.${category}`, { customer: format.customer(order) }),
    notes: (category === 'shopping' ? shortfalls : [])
      .flatMap(({ item, purchase }) =>
        purchase ? `${item.name}: ${format.purchase(item, purchase)}` : [],
      )
      .join('\n'),
  });

export function useGenerateTasks() {
  const format = useFormat();
  return useWrite(
    (repository, orderId: string) => repository.generateTasks(orderId, taskWriter(format)),
    touched,
  );
}
