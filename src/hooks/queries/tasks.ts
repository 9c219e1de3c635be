import { hashKey, useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import type { LinkedTask, TaskFilter } from '@/services/repository/tasks';
import { useRepository } from '../useRepository';

export type { LinkedTask, TaskFilter };

export const taskKeys = {
  lists: ['tasks'],
  list: (filter: TaskFilter, limit: number) => ['tasks', filter, limit],
  opened: (id: string, editor: string) => ['task', id, editor],
} as const;

export function useTasks(filter: TaskFilter, limit: number) {
  const repository = useRepository();
  return useQuery({
    queryKey: taskKeys.list(filter, limit),
    queryFn: () => repository.listTasks(filter, limit),
    placeholderData: (shown, query) =>
      hashKey([query?.queryKey[1]]) === hashKey([filter]) ? shown : undefined,
  });
}

/** A task as it stood when this editor opened. */
export function useSavedTask(id: string) {
  const repository = useRepository();
  return useQuery({
    queryKey: taskKeys.opened(id, useId()),
    queryFn: () => repository.getTask(id),
  });
}
