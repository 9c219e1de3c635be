import { hashKey, useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { useCallback, useId } from 'react';
import type { LinkedTask, TaskFilter, TaskWriter } from '@/services/repository/tasks';
import { useBakery } from './bakery';
import type { Format } from './format';
import { useFormat } from './settings';
import { useWrites } from './writes';

export type { LinkedTask, TaskFilter };

export function useTasks(filter: TaskFilter, limit: number) {
  const { repository } = useBakery();
  return useQuery({
    queryKey: ['tasks', filter, limit],
    queryFn: () => repository.listTasks(filter, limit),
    placeholderData: (shown, query) =>
      hashKey([query?.queryKey[1]]) === hashKey([filter]) ? shown : undefined,
    gcTime: 0,
  });
}

/** A task as it stood when its editor opened. */
export function useSavedTask(id: string) {
  const { repository } = useBakery();
  return useQuery({
    queryKey: ['savedTask', id, useId()],
    queryFn: () => repository.getTask(id),
    gcTime: 0,
  });
}

/** A ticked task stays in its list until the list is next loaded, so a slip is easy to undo. */
export function useToggleTask() {
  const { client, repository } = useBakery();
  return useCallback(
    async (task: LinkedTask) => {
      const done = !task.done;
      await repository.setTaskDone(task.id, done);
      client.setQueriesData<LinkedTask[]>({ queryKey: ['tasks'] }, (tasks) =>
        tasks?.map((shown) => (shown.id === task.id ? { ...shown, done } : shown)),
      );
    },
    [client, repository],
  );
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
  const { generateTasks } = useWrites();
  const format = useFormat();
  return (orderId: string) => generateTasks(orderId, taskWriter(format));
}
